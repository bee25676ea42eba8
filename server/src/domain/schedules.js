import { LIMITS } from '../config/limits.js';
import { MILLISECONDS_PER_DAY } from './time.js';

// 1970-01-01, day index 0, was a Thursday.
const ISO_WEEKDAY_OF_EPOCH = 4;

/** Returns the number of days from 1970-01-01 to the `YYYY-MM-DD` date `date`. */
export function toDayIndex(date) {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

/** Returns the `YYYY-MM-DD` date of `dayIndex`. */
export function fromDayIndex(dayIndex) {
  return new Date(dayIndex * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

function getIsoWeekday(dayIndex) {
  return ((((dayIndex + ISO_WEEKDAY_OF_EPOCH - 1) % 7) + 7) % 7) + 1;
}

/** Returns the first and last day index of a timed schedule, its period in days, and a predicate for its dose days. */
export function compileSchedule({ startDate, endDate, recurrence, times }) {
  const anchorDay = toDayIndex(recurrence.anchorDate ?? startDate);
  const firstDay = Math.max(toDayIndex(startDate), anchorDay);
  const lastDay = toDayIndex(endDate ?? LIMITS.maximumDate);
  const matchesRecurrence = {
    daily: () => true,
    weekly: day => recurrence.weekdays.includes(getIsoWeekday(day)),
    cycle: day =>
      (day - anchorDay) % recurrence.cycleDayCount < recurrence.activeDayCount,
  }[recurrence.type];
  return {
    times,
    firstDay,
    lastDay,
    period: recurrence.type === 'weekly' ? 7 : (recurrence.cycleDayCount ?? 1),
    hasDosesOn: day =>
      day >= firstDay && day <= lastDay && matchesRecurrence(day),
  };
}
