import { LIMITS } from '../../config/limits';
import { addDays, countMinutesBetween } from '../time/dates';
import { isScheduleInForce, matchesRecurrence } from './doses';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Returns the nearest planned `YYYY-MM-DDTHH:mm` in `direction` (1 or -1) that passes `isMatch`. */
function findPlannedTime(schedules, date, direction, isMatch) {
  for (let dayCount = 0; dayCount <= LIMITS.cycleDayCount; dayCount += 1) {
    const day = addDays(date, dayCount * direction);
    const times = schedules
      .filter(({ recurrence }) => matchesRecurrence(recurrence, day))
      .flatMap(schedule => schedule.times.map(time => `${day}T${time}`))
      .filter(isMatch)
      .sort();
    if (times.length > 0) {
      return direction > 0 ? times[0] : times.at(-1);
    }
  }
  return null;
}

/**
 * Returns `{before, after}`: the clock minutes between the planned doses that enclose the moment
 * just before, and just after, `date` and `time`. It assumes that the schedules in force on `date`
 * apply to every day. Returns null if none of them has times.
 * @param {Schemas['Schedule'][]} schedules
 */
export function getPlannedIntervals(schedules, date, time) {
  const timedSchedules = schedules.filter(
    schedule => schedule.recurrence && isScheduleInForce(schedule, date),
  );
  if (timedSchedules.length === 0) {
    return null;
  }
  const moment = `${date}T${time}`;
  const findTime = (direction, isMatch) =>
    findPlannedTime(timedSchedules, date, direction, isMatch);
  const countMinutes = (from, to) => countMinutesBetween(`${from}Z`, `${to}Z`);
  const previous = findTime(-1, item => item < moment);
  const next = findTime(1, item => item > moment);
  const isPlanned = findTime(1, item => item >= moment) === moment;
  return {
    before: countMinutes(previous, isPlanned ? moment : next),
    after: countMinutes(isPlanned ? moment : previous, next),
  };
}
