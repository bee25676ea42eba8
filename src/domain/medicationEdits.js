import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import without from 'lodash/without';
import xorWith from 'lodash/xorWith';
import zipObject from 'lodash/zipObject';
import { addDays, countDaysBetween, countMinutesBetween } from './dates';
import { getLogTime } from './doseLogs';
import { isScheduleInForce } from './doses';
import { listCurrentSchedules } from './medications';
import {
  clipSchedules,
  hasDosesOn,
  joinAdjacentSchedules,
  listLastSchedules,
  normalizeSchedule,
} from './schedules';
import { toInstant, toLocalDate } from './timeZones';

function listTimesOn(schedules, date) {
  return sortBy(
    schedules
      .filter(schedule => hasDosesOn(schedule, date))
      .flatMap(schedule => schedule.times),
  );
}

/** Returns the `count` of `times` that lie nearest to any of `otherTimes`, in clock order. */
function listNearestTimes(times, otherTimes, count) {
  const toReferenceInstant = time => `2000-01-01T${time}Z`;
  const getDistance = time =>
    min(
      otherTimes.map(otherTime =>
        Math.abs(
          countMinutesBetween(
            toReferenceInstant(time),
            toReferenceInstant(otherTime),
          ),
        ),
      ),
    );
  return sortBy(sortBy(times, getDistance).slice(0, count));
}

/**
 * Returns today's schedules when `addedTimes` must wait until tomorrow. A moved dose keeps its old
 * time and takes its new amount; an extra dose is left out. The day therefore never has more doses
 * than either the old or the new schedules give it.
 */
function createTransitionSchedules({ schedules, oldSchedules, today }) {
  const oldTimes = listTimesOn(oldSchedules, today);
  const newTimes = listTimesOn(schedules, today);
  const addedTimes = without(newTimes, ...oldTimes);
  const removedTimes = without(oldTimes, ...newTimes);
  const oldTimesByNewTime = zipObject(
    listNearestTimes(addedTimes, removedTimes, removedTimes.length),
    listNearestTimes(removedTimes, addedTimes, addedTimes.length),
  );
  const todaySchedules = clipSchedules(schedules, today, today);
  const isAsNeededToday = schedule =>
    !schedule.recurrence && isScheduleInForce(schedule, today);

  const transitionSchedules = todaySchedules.flatMap(schedule => {
    if (!hasDosesOn(schedule, today)) {
      return schedule;
    }
    const times = schedule.times
      .map(time => (oldTimes.includes(time) ? time : oldTimesByNewTime[time]))
      .filter(Boolean);
    return times.length > 0 ? { ...schedule, times: sortBy(times) } : [];
  });
  if (oldSchedules.some(isAsNeededToday) && !schedules.some(isAsNeededToday)) {
    const replacement = todaySchedules.find(item => hasDosesOn(item, today));
    transitionSchedules.push({ ...replacement, times: [], recurrence: null });
  }
  return transitionSchedules;
}

/** Returns the schedules that were in effect, so that a restart adds no dose to a past day. */
function removeStoppedDays(schedules, { stoppedAt, timeZone, today }) {
  const stopDate = toLocalDate(stoppedAt, timeZone);
  if (stopDate >= today) {
    return schedules;
  }
  const stopDaySchedules = clipSchedules(schedules, stopDate, stopDate)
    .map(schedule => ({
      ...schedule,
      times: schedule.times.filter(
        time => toInstant(stopDate, time, timeZone) < stoppedAt,
      ),
    }))
    .filter(schedule => !schedule.recurrence || schedule.times.length > 0);
  return [
    ...clipSchedules(schedules, null, addDays(stopDate, -1)),
    ...stopDaySchedules,
  ];
}

/** Lists the logs of one medication that belong to `date` or were given on it. */
export function listLogsOfDay({ medicationId, doseLogs, date, timeZone }) {
  return doseLogs.filter(
    log =>
      log.medicationId === medicationId &&
      (log.scheduledDate ?? toLocalDate(getLogTime(log), timeZone)) === date,
  );
}

/** Returns the value of a medication's `asNeeded` field, which describes its latest schedule. */
export function isLatestScheduleAsNeeded(schedules) {
  return !sortBy(schedules, 'startDate').at(-1).recurrence;
}

/**
 * Replaces a medication's schedules from `today` on with `schedules`, and keeps every earlier day.
 * Returns null if that changes nothing. New times start tomorrow when a dose is logged today.
 *
 * @returns {?{schedules: object[], areNewTimesDeferred: boolean}}
 */
export function planScheduleEdit({
  medication,
  schedules: enteredSchedules,
  doseLogs,
  timeZone,
  today,
}) {
  const { id: medicationId, stoppedAt } = medication;
  const storedSchedules = medication.schedules.map(normalizeSchedule);
  const oldSchedules = stoppedAt
    ? removeStoppedDays(storedSchedules, { stoppedAt, timeZone, today })
    : storedSchedules;
  const schedules = clipSchedules(
    enteredSchedules.map(normalizeSchedule),
    today,
    null,
  );
  const isUnchanged =
    xorWith(clipSchedules(oldSchedules, today, null), schedules, isEqual)
      .length === 0;
  if (isUnchanged) {
    return null;
  }

  const oldTimes = listTimesOn(oldSchedules, today);
  const areNewTimesDeferred =
    listLogsOfDay({ medicationId, doseLogs, date: today, timeZone }).length >
      0 && listTimesOn(schedules, today).some(time => !oldTimes.includes(time));
  const newSchedules = areNewTimesDeferred
    ? [
        ...createTransitionSchedules({ schedules, oldSchedules, today }),
        ...clipSchedules(schedules, addDays(today, 1), null),
      ]
    : schedules;
  const pastSchedules = clipSchedules(oldSchedules, null, addDays(today, -1));
  return {
    schedules: joinAdjacentSchedules([...pastSchedules, ...newSchedules]),
    areNewTimesDeferred,
  };
}

/**
 * Lists the schedules that a restart proposes: those that would still be in force, or else the
 * last ones, moved to start `today` with their length kept.
 */
export function listRestartSchedules(medication, today) {
  const remainingSchedules = listCurrentSchedules(medication, today);
  if (remainingSchedules.length > 0) {
    return clipSchedules(remainingSchedules, today, null);
  }
  const lastSchedules = listLastSchedules(medication.schedules);
  const startDate = max(lastSchedules.map(schedule => schedule.startDate));
  return lastSchedules.map(schedule => ({
    ...schedule,
    startDate: today,
    endDate: addDays(today, countDaysBetween(startDate, schedule.endDate)),
  }));
}
