import { LIMITS } from '../config/limits.js';
import { MILLISECONDS_PER_DAY } from './time.js';

// 1970-01-01, day index 0, was a Thursday.
const ISO_WEEKDAY_OF_EPOCH = 4;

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
 * Returns 'repeatedTime' or 'tooManyTimes' if the schedules collide on a day, else null. It checks
 * the longest cycle's length from the first day of each schedule, which bounds its cost.
 */
export function findScheduleCollision(schedules) {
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
      const times = currentSchedules
        .filter(({ hasDosesOn }) => hasDosesOn(day))
        .flatMap(currentSchedule => currentSchedule.times);
      if (new Set(times).size < times.length) {
        return 'repeatedTime';
      }
      if (times.length > LIMITS.dailyTimeCount) {
        return 'tooManyTimes';
      }
    }
  }
  return null;
}
