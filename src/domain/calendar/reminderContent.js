import { LATE_AFTER_MINUTES } from '../doses/doses';
import { listOpenDoseTimes } from '../doses/doseTimes';
import { formatDate, formatTime, formatTimeZone } from '../format/dateFormats';
import { formatCount, joinSentences } from '../format/text';
import { getFirstName } from '../team/people';
import { MINUTES_PER_DAY, addDays, addMinutes, listDates } from '../time/dates';
import { hasSameOffset, toInstant, toLocalDate } from '../time/timeZones';

// A reminder can appear on a locked screen, so it holds no drug name and no appointment title. It
// can also fire before the phone has pulled another caregiver's log, so it never says "give".

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/** @typedef {import('../doses/doses').Dose} Dose */

/**
 * @typedef {object} Reminder
 * @property {string} id
 * @property {string} at
 * @property {string} title
 * @property {string} body
 * @property {?string} patientId
 * @property {{homeParams?: object, route?: object}} [target] What a press opens.
 * @property {boolean} [ignoresHandover] True if it also goes to those who do not have the child.
 * @property {string} [catchUpUntil] Until then, a phone that could not schedule it in time displays
 *   it at once.
 */

const APPOINTMENT_LEAD_MINUTES = 60;
const EVENING_REMINDER_TIME = '18:00';
// After most discharges, and before the evening doses.
const HOSPITAL_QUESTION_TIME = '17:00';
const HOSPITAL_QUESTION_DELAY_MINUTES = 4 * 60;

function formatPatientTime(instant, { timeZone }, phone) {
  const { uses24HourClock } = phone;
  const time = formatTime(instant, { timeZone, uses24HourClock });
  return hasSameOffset(instant, timeZone, phone.timeZone)
    ? time
    : `${time} ${formatTimeZone(timeZone)}`;
}

/**
 * Builds a reminder and a late reminder for each time that has an open dose.
 * @param {{patient: Schemas['Patient'], doses: Dose[]}} carePlan
 */
export function buildDoseReminders({ patient, doses }, phone) {
  const name = getFirstName(patient.name);
  return listOpenDoseTimes(doses).flatMap(doseTime => {
    const { scheduledAt } = doseTime;
    const [{ zoneMove }] = doseTime.doses;
    const time = formatPatientTime(scheduledAt, patient, phone);
    const doseCount = formatCount(doseTime.doses.length, 'dose');
    const target = { homeParams: { doseTime: scheduledAt } };
    return [
      {
        id: `dose/${patient.id}/${scheduledAt}`,
        at: scheduledAt,
        title: `${name}: medication time`,
        body: `${doseCount} at ${time}. Open Goldcrest to see what is still due.`,
        target,
      },
      {
        id: `late/${patient.id}/${scheduledAt}`,
        at: addMinutes(scheduledAt, LATE_AFTER_MINUTES + 1),
        title: `${name}: ${doseCount} not logged yet`,
        body: `Someone else may have given it, so check Goldcrest first. Planned for ${time}.`,
        target,
        ignoresHandover: true,
        // The reminder at the dose's new time was never scheduled.
        ...(zoneMove && {
          at: zoneMove.at,
          catchUpUntil: addMinutes(zoneMove.at, MINUTES_PER_DAY),
        }),
      },
    ];
  });
}

/**
 * Builds the reminders of the evening before `appointment` and of the hour before it.
 * @param {Schemas['Appointment']} appointment
 * @param {{patient: Schemas['Patient'], phone: object, now: string}} options
 */
export function buildAppointmentReminders(
  appointment,
  { patient, phone, now },
) {
  const { id, start, notes } = appointment;
  const name = getFirstName(patient.name);
  const date = toLocalDate(start, patient.timeZone);
  const midnight = toInstant(date, '00:00', patient.timeZone);
  const time = formatPatientTime(start, patient, phone);
  const noteHint = notes && 'It has a note to read.';
  const target = {
    route: { name: 'AppointmentDetail', params: { appointmentId: id } },
  };
  return [
    {
      // A note that is added later in the evening changes the id, and so reminds again.
      id: `evening/${id}/${start}${notes ? '/note' : ''}`,
      at: toInstant(addDays(date, -1), EVENING_REMINDER_TIME, patient.timeZone),
      // It can be displayed, snoozed or delayed past midnight.
      title: `${name}: appointment ${now < midnight ? 'tomorrow' : 'today'}`,
      body: joinSentences([
        `${formatDate(date, 'dddd')} at ${time}.`,
        noteHint,
      ]),
      target,
      catchUpUntil: midnight,
    },
    {
      id: `appointment/${id}/${start}`,
      at: addMinutes(start, -APPOINTMENT_LEAD_MINUTES),
      title: `${name}: appointment soon`,
      body: joinSentences([`It starts at ${time}.`, noteHint]),
      target,
      catchUpUntil: start,
    },
  ];
}

/**
 * Builds one question a day while `openStay` has no end, also on the day of a morning admission.
 * @param {{patient: Schemas['Patient'], openStay?: Schemas['HospitalStay'], lastDate: string}} carePlan
 */
export function buildHospitalReminders({ patient, openStay, lastDate }, now) {
  if (!openStay) {
    return [];
  }
  const { id, name, timeZone } = patient;
  const earliestAt = addMinutes(
    openStay.startsAt,
    HOSPITAL_QUESTION_DELAY_MINUTES,
  );
  return listDates(toLocalDate(now, timeZone), lastDate)
    .map(date => ({
      id: `hospital/${id}/${date}`,
      at: toInstant(date, HOSPITAL_QUESTION_TIME, timeZone),
      title: `Is ${getFirstName(name)} still in hospital?`,
      body: 'Dose reminders are off until you end the stay in Goldcrest.',
      target: { route: { name: 'GoingHome' } },
      // A stay also turns off the late reminders, so this is the others' only safeguard.
      ignoresHandover: true,
    }))
    .filter(({ at }) => at >= earliestAt);
}

/** Builds the last reminder that is scheduled when the plan continues beyond it. */
export function buildRefillReminder(at) {
  return {
    id: 'refill',
    patientId: null,
    at,
    title: 'Open Goldcrest to keep your reminders',
    body: 'This is the last one until you open the app.',
  };
}

/** Builds the notification of an expired session, which is due at `now`. */
export function buildSessionExpiredReminder(now) {
  return {
    id: 'sessionExpired',
    patientId: null,
    at: now,
    title: 'Goldcrest has stopped syncing',
    body: 'Sign in again. Until then, reminders may be out of date and alerts won’t arrive.',
    catchUpUntil: addMinutes(now, 1),
  };
}
