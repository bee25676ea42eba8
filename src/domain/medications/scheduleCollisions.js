import { LIMITS } from '../../config/limits';
import { clipSchedules, listPatternDays } from './schedules';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

function findAsNeededOverlap(schedules) {
  const index = schedules.findIndex(
    (schedule, scheduleIndex) =>
      !schedule.recurrence &&
      clipSchedules(
        schedules.slice(0, scheduleIndex).filter(other => !other.recurrence),
        schedule.startDate,
        schedule.endDate,
      ).length > 0,
  );
  return index === -1 ? null : { type: 'asNeededOverlap', index };
}

/**
 * Returns the first collision among `schedules` from `fromDate` on, or null. `type` is sameTime
 * (with `date` and `time`), tooManyTimes (with `date`) or asNeededOverlap. `index` is the later of
 * the schedules involved.
 * @param {Schemas['Schedule'][]} schedules
 */
export function findScheduleCollision(schedules, fromDate) {
  const timesByDate = new Map();
  for (const { date, index } of listPatternDays(schedules, fromDate)) {
    const earlierTimes = timesByDate.get(date) ?? [];
    const { times } = schedules[index];
    const time = times.find(candidate => earlierTimes.includes(candidate));
    if (time) {
      return { type: 'sameTime', index, date, time };
    }
    if (earlierTimes.length + times.length > LIMITS.dailyTimeCount) {
      return { type: 'tooManyTimes', index, date };
    }
    timesByDate.set(date, [...earlierTimes, ...times]);
  }
  return findAsNeededOverlap(schedules);
}
