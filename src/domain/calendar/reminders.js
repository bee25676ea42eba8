import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { LATE_AFTER_MINUTES } from '../doses/doses';
import { listOpenDoseTimes } from '../doses/doseTimes';
import { formatTime, formatTimeZone } from '../format/dateFormats';
import { formatCount } from '../format/text';
import { listCurrentSchedules } from '../medications/medications';
import { getFirstName } from '../team/people';
import { addDays, addMinutes } from '../time/dates';
import { hasSameOffset, toInstant, toLocalDate } from '../time/timeZones';

// A reminder can appear on a locked screen, so it holds no drug name and no appointment title. It
// can also fire before the phone has pulled another caregiver's log, so it never says "give".

/** iOS keeps 64 scheduled notifications, and Android is reliable up to 50. */
const SCHEDULED_REMINDER_LIMIT = 50;
const APPOINTMENT_LEAD_MINUTES = 60;
const REFILL_TIME = '18:00';

function formatPatientTime(instant, { timeZone }, phone) {
  const { uses24HourClock } = phone;
  const time = formatTime(instant, { timeZone, uses24HourClock });
  return hasSameOffset(instant, timeZone, phone.timeZone)
    ? time
    : `${time} ${formatTimeZone(timeZone)}`;
}

function buildDoseReminders({ patient, doses }, phone) {
  const name = getFirstName(patient.name);
  return listOpenDoseTimes(doses).flatMap(doseTime => {
    const { scheduledAt } = doseTime;
    const time = formatPatientTime(scheduledAt, patient, phone);
    const doseCount = formatCount(doseTime.doses.length, 'dose');
    return [
      {
        id: `dose/${patient.id}/${scheduledAt}`,
        at: scheduledAt,
        title: `${name}: medication time`,
        body: `${doseCount} at ${time}. Open Goldcrest to see what is still due.`,
      },
      {
        id: `late/${patient.id}/${scheduledAt}`,
        at: addMinutes(scheduledAt, LATE_AFTER_MINUTES + 1),
        title: `${name}: ${doseCount} not logged yet`,
        body: `Planned for ${time}. Someone else may have given it, so check Goldcrest first.`,
      },
    ];
  });
}

function isAfterLastDate(instant, { patient, lastDate }) {
  return toLocalDate(instant, patient.timeZone) > lastDate;
}

function buildAppointmentReminders(carePlan, phone) {
  const { patient, appointments } = carePlan;
  return appointments
    .filter(({ start }) => !isAfterLastDate(start, carePlan))
    .map(({ id, start }) => ({
      id: `appointment/${id}/${start}`,
      at: addMinutes(start, -APPOINTMENT_LEAD_MINUTES),
      title: `${getFirstName(patient.name)}: appointment in 1 hour`,
      body: `It starts at ${formatPatientTime(start, patient, phone)}.`,
    }));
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
  if (!at) {
    return keptReminders;
  }
  return [
    ...keptReminders,
    {
      id: 'refill',
      patientId: null,
      at,
      title: 'Open Goldcrest to keep your reminders',
      body: 'This is the last one until you open the app.',
    },
  ];
}

/**
 * Plans the reminders of every care plan: one at each dose time, one when it turns late, and one
 * before each appointment.
 *
 * @param {object} options
 * @param {{timeZone: string, uses24HourClock: boolean}} options.phone
 * @returns {{upcoming: object[], elapsed: object[]}} `upcoming` is in time order and has at most
 *   50 reminders. `elapsed` are the reminders whose time has come and that still apply.
 */
export function planReminders({ carePlans, phone, now }) {
  const allReminders = carePlans.flatMap(carePlan =>
    [
      ...buildDoseReminders(carePlan, phone),
      ...buildAppointmentReminders(carePlan, phone),
    ].map(reminder => ({ ...reminder, patientId: carePlan.patient.id })),
  );
  const [reminders, elapsed] = partition(
    sortBy(allReminders, ['at', 'id']),
    reminder => reminder.at > now,
  );
  return {
    upcoming: appendRefillReminder({ carePlans, reminders }),
    elapsed,
  };
}
