import isEqual from 'lodash/isEqual';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import without from 'lodash/without';
import zipObject from 'lodash/zipObject';
import { pickAmount } from '../doses/doseAmounts';
import { listPlannedDoses } from '../doses/doseVersions';
import { countMinutesBetween } from '../time/dates';
import { toInstant } from '../time/timeZones';
import {
  clipSchedules,
  hasDosesOn,
  listAsNeededSchedules,
  listTimesOn,
} from './schedules';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

// A transition is the day of an edit, on which the old schedules give way to the new ones.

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
function deferAddedTimes({ schedules, oldSchedules, addedTimes, today }) {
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

/**
 * Keeps the times of timed `schedules` that satisfy `predicate`, and drops a schedule without any.
 * @param {Schemas['Schedule'][]} schedules
 */
export function filterTimes(schedules, predicate) {
  return schedules
    .map(schedule => ({ ...schedule, times: schedule.times.filter(predicate) }))
    .filter(schedule => !schedule.recurrence || schedule.times.length > 0);
}

/**
 * Returns whether both lists of schedules yield the same timed and as-needed doses on `date`.
 * @param {Schemas['Schedule'][]} schedules
 * @param {Schemas['Schedule'][]} otherSchedules
 */
export function hasEqualDosesOn(schedules, otherSchedules, date) {
  const listDoses = items => [
    ...listPlannedDoses(items.filter(item => hasDosesOn(item, date))),
    ...listAsNeededSchedules(items, date).map(pickAmount),
  ];
  return isEqual(listDoses(schedules), listDoses(otherSchedules));
}

/**
 * Returns `{schedules, areNewTimesDeferred}` for `today` alone. New times are deferred to tomorrow
 * once a dose of today is settled or kept.
 *
 * @param {object} options
 * @param {Schemas['Schedule'][]} options.schedules The new schedules.
 * @param {Schemas['Schedule'][]} options.oldSchedules
 * @param {Array<?string>} options.settledTimes The times of today's doses that may have been given.
 * @param {?string} options.keptUntil Until this instant, today keeps exactly its old doses.
 * @param {?string} options.stoppedAt Old doses from this instant on do not exist.
 */
export function planTransition({
  schedules,
  oldSchedules,
  settledTimes,
  keptUntil,
  stoppedAt,
  today,
  timeZone,
}) {
  const toTodayInstant = time => toInstant(today, time, timeZone);
  const isKept = time =>
    Boolean(keptUntil) && toTodayInstant(time) <= keptUntil;
  const keptSchedules = filterTimes(
    clipSchedules(oldSchedules, today, today).filter(item =>
      hasDosesOn(item, today),
    ),
    time => isKept(time) && (!stoppedAt || toTodayInstant(time) < stoppedAt),
  );
  const addedTimes = without(
    listTimesOn(schedules, today),
    ...listTimesOn(oldSchedules, today),
    ...settledTimes,
  );
  const areNewTimesDeferred =
    addedTimes.length > 0 &&
    (settledTimes.length > 0 || keptSchedules.length > 0);
  const newSchedules = areNewTimesDeferred
    ? deferAddedTimes({ schedules, oldSchedules, addedTimes, today })
    : clipSchedules(schedules, today, today);
  const splitSchedules = [
    ...keptSchedules,
    ...filterTimes(newSchedules, time => !isKept(time)),
  ];
  return {
    schedules: hasEqualDosesOn(splitSchedules, newSchedules, today)
      ? newSchedules
      : splitSchedules,
    areNewTimesDeferred,
  };
}
