import isEqual from 'lodash/isEqual';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @typedef {object} DoseVersion What one of several concurrent schedule edits says of a dose.
 * @property {string} by
 * @property {string} at
 * @property {?number} doseAmount Null if that version has no such dose.
 * @property {?string} doseUnit
 * @property {string} [time] That version's clock time of the dose, if it has one.
 */

/**
 * Lists the medication's `scheduleVersions`, or none once a caregiver has resolved all of them.
 * @param {Schemas['Medication']} medication
 */
export function listUnresolvedVersions(medication) {
  const versions = medication.scheduleVersions ?? [];
  const resolvedRevision = medication.resolvedVersionRevision ?? 0;
  return versions.some(({ revision }) => revision > resolvedRevision)
    ? versions
    : [];
}

/**
 * Lists `{time, doseAmount, doseUnit}` for each time of `schedules`, in clock order.
 * @param {Schemas['Schedule'][]} schedules
 */
export function listPlannedDoses(schedules) {
  const doses = schedules.flatMap(({ times, doseAmount, doseUnit }) =>
    times.map(time => ({ time, doseAmount, doseUnit })),
  );
  return sortBy(doses, 'time');
}

/** Returns the result of `listPlannedDoses` that is nearest to the clock time `time`. */
export function findNearestDose(doses, time) {
  const toTimestamp = clockTime => Date.parse(`2000-01-01T${clockTime}Z`);
  return minBy(doses, dose =>
    Math.abs(toTimestamp(dose.time) - toTimestamp(time)),
  );
}

/** Days with equally many doses are paired by index, and others by mutual nearness in time. */
function findMatchingDose(doses, storedDoses, time) {
  const storedDose = findNearestDose(storedDoses, time);
  if (doses.length === storedDoses.length) {
    return doses[storedDoses.indexOf(storedDose)];
  }
  const dose = findNearestDose(doses, time);
  return dose && findNearestDose(storedDoses, dose.time) === storedDose
    ? dose
    : undefined;
}

/**
 * Returns what each unresolved version says of the dose at `time`, or null if they agree on its day.
 * `filterDaySchedules(schedules)` keeps the schedules that have doses on that day.
 * @param {Schemas['Medication']} medication
 * @returns {?DoseVersion[]}
 */
export function matchDoseVersions(medication, time, filterDaySchedules) {
  const versions = listUnresolvedVersions(medication);
  const listDayDoses = ({ schedules }) =>
    listPlannedDoses(filterDaySchedules(schedules));
  const days = versions.map(listDayDoses);
  if (days.every(doses => isEqual(doses, days[0]))) {
    return null;
  }
  return versions.map(({ by, at }, index) => {
    const dose = findMatchingDose(days[index], listDayDoses(medication), time);
    const { doseAmount = null, doseUnit = null } = dose ?? {};
    return { by, at, doseAmount, doseUnit, time: dose?.time };
  });
}
