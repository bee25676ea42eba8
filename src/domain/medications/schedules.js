import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import min from 'lodash/min';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { LIMITS } from '../../config/limits';
import { isScheduleInForce, listScheduleDates } from '../doses/doses';
import { addDays } from '../time/dates';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const MAXIMUM_PATTERN_DAY_COUNT = 3660;

/** Returns the number of days after which the schedule's pattern repeats. */
function getPeriod({ recurrence }) {
  return recurrence?.type === 'weekly' ? 7 : (recurrence?.cycleDayCount ?? 1);
}

function getFirstDate({ startDate, recurrence }, fromDate) {
  return max([fromDate, startDate, recurrence?.anchorDate]);
}

function getGreatestCommonDivisor(first, second) {
  return second === 0
    ? first
    : getGreatestCommonDivisor(second, first % second);
}

/**
 * Returns the schedule in one canonical form, so that equal schedules are deeply equal.
 * @param {Schemas['Schedule']} schedule
 */
export function normalizeSchedule(schedule) {
  const { doseAmount, doseUnit, times, startDate, endDate, recurrence } =
    schedule;
  return {
    doseAmount,
    doseUnit,
    times: sortBy(times),
    startDate,
    endDate: endDate ?? null,
    recurrence: recurrence?.weekdays
      ? { ...recurrence, weekdays: sortBy(recurrence.weekdays) }
      : (recurrence ?? null),
  };
}

/**
 * Returns the parts of `schedules` from `fromDate` to `toDate`; either may be null for no limit.
 * @param {Schemas['Schedule'][]} schedules
 */
export function clipSchedules(schedules, fromDate, toDate) {
  return schedules
    .map(schedule => ({
      ...schedule,
      startDate: max([schedule.startDate, fromDate]),
      endDate: min([schedule.endDate, toDate]) ?? null,
    }))
    .filter(schedule => isScheduleInForce(schedule, schedule.startDate));
}

/**
 * Joins schedules that differ only in their dates and follow each other without a gap.
 * @param {Schemas['Schedule'][]} schedules
 */
export function joinAdjacentSchedules(schedules) {
  const getPattern = schedule => omit(schedule, 'startDate', 'endDate');
  const joinedSchedules = [];
  for (const schedule of sortBy(schedules, 'startDate')) {
    const previous = joinedSchedules.find(
      candidate =>
        candidate.endDate === addDays(schedule.startDate, -1) &&
        isEqual(getPattern(candidate), getPattern(schedule)),
    );
    if (previous) {
      previous.endDate = schedule.endDate;
    } else {
      joinedSchedules.push({ ...schedule });
    }
  }
  return joinedSchedules;
}

/**
 * Lists the schedules that end last. A null `endDate` sorts last.
 * @param {Schemas['Schedule'][]} schedules
 */
export function listLastSchedules(schedules) {
  const getEnd = schedule => schedule.endDate ?? LIMITS.maximumDate;
  const lastEnd = max(schedules.map(getEnd));
  return schedules.filter(schedule => getEnd(schedule) === lastEnd);
}

/**
 * Returns whether `schedule` has timed doses on `date`.
 * @param {Schemas['Schedule']} schedule
 */
export function hasDosesOn(schedule, date) {
  return listScheduleDates(schedule, date, date).length > 0;
}

/**
 * Lists the times of the doses of `schedules` on `date`, in clock order.
 * @param {Schemas['Schedule'][]} schedules
 */
export function listTimesOn(schedules, date) {
  return sortBy(
    schedules
      .filter(schedule => hasDosesOn(schedule, date))
      .flatMap(schedule => schedule.times),
  );
}

/**
 * Returns the schedule of `medication` that yields `dose`, if there is one.
 * @param {Schemas['Medication']} medication
 */
export function findDoseSchedule(dose, medication) {
  return medication?.schedules.find(
    schedule =>
      schedule.times.includes(dose.scheduledTime) &&
      hasDosesOn(schedule, dose.scheduledDate),
  );
}

/**
 * Lists the as-needed ones of `schedules` that are in force on `date`.
 * @param {Schemas['Schedule'][]} schedules
 */
export function listAsNeededSchedules(schedules, date) {
  return schedules.filter(
    schedule => !schedule.recurrence && isScheduleInForce(schedule, date),
  );
}

/**
 * Lists the first `count` dates from `fromDate` on which any of `schedules` has doses.
 * @param {Schemas['Schedule'][]} schedules
 */
export function listNextDates(schedules, fromDate, count) {
  const dates = schedules.flatMap(schedule => {
    const firstDate = getFirstDate(schedule, fromDate);
    const lastDate = addDays(firstDate, getPeriod(schedule) * count);
    return listScheduleDates(schedule, firstDate, lastDate).slice(0, count);
  });
  return sortBy(uniq(dates)).slice(0, count);
}

/**
 * Lists `{date, index}`, by date, for the days with doses of each of `schedules`. From `fromDate`
 * and from each later start, it covers one repetition of the combined pattern (ten years at most)
 * and a further week, which includes every combination of the schedules' days.
 * @param {Schemas['Schedule'][]} schedules
 */
export function listPatternDays(schedules, fromDate) {
  const period = schedules
    .map(getPeriod)
    .reduce(
      (multiple, next) =>
        Math.min(
          (multiple * next) / getGreatestCommonDivisor(multiple, next),
          MAXIMUM_PATTERN_DAY_COUNT,
        ),
      1,
    );
  const firstDates = sortBy(
    uniq(schedules.map(schedule => getFirstDate(schedule, fromDate))),
  );
  const days = firstDates.flatMap((firstDate, rangeIndex) => {
    const previousLastDate =
      rangeIndex > 0 ? addDays(firstDates[rangeIndex - 1], period + 7) : null;
    const rangeStart = max([
      fromDate,
      addDays(firstDate, -7),
      previousLastDate && addDays(previousLastDate, 1),
    ]);
    const rangeEnd = addDays(firstDate, period + 7);
    return schedules.flatMap((schedule, index) =>
      listScheduleDates(schedule, rangeStart, rangeEnd).map(date => ({
        date,
        index,
      })),
    );
  });
  return sortBy(days, 'date', 'index');
}
