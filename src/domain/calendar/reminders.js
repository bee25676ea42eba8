import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { listCurrentSchedules } from '../medications/medications';
import { findCurrentHandover } from '../team/handovers';
import { addDays, addMinutes } from '../time/dates';
import { toInstant, toLocalDate } from '../time/timeZones';
import {
  buildAppointmentReminders,
  buildDoseReminders,
  buildHospitalReminders,
  buildRefillReminder,
  buildSessionExpiredReminder,
} from './reminderContent';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/** @typedef {import('./reminderContent').Reminder} Reminder */

/**
 * @typedef {object} CarePlan An element of `selectCarePlans`.
 * @property {Schemas['Patient']} patient
 * @property {string} lastDate
 * @property {import('../doses/doses').Dose[]} doses
 * @property {Schemas['Medication'][]} medications
 * @property {Schemas['HospitalStay']} [openStay]
 * @property {Schemas['Handover'][]} handovers
 * @property {Schemas['Membership'][]} memberships
 * @property {Schemas['Appointment'][]} appointments
 */

/** iOS keeps 64 scheduled notifications, and Android is reliable up to 50. */
const SCHEDULED_REMINDER_LIMIT = 50;
const REFILL_TIME = '18:00';

function isAfterLastDate(instant, { patient, lastDate }) {
  return toLocalDate(instant, patient.timeZone) > lastDate;
}

/**
 * Drops `reminder` if another caregiver has the child at its time, or postpones it to the end of
 * the handover if it still applies then.
 */
function applyHandover(reminder, { handovers, memberships }, userId) {
  const handover = findCurrentHandover({
    handovers,
    memberships,
    now: reminder.at,
  });
  if (
    !handover ||
    handover.caregiverId === userId ||
    reminder.ignoresHandover
  ) {
    return [reminder];
  }
  return handover.endsAt < reminder.catchUpUntil
    ? [{ ...reminder, at: handover.endsAt }]
    : [];
}

function listPatientReminders(carePlan, { userId, phone, now }) {
  const { patient, appointments } = carePlan;
  return [
    ...buildDoseReminders(carePlan, phone),
    ...appointments
      .filter(({ start }) => !isAfterLastDate(start, carePlan))
      .flatMap(appointment =>
        buildAppointmentReminders(appointment, { patient, phone, now }),
      ),
    ...buildHospitalReminders(carePlan, now),
  ]
    .flatMap(reminder => applyHandover(reminder, carePlan, userId))
    .map(reminder => ({ ...reminder, patientId: patient.id }));
}

function continuesAfterLastDate(carePlan) {
  const nextDate = addDays(carePlan.lastDate, 1);
  const hasLaterDoses = medication =>
    !medication.stoppedAt &&
    listCurrentSchedules(medication, nextDate).some(
      schedule => schedule.times.length > 0,
    );
  return (
    carePlan.medications.some(hasLaterDoses) ||
    carePlan.appointments.some(({ start }) => isAfterLastDate(start, carePlan))
  );
}

/** Returns when to ask for a refill if every reminder in the window fits, or null for never. */
function getWindowEndRefillTime({ carePlans, reminders }) {
  const openEndedPlan = carePlans.find(continuesAfterLastDate);
  if (!openEndedPlan) {
    return null;
  }
  const { lastDate, patient } = openEndedPlan;
  const candidates = [
    toInstant(lastDate, REFILL_TIME, patient.timeZone),
    ...reminders.slice(-1).map(({ at }) => addMinutes(at, 1)),
  ];
  return candidates.sort().at(-1);
}

function appendRefillReminder({ carePlans, reminders }) {
  const keptReminders = reminders.slice(0, SCHEDULED_REMINDER_LIMIT - 1);
  // Past the limit, the refill reminder takes the time of the first reminder that does not fit.
  const at =
    reminders[SCHEDULED_REMINDER_LIMIT - 1]?.at ??
    getWindowEndRefillTime({ carePlans, reminders });
  return at ? [...keptReminders, buildRefillReminder(at)] : keptReminders;
}

/**
 * Plans the reminders of every care plan for the phone of `userId`.
 *
 * @param {object} options
 * @param {CarePlan[]} options.carePlans
 * @param {{timeZone: string, uses24HourClock: boolean}} options.phone
 * @param {Object<string, string>} options.snoozeTimes The new time of each snoozed reminder, by id.
 * @returns {{upcoming: Reminder[], elapsed: Reminder[]}} `upcoming` is in time order and has at
 *   most 50 reminders. `elapsed` are the reminders whose time has come and that still apply.
 */
export function planReminders({
  carePlans,
  userId,
  isSessionExpired,
  snoozeTimes,
  phone,
  now,
}) {
  const allReminders = carePlans
    .flatMap(carePlan => listPatientReminders(carePlan, { userId, phone, now }))
    .map(reminder => ({
      ...reminder,
      at: snoozeTimes[reminder.id] ?? reminder.at,
    }));
  if (isSessionExpired) {
    allReminders.push(buildSessionExpiredReminder(now));
  }
  const [reminders, elapsed] = partition(
    sortBy(allReminders, ['at', 'id']),
    reminder => reminder.at > now,
  );
  return {
    upcoming: appendRefillReminder({ carePlans, reminders }),
    elapsed,
  };
}
