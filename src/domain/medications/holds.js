import difference from 'lodash/difference';
import max from 'lodash/max';
import { generateDoses, isAwaitingLog } from '../doses/doses';
import { formatDay, formatDayAndTime } from '../format/dateFormats';
import { addDays } from '../time/dates';
import { toInstant, toLocalDate } from '../time/timeZones';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Returns `{startsAt, endsAt}` of a hold that covers exactly `date`. */
export function getDayPeriod(date, timeZone) {
  return {
    startsAt: toInstant(date, '00:00', timeZone),
    endsAt: toInstant(addDays(date, 1), '00:00', timeZone),
  };
}

/**
 * Returns "Tue, Jan 19, all day", "Today, 9:00 AM until resumed" or "Today, 9:00 AM to Fri, Jan 15,
 * 12:00 PM". `context` is `{today, timeZone, uses24HourClock}`.
 */
export function formatHoldPeriod({ startsAt, endsAt }, context) {
  const startDate = toLocalDate(startsAt, context.timeZone);
  const dayPeriod = getDayPeriod(startDate, context.timeZone);
  if (startsAt === dayPeriod.startsAt && endsAt === dayPeriod.endsAt) {
    return `${formatDay(startDate, context.today)}, all day`;
  }
  const start = formatDayAndTime(startsAt, context);
  return endsAt
    ? `${start} to ${formatDayAndTime(endsAt, context)}`
    : `${start} until resumed`;
}

/**
 * Returns whether one of `holds` covers all of `date` from `now` on.
 * @param {Schemas['MedicationHold'][]} holds
 */
export function isDayHeld(holds, date, { timeZone, now }) {
  const { startsAt, endsAt } = getDayPeriod(date, timeZone);
  return holds.some(
    hold =>
      hold.startsAt <= max([startsAt, now]) &&
      (!hold.endsAt || endsAt <= hold.endsAt),
  );
}

/**
 * Counts the elapsed, unlogged doses from `fromDate` on that `medicationHolds` cover and `newHolds`
 * do not. The other options are those of `generateDoses`.
 * @param {object} options
 * @param {Schemas['MedicationHold'][]} options.medicationHolds
 */
export function countUncoveredDoses({ medicationHolds, newHolds, ...options }) {
  const toDate = toLocalDate(options.now, options.timeZone);
  const listOpenKeys = holds =>
    generateDoses({ ...options, medicationHolds: holds, toDate })
      .filter(dose => isAwaitingLog(dose) && dose.scheduledAt <= options.now)
      .map(dose => dose.key);
  return difference(listOpenKeys(newHolds), listOpenKeys(medicationHolds))
    .length;
}
