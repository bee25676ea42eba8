import compact from 'lodash/compact';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';
import { LIMITS } from '../../config/limits';
import {
  clipSchedules,
  findDoseSchedule,
  listAsNeededSchedules,
} from '../medications/schedules';
import { toLocalDate } from '../time/timeZones';
import { isScheduleInForce, matchesRecurrence } from './doses';
import { findNearestDose, listPlannedDoses } from './doseVersions';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Returns the `{doseAmount, doseUnit}` of a schedule, a dose or a log. */
export function pickAmount(source) {
  return pick(source, 'doseAmount', 'doseUnit');
}

/**
 * Returns the `replacedSchedules` to store with an edit of `medication.schedules` at `now`.
 * Schedules change by whole days, so this field retains the part of the day before the edit. A
 * restart also cuts the day of its stop, so it retains that day too.
 * @param {Schemas['Medication']} medication
 */
export function recordReplacedSchedules(medication, { now, timeZone }) {
  const instants = uniqBy(compact([now, medication.stoppedAt]), instant =>
    toLocalDate(instant, timeZone),
  );
  const replacements = instants.sort().map(replacedAt => {
    const date = toLocalDate(replacedAt, timeZone);
    const schedules = clipSchedules(medication.schedules, date, date);
    return { replacedAt, schedules };
  });
  return [...(medication.replacedSchedules ?? []), ...replacements].slice(
    -LIMITS.scheduleReplacementCount,
  );
}

/**
 * Returns the schedules that governed `date` as of `instant`.
 * @param {Schemas['Medication']} medication
 */
export function getSchedulesAt(medication, { date, instant, timeZone }) {
  // A value that was corrected after `createdAt` was never in force before it.
  if (instant < medication.createdAt) {
    return medication.schedules;
  }
  const replacement = medication.replacedSchedules?.find(
    ({ replacedAt }) =>
      replacedAt > instant && toLocalDate(replacedAt, timeZone) === date,
  );
  return (replacement ?? medication).schedules;
}

/** Returns the planned dose that the `schedules` in force on `date` would have in place of `dose`. */
function findCorrespondingDose(dose, schedules, date) {
  const matchingSchedules = schedules.filter(
    schedule =>
      isScheduleInForce(schedule, date) &&
      matchesRecurrence(schedule.recurrence, dose.scheduledDate),
  );
  return findNearestDose(
    listPlannedDoses(matchingSchedules),
    dose.scheduledTime,
  );
}

/**
 * Returns the `{doseAmount, doseUnit}` in force for `dose` if it is given at `instant`. A dose that
 * is given on a later day keeps the amount of its own day, unless an edit lies in between.
 * @param {object} options
 * @param {Schemas['Medication']} options.medication
 */
export function getAmountAt({ dose, medication, instant, timeZone }) {
  if (!medication) {
    return pickAmount(dose);
  }
  const getSchedules = date =>
    getSchedulesAt(medication, { date, instant, timeZone });
  const givenDate = toLocalDate(instant, timeZone);
  if (!dose.scheduledTime) {
    const [schedule] = listAsNeededSchedules(
      getSchedules(givenDate),
      givenDate,
    );
    return pickAmount(schedule ?? dose);
  }
  const isEditedSince = medication.replacedSchedules?.some(
    ({ replacedAt }) => dose.scheduledAt < replacedAt && replacedAt <= instant,
  );
  const editedDose =
    isEditedSince &&
    findCorrespondingDose(dose, getSchedules(givenDate), givenDate);
  const schedules = getSchedules(dose.scheduledDate);
  return pickAmount(
    editedDose || findDoseSchedule(dose, { schedules }) || dose,
  );
}
