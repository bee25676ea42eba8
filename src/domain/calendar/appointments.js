import pick from 'lodash/pick';
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import {
  addDays,
  addMinutes,
  countDaysBetween,
  countMinutesBetween,
} from '../time/dates';
import { toInstant, toLocalDate, toLocalTime } from '../time/timeZones';

/** @typedef {import('../../api/schema').components['schemas']['Appointment']} Appointment */

const SUGGESTION_COUNT = 3;
const COPIED_FIELD_NAMES = ['title', 'type', 'location', 'providerId', 'notes'];

const normalizeTitle = title => title.trim().toLowerCase();

/**
 * Returns the fields of the next `repeatCount` copies of `appointment`, `weekCount` weeks apart at
 * the same local time and not before `today`. A copy that `appointments` already has is omitted.
 * @param {Appointment} appointment
 */
export function planRepeats(
  appointment,
  { weekCount, repeatCount, appointments, timeZone, today },
) {
  const date = toLocalDate(appointment.start, timeZone);
  const time = toLocalTime(appointment.start, timeZone);
  const minuteCount = countMinutesBetween(appointment.start, appointment.end);
  const dayCount = 7 * weekCount;
  const firstIndex = Math.max(
    1,
    Math.ceil(countDaysBetween(date, today) / dayCount),
  );
  const isStored = start =>
    appointments.some(
      other => other.start === start && other.title === appointment.title,
    );
  return range(firstIndex, firstIndex + repeatCount)
    .map(index => toInstant(addDays(date, index * dayCount), time, timeZone))
    .filter(start => !isStored(start))
    .map(start => ({
      ...pick(appointment, COPIED_FIELD_NAMES),
      start,
      end: addMinutes(start, minuteCount),
    }));
}

/**
 * Returns the first appointment of each title that contains `query`.
 * @param {Appointment[]} appointments Newest first.
 */
export function suggestAppointments(appointments, query) {
  return uniqBy(appointments, ({ title }) => normalizeTitle(title))
    .filter(({ title }) =>
      normalizeTitle(title).includes(normalizeTitle(query)),
    )
    .slice(0, SUGGESTION_COUNT);
}
