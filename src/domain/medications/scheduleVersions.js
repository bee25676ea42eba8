import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import uniqWith from 'lodash/uniqWith';
import xorWith from 'lodash/xorWith';
import { getDoseVersions } from '../doses/doses';
import { listUnresolvedVersions } from '../doses/doseVersions';
import {
  clipSchedules,
  joinAdjacentSchedules,
  listNextDates,
  listTimesOn,
  normalizeSchedule,
} from './schedules';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const COMPARED_DAY_COUNT = 14;

/**
 * Lists the unresolved versions that differ from `today` on, oldest first, with their `schedules`
 * cut to start `today`. Returns null unless there are at least two.
 * @param {Schemas['Medication']} medication
 * @returns {?Schemas['ScheduleVersion'][]}
 */
export function getScheduleVersions(medication, today) {
  const versions = sortBy(listUnresolvedVersions(medication), 'at').map(
    version => ({
      ...version,
      schedules: joinAdjacentSchedules(
        clipSchedules(version.schedules.map(normalizeSchedule), today, null),
      ),
    }),
  );
  const distinctVersions = uniqWith(
    versions,
    (version, other) =>
      xorWith(version.schedules, other.schedules, isEqual).length === 0,
  );
  return distinctVersions.length > 1 ? distinctVersions : null;
}

/** Returns whether the results of `getScheduleVersions` differ in the days or times of their next doses. */
export function hasDifferentTimings(versions, today) {
  const timings = versions.map(({ schedules }) =>
    listNextDates(schedules, today, COMPARED_DAY_COUNT).map(date => [
      date,
      listTimesOn(schedules, date),
    ]),
  );
  return timings.some(timing => !isEqual(timing, timings[0]));
}

/**
 * Returns the `resolvedVersionRevision` that resolves every version of `medication`, or null.
 * @param {Schemas['Medication']} medication
 */
export function getLatestVersionRevision(medication) {
  const versions = medication.scheduleVersions ?? [];
  return (
    max([
      medication.resolvedVersionRevision,
      ...versions.map(({ revision }) => revision),
    ]) ?? null
  );
}

/**
 * Returns the `versions` of a dose without a planned time: each version's first amount from `today`.
 * @param {Schemas['Medication']} medication
 */
export function getUntimedDoseVersions(medication, today) {
  return (
    getScheduleVersions(medication, today)?.map(({ by, at, schedules }) => {
      const schedule =
        schedules.find(item => !item.recurrence && item.startDate === today) ??
        schedules[0];
      const { doseAmount = null, doseUnit = null } = schedule ?? {};
      return { by, at, doseAmount, doseUnit };
    }) ?? null
  );
}

/**
 * Returns the versions that apply to a further log of `dose`, whether or not it is logged or timed.
 * @param {Schemas['Medication']} medication
 */
export function getLogVersions(medication, dose, today) {
  return dose.scheduledTime
    ? getDoseVersions(medication, dose)
    : getUntimedDoseVersions(medication, today);
}
