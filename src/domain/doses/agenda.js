import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import { formatRecurrence } from '../format/doseFormats';
import { getDayPeriod } from '../medications/holds';
import { findDoseSchedule } from '../medications/schedules';
import { addDays, getIsoWeekday } from '../time/dates';
import { toLocalDate } from '../time/timeZones';
import { groupDosesByTime } from './doseGroups';
import { getCycleDayIndex } from './doses';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Returns the Sunday on or before `date`. */
export function getWeekStart(date) {
  return addDays(date, -(getIsoWeekday(date) % 7));
}

/**
 * Lists the appointments that cover any part of `date` in `timeZone`.
 * @param {Schemas['Appointment'][]} appointments
 */
export function listAppointmentsOnDate(appointments, date, timeZone) {
  const { startsAt, endsAt } = getDayPeriod(date, timeZone);
  return appointments.filter(
    ({ start, end }) => start < endsAt && end > startsAt,
  );
}

/**
 * Returns the appointment that is in progress at `now`, else the next to start.
 * @param {Schemas['Appointment'][]} appointments
 */
export function findNextAppointment(appointments, now) {
  return minBy(
    appointments.filter(({ end }) => end > now),
    'start',
  );
}

/** Returns whether `appointment` starts before the end of tomorrow. */
export function isSoon(appointment, { today, timeZone }) {
  return toLocalDate(appointment.start, timeZone) <= addDays(today, 1);
}

/** Merges a day's dose groups and appointments into `{key, at, doses}` and `{key, at, appointment}` by time. */
export function listAgendaItems({ doses, appointments }) {
  return sortBy(
    [
      ...appointments.map(appointment => ({
        key: appointment.id,
        at: appointment.start,
        appointment,
      })),
      ...groupDosesByTime(doses).map(group => ({
        key: group.scheduledAt,
        at: group.scheduledAt,
        doses: group.doses,
      })),
    ],
    'at',
  );
}

/**
 * Returns "Day 4 of 5" for a dose of a cycle with several active days, else null.
 * @param {Schemas['Medication']} medication
 */
export function describeCycleDay(dose, medication) {
  const recurrence = findDoseSchedule(dose, medication)?.recurrence;
  if (recurrence?.type !== 'cycle' || recurrence.activeDayCount === 1) {
    return null;
  }
  const dayNumber = getCycleDayIndex(recurrence, dose.scheduledDate) + 1;
  return `Day ${dayNumber} of ${recurrence.activeDayCount}`;
}

/**
 * Returns "Day 4 of 5", "Once a week" or "Every day" for a dose, or null if no schedule has it.
 * @param {Schemas['Medication']} medication
 */
export function describeDosePattern(dose, medication) {
  if (!dose.scheduledTime) {
    return 'As needed';
  }
  const schedule = findDoseSchedule(dose, medication);
  return schedule
    ? (describeCycleDay(dose, medication) ??
        upperFirst(formatRecurrence(schedule.recurrence)))
    : null;
}
