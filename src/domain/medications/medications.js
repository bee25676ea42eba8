import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import { generateDoses, isAwaitingLog } from '../doses/doses';
import { toLocalDate } from '../time/timeZones';
import { clipSchedules, listLastSchedules, listNextDates } from './schedules';
import { getScheduleVersions } from './scheduleVersions';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** The number of dose days that are searched for one that is neither held nor logged. */
const NEXT_DOSE_DAY_COUNT = 14;

/**
 * Lists the schedules that are in force on `date` or later, by start date.
 * @param {Schemas['Medication']} medication
 */
export function listCurrentSchedules(medication, date) {
  return sortBy(
    medication.schedules.filter(({ endDate }) => !endDate || endDate >= date),
    'startDate',
  );
}

/**
 * Lists a medication's holds that have not ended at `now`, future ones included, by start.
 * @param {object} options
 * @param {Schemas['MedicationHold'][]} options.medicationHolds
 */
export function listOpenHolds({ medicationId, medicationHolds, now }) {
  return sortBy(
    medicationHolds.filter(
      hold =>
        hold.medicationId === medicationId &&
        (!hold.endsAt || hold.endsAt > now),
    ),
    'startsAt',
  );
}

/**
 * Lists a medication's holds that cover `now`, by start.
 * @param {object} options
 * @param {Schemas['MedicationHold'][]} options.medicationHolds
 */
export function listCurrentHolds({ medicationId, medicationHolds, now }) {
  return listOpenHolds({ medicationId, medicationHolds, now }).filter(
    hold => hold.startsAt <= now,
  );
}

/**
 * Returns stopped, ended (every schedule of every version ended before today), held or active.
 * @param {object} options
 * @param {Schemas['Medication']} options.medication
 * @param {Schemas['MedicationHold'][]} options.medicationHolds
 */
export function getMedicationStatus({
  medication,
  medicationHolds,
  timeZone,
  now,
}) {
  if (!medication.active) {
    return 'stopped';
  }
  const today = toLocalDate(now, timeZone);
  if (
    listCurrentSchedules(medication, today).length === 0 &&
    !getScheduleVersions(medication, today)
  ) {
    return 'ended';
  }
  const currentHolds = listCurrentHolds({
    medicationId: medication.id,
    medicationHolds,
    now,
  });
  return currentHolds.length > 0 ? 'held' : 'active';
}

/**
 * Returns the day on which a stopped or ended medication finished.
 * @param {Schemas['Medication']} medication
 */
export function getFinishDate(medication, timeZone) {
  return medication.stoppedAt
    ? toLocalDate(medication.stoppedAt, timeZone)
    : max(medication.schedules.map(schedule => schedule.endDate));
}

/**
 * Lists the schedules that describe a medication: the current ones, or else those that ended last.
 * A stop ends them on its day, so a medication that was stopped before it began has none.
 * @param {Schemas['Medication']} medication
 */
export function listShownSchedules(medication, { today, timeZone }) {
  if (medication.stoppedAt) {
    const stopDate = getFinishDate(medication, timeZone);
    const schedules = clipSchedules(medication.schedules, null, stopDate);
    return listLastSchedules(schedules);
  }
  const schedules = listCurrentSchedules(medication, today);
  return schedules.length > 0
    ? schedules
    : listLastSchedules(medication.schedules);
}

/**
 * Returns a medication's first due or late dose from today on, or undefined if the searched days have none.
 * @param {object} options
 * @param {Schemas['Medication']} options.medication
 */
export function findNextDose({ medication, ...context }) {
  const today = toLocalDate(context.now, context.timeZone);
  const dates = listNextDates(medication.schedules, today, NEXT_DOSE_DAY_COUNT);
  return dates
    .flatMap(date =>
      generateDoses({
        ...context,
        medications: [medication],
        fromDate: date,
        toDate: date,
      }),
    )
    .find(isAwaitingLog);
}
