import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import takeRightWhile from 'lodash/takeRightWhile';
import uniq from 'lodash/uniq';
import { getDoseDate, listAdministrations } from '../doses/doseLogs';
import { listScheduleDates, matchesRecurrence } from '../doses/doses';
import { addDays, listDates } from '../time/dates';
import { isSameMedicationName } from './medicationNames';
import { listCurrentSchedules } from './medications';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

function listDoseDates(schedules, fromDate, toDate) {
  const dates = schedules.flatMap(schedule =>
    listScheduleDates(schedule, fromDate, toDate),
  );
  return sortBy(uniq(dates));
}

/**
 * Returns the length of the medication's longest current cycle in days, or 0 without a cycle.
 * @param {Schemas['Medication']} medication
 */
export function getCycleDayCount(medication, today) {
  const schedules = listCurrentSchedules(medication, today);
  return max([
    0,
    ...schedules.map(({ recurrence }) => recurrence?.cycleDayCount),
  ]);
}

/** Lists the days of the last cycle's length on which the drug was planned or given, today's logs included. */
function listEarlierDates({ medication, doseLogs, timeZone, today }, dayCount) {
  const fromDate = addDays(today, -dayCount);
  const givenDates = listAdministrations(doseLogs)
    .filter(log => isSameMedicationName(log.medicationName, medication.name))
    .map(log => getDoseDate(log, timeZone))
    .filter(date => fromDate <= date && date <= today);
  const plannedDates = listDoseDates(
    medication.schedules,
    fromDate,
    addDays(today, -1),
  );
  return sortBy(uniq([...givenDates, ...plannedDates]));
}

/** Returns the trailing run of consecutive days in the sorted `dates`. */
function getLastRun(dates) {
  return takeRightWhile(
    dates,
    (date, index) => addDays(date, dates.length - 1 - index) === dates.at(-1),
  );
}

/**
 * Returns `{lastDates, nextDate, cycleDayCount}` if `medication`, as it would be saved, adds a dose
 * day that gives one cycle's length more dose days than its pattern has. Otherwise returns null.
 * `oldSchedules` are the stored ones, and `doseLogs` cover the past cycle's length.
 */
export function findEarlyCycleWarning({ oldSchedules, ...context }) {
  const { medication, today } = context;
  const cycleDayCount = getCycleDayCount(medication, today);
  const schedules = listCurrentSchedules(medication, today);
  const lastDate = addDays(today, cycleDayCount - 1);
  const patternDayCount = listDates(today, lastDate).filter(date =>
    schedules.some(({ recurrence }) => matchesRecurrence(recurrence, date)),
  ).length;
  const earlierDates = listEarlierDates(context, cycleDayCount);
  const comingDates = listDoseDates(schedules, today, lastDate);
  const allDates = uniq([...earlierDates, ...comingDates]);
  const oldDates = listDoseDates(oldSchedules, today, lastDate);
  const addedDates = comingDates.filter(date => !oldDates.includes(date));

  const exceedsPattern = endDate => {
    const startDate = addDays(endDate, 1 - cycleDayCount);
    const dates = allDates.filter(date => startDate <= date && date <= endDate);
    return dates.length > patternDayCount;
  };
  return addedDates.some(exceedsPattern)
    ? {
        lastDates: getLastRun(earlierDates),
        nextDate: addedDates[0],
        cycleDayCount,
      }
    : null;
}
