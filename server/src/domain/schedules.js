import { LIMITS } from '../config/limits.js';
import { MILLISECONDS_PER_DAY } from './time.js';

// 1970-01-01, day index 0, was a Thursday.
const ISO_WEEKDAY_OF_EPOCH = 4;

// Ten years of overlapping schedules. The bound keeps a contrived medication from blocking the process.
const MAXIMUM_CHECKED_DAY_COUNT = 3660;

/** Returns the number of days from 1970-01-01 to the `YYYY-MM-DD` date `date`. */
export function toDayIndex(date) {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

function getIsoWeekday(dayIndex) {
  return ((((dayIndex + ISO_WEEKDAY_OF_EPOCH - 1) % 7) + 7) % 7) + 1;
}

/** Returns the first and last day index of a timed schedule, and a test for its dose days. */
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
    hasDosesOn: day =>
      day >= firstDay && day <= lastDay && matchesRecurrence(day),
  };
}

/**
 * Yields the clock times of each day on which several schedules are in force, for the longest
 * cycle's length from the first day of each schedule.
 */
function* generateOverlappingTimes(schedules) {
  const timedSchedules = schedules
    .filter(schedule => schedule.recurrence)
    .map(compileSchedule)
    .sort(
      (schedule, otherSchedule) => schedule.firstDay - otherSchedule.firstDay,
    );

  let currentSchedules = [];
  for (const [index, schedule] of timedSchedules.entries()) {
    currentSchedules = [...currentSchedules, schedule].filter(
      ({ lastDay }) => lastDay >= schedule.firstDay,
    );
    const endDay = Math.min(
      schedule.firstDay + LIMITS.cycleDayCount,
      timedSchedules[index + 1]?.firstDay ?? Infinity,
    );
    for (
      let day = schedule.firstDay;
      currentSchedules.length > 1 && day < endDay;
      day += 1
    ) {
      yield currentSchedules
        .filter(({ hasDosesOn }) => hasDosesOn(day))
        .flatMap(({ times }) => times);
    }
  }
}

/** Returns 'repeatedTime' or 'tooManyTimes' if the schedules collide on a day, else null. */
export function findScheduleCollision(schedules) {
  let checkedDayCount = 0;
  for (const times of generateOverlappingTimes(schedules)) {
    if (new Set(times).size < times.length) {
      return 'repeatedTime';
    }
    if (times.length > LIMITS.dailyTimeCount) {
      return 'tooManyTimes';
    }
    checkedDayCount += 1;
    if (checkedDayCount === MAXIMUM_CHECKED_DAY_COUNT) {
      break;
    }
  }
  return null;
}
