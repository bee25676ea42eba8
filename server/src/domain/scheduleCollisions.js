import { LIMITS } from '../config/limits.js';
import { compileSchedule, fromDayIndex } from './schedules.js';

const MAXIMUM_PATTERN_DAY_COUNT = 3660;

// Bounds the days times schedules of one call, so that a contrived medication cannot block the process.
const MAXIMUM_CHECK_COUNT = 500000;

function getGreatestCommonDivisor(first, second) {
  return second === 0
    ? first
    : getGreatestCommonDivisor(second, first % second);
}

/** Returns the number of days after which the combined pattern repeats, ten years at most. */
function getCombinedPeriod(schedules) {
  return schedules.reduce(
    (multiple, { period }) =>
      Math.min(
        (multiple * period) / getGreatestCommonDivisor(multiple, period),
        MAXIMUM_PATTERN_DAY_COUNT,
      ),
    1,
  );
}

/**
 * Yields `{day, schedules}` for the days on which several timed schedules are in force: one
 * repetition of their combined pattern from the first day of each.
 */
function* generatePatternDays(schedules) {
  const timedSchedules = schedules
    .filter(schedule => schedule.recurrence)
    .map(compileSchedule)
    .sort((schedule, other) => schedule.firstDay - other.firstDay);

  let current = [];
  for (const [index, schedule] of timedSchedules.entries()) {
    const { firstDay } = schedule;
    current = [...current, schedule].filter(
      ({ lastDay }) => lastDay >= firstDay,
    );
    const endDay = Math.min(
      firstDay + getCombinedPeriod(current),
      timedSchedules[index + 1]?.firstDay ?? Infinity,
    );
    for (let day = firstDay; current.length > 1 && day < endDay; day += 1) {
      yield { day, schedules: current };
    }
  }
}

function findTimeCollision(allSchedules) {
  let checkCount = 0;
  for (const { day, schedules } of generatePatternDays(allSchedules)) {
    const times = schedules
      .filter(({ hasDosesOn }) => hasDosesOn(day))
      .flatMap(schedule => schedule.times);
    const time = times.find((item, index) => times.indexOf(item) < index);
    if (time) {
      return { type: 'sameTime', date: fromDayIndex(day), time };
    }
    if (times.length > LIMITS.dailyTimeCount) {
      return { type: 'tooManyTimes', date: fromDayIndex(day) };
    }
    checkCount += schedules.length;
    if (checkCount > MAXIMUM_CHECK_COUNT) {
      break;
    }
  }
  return null;
}

function findAsNeededOverlap(schedules) {
  const hasOverlap = schedules
    .filter(schedule => !schedule.recurrence)
    .sort((schedule, other) =>
      schedule.startDate.localeCompare(other.startDate),
    )
    .some(
      ({ startDate }, index, sorted) =>
        index > 0 &&
        startDate <= (sorted[index - 1].endDate ?? LIMITS.maximumDate),
    );
  return hasOverlap ? { type: 'asNeededOverlap' } : null;
}

/**
 * Returns the first collision among `schedules`, or null. `type` is sameTime (with `date` and
 * `time`), tooManyTimes (with `date`) or asNeededOverlap.
 */
export function findScheduleCollision(schedules) {
  return findTimeCollision(schedules) ?? findAsNeededOverlap(schedules);
}
