import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import without from 'lodash/without';
import xorWith from 'lodash/xorWith';
import zipObject from 'lodash/zipObject';
import { getDoseDate } from '../doses/doseLogs';
import { addDays, countDaysBetween, countMinutesBetween } from '../time/dates';
import { toInstant, toLocalDate } from '../time/timeZones';
import { listCurrentSchedules } from './medications';
import {
  clipSchedules,
  hasDosesOn,
  joinAdjacentSchedules,
  listAsNeededSchedules,
  listLastSchedules,
  normalizeSchedule,
} from './schedules';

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
 * Returns today's schedules when `addedTimes` are deferred to tomorrow. A moved dose keeps its old
 * time and takes its new amount; an extra dose is omitted. The day therefore never has more doses
 * than either the old or the new schedules give it.
 */
function createTransitionSchedules({
  schedules,
  oldSchedules,
  addedTimes,
  today,
}) {
  const oldTimes = listTimesOn(oldSchedules, today);
  const newTimes = listTimesOn(schedules, today);
  const removedTimes = without(oldTimes, ...newTimes);
  const oldTimesByNewTime = zipObject(
    listNearestTimes(addedTimes, removedTimes, removedTimes.length),
    listNearestTimes(removedTimes, addedTimes, addedTimes.length),
  );
  const todaySchedules = clipSchedules(schedules, today, today);

  const transitionSchedules = todaySchedules.flatMap(schedule => {
    if (!hasDosesOn(schedule, today)) {
      return schedule;
    }
    const times = schedule.times
      .map(time => (addedTimes.includes(time) ? oldTimesByNewTime[time] : time))
      .filter(Boolean);
    return times.length > 0 ? { ...schedule, times: sortBy(times) } : [];
  });
  const isAsNeededReplaced =
    oldTimes.length === 0 &&
    listAsNeededSchedules(oldSchedules, today).length > 0 &&
    listAsNeededSchedules(schedules, today).length === 0;
  if (isAsNeededReplaced) {
    const replacement = todaySchedules.find(item => hasDosesOn(item, today));
    transitionSchedules.push({ ...replacement, times: [], recurrence: null });
  }
  return transitionSchedules;
}

/** Returns the schedules that were in effect, so that a restart adds no dose to a past day. */
function listEffectiveSchedules(medication, { timeZone, today }) {
  const { stoppedAt } = medication;
  const schedules = medication.schedules.map(normalizeSchedule);
  const stopDate = stoppedAt && toLocalDate(stoppedAt, timeZone);
  if (!stopDate || stopDate >= today) {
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

/** Lists the logs of one medication's doses of `date`. */
export function listLogsOfDay({ medicationId, doseLogs, date, timeZone }) {
  return doseLogs.filter(
    log =>
      log.medicationId === medicationId && getDoseDate(log, timeZone) === date,
  );
}

/** Returns whether `schedules` differ from those of `medication` on `today` or a later day. */
export function hasScheduleChanges({ medication, schedules, timeZone, today }) {
  const storedSchedules = listEffectiveSchedules(medication, {
    timeZone,
    today,
  });
  const differences = xorWith(
    clipSchedules(storedSchedules, today, null),
    clipSchedules(schedules.map(normalizeSchedule), today, null),
    isEqual,
  );
  return differences.length > 0;
}

/** Returns the value of a medication's `asNeeded` field, which describes its latest schedule. */
export function isLatestScheduleAsNeeded(schedules) {
  return !sortBy(schedules, 'startDate').at(-1).recurrence;
}

/**
 * Replaces a medication's schedules from `today` on with `schedules`, and keeps every earlier day.
 * Returns null if that changes nothing. New times start tomorrow when a dose is logged today.
 *
 * @param {object} options
 * @param {object} options.medication The record as it is now, which supplies the earlier days.
 * @param {object} [options.baseMedication] The record as it was when the form opened. Schedules
 *   that equal its schedules do not revert another caregiver's edit.
 * @returns {?{schedules: object[], areNewTimesDeferred: boolean}}
 */
export function planScheduleEdit({
  medication,
  baseMedication = medication,
  schedules: enteredSchedules,
  doseLogs,
  timeZone,
  today,
}) {
  const schedules = clipSchedules(
    enteredSchedules.map(normalizeSchedule),
    today,
    null,
  );
  const isChanged = [baseMedication, medication].every(record =>
    hasScheduleChanges({ medication: record, schedules, timeZone, today }),
  );
  if (!isChanged) {
    return null;
  }

  const oldSchedules = listEffectiveSchedules(medication, { timeZone, today });
  const todayLogs = listLogsOfDay({
    medicationId: medication.id,
    doseLogs,
    date: today,
    timeZone,
  });
  const addedTimes = without(
    listTimesOn(schedules, today),
    ...listTimesOn(oldSchedules, today),
    ...todayLogs.map(log => log.scheduledTime),
  );
  const areNewTimesDeferred = todayLogs.length > 0 && addedTimes.length > 0;
  const newSchedules = areNewTimesDeferred
    ? [
        ...createTransitionSchedules({
          schedules,
          oldSchedules,
          addedTimes,
          today,
        }),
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
