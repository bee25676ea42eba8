import compact from 'lodash/compact';
import max from 'lodash/max';
import min from 'lodash/min';
import sumBy from 'lodash/sumBy';
import { hasDosesOn, listAsNeededSchedules } from '../medications/schedules';
import { countMinutesBetween } from '../time/dates';
import { toLocalTime } from '../time/timeZones';
import { getSchedulesAt } from './doseAmounts';
import { getPlannedIntervals } from './doseIntervals';
import { getDoseDate } from './doseLogs';
import { getDoseKey } from './doses';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** The interval of an as-needed medication without `minimumIntervalMinutes`. */
const DEFAULT_AS_NEEDED_INTERVAL_MINUTES = 4 * 60;

/**
 * A Given log, with the plan that was in force when it was given.
 * @typedef {object} Administration
 * @property {Schemas['DoseLog']} doseLog
 * @property {Schemas['Medication']} [medication] Undefined once it is deleted.
 * @property {string} doseKey
 * @property {string} date The date of its dose.
 * @property {boolean} isAsNeeded False also for an extra dose of a scheduled medication.
 * @property {number} plannedCount The number of doses that the medication has on `date`.
 * @property {?{before: number, after: number}} intervals See `getPlannedIntervals`.
 */

function countPlannedDoses(schedules, date) {
  return sumBy(schedules, schedule =>
    hasDosesOn(schedule, date) ? schedule.times.length : 0,
  );
}

/**
 * @param {Schemas['DoseLog']} doseLog
 * @param {Schemas['Medication']} medication
 * @returns {Administration}
 */
export function createAdministration(doseLog, medication, timeZone) {
  const { givenAt, scheduledTime } = doseLog;
  const date = getDoseDate(doseLog, timeZone);
  const schedules = medication
    ? getSchedulesAt(medication, { date, instant: givenAt, timeZone })
    : [];
  const time = scheduledTime ?? toLocalTime(givenAt, timeZone);
  return {
    doseLog,
    medication,
    doseKey: getDoseKey(doseLog),
    date,
    isAsNeeded:
      !scheduledTime &&
      (!medication || listAsNeededSchedules(schedules, date).length > 0),
    plannedCount: Math.max(
      countPlannedDoses(schedules, date),
      countPlannedDoses(medication?.schedules ?? [], date),
    ),
    intervals: getPlannedIntervals(schedules, date, time),
  };
}

/** Returns whether the family confirmed the medications of two administrations as a combination. */
export function areIntendedTogether(first, second) {
  const namesOther = ({ medication }, { doseLog }) =>
    Boolean(
      medication?.intendedWithMedicationIds?.includes(doseLog.medicationId),
    );
  return namesOther(first, second) || namesOther(second, first);
}

/**
 * Returns the minutes below which two administrations of one drug are too close: the label's
 * interval if either is as-needed, else half of the shorter planned interval between them.
 */
export function getMinimumGapMinutes(earlier, later) {
  const asNeededIntervals = [earlier, later]
    .filter(({ isAsNeeded }) => isAsNeeded)
    .map(
      ({ medication }) =>
        medication?.minimumIntervalMinutes ??
        DEFAULT_AS_NEEDED_INTERVAL_MINUTES,
    );
  if (asNeededIntervals.length > 0) {
    return max(asNeededIntervals);
  }
  const intervals = [earlier.intervals?.after, later.intervals?.before];
  const plannedTimes = compact(
    [earlier, later].map(({ doseLog }) => doseLog.scheduledAt),
  );
  if (plannedTimes.length === 2 && areIntendedTogether(earlier, later)) {
    intervals.push(Math.abs(countMinutesBetween(...plannedTimes)));
  }
  return (min(intervals) ?? 0) / 2;
}
