import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { listAdministrations } from '../doses/doseLogs';
import { addDays, countDaysBetween } from '../time/dates';
import { toLocalDate } from '../time/timeZones';
import { isMethotrexate, isSameMedicationName } from './medicationNames';
import { listCurrentSchedules } from './medications';
import { listPatternDays } from './schedules';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Oral methotrexate is expected on at most one day in this many. */
export const METHOTREXATE_INTERVAL_DAY_COUNT = 7;

function listOtherActiveMedications({ medication, medications, today }) {
  return medications.filter(
    other =>
      other.id !== medication.id &&
      other.active &&
      listCurrentSchedules(other, today).length > 0,
  );
}

function isOralMethotrexate({ name, route }) {
  return route === 'oral' && isMethotrexate(name);
}

/** Lists the days on which oral methotrexate was given. A deleted medication's logs count. */
function listGivenDates({ medication, medications, doseLogs, timeZone }) {
  return listAdministrations(doseLogs)
    .filter(log =>
      isOralMethotrexate(
        [medication, ...medications].find(
          ({ id }) => id === log.medicationId,
        ) ?? { name: log.medicationName, route: 'oral' },
      ),
    )
    .map(log => toLocalDate(log.givenAt, timeZone));
}

/**
 * Lists the other medications that are neither stopped nor ended, have the same name or an alias,
 * and were not confirmed as intended together with `medication`.
 * @param {object} options
 * @param {Schemas['Medication']} options.medication
 * @param {Schemas['Medication'][]} options.medications
 */
export function listSameNameMedications({ medication, medications, today }) {
  return listOtherActiveMedications({ medication, medications, today }).filter(
    other =>
      isSameMedicationName(other.name, medication.name) &&
      !medication.intendedWithMedicationIds?.includes(other.id) &&
      !other.intendedWithMedicationIds?.includes(medication.id),
  );
}

/**
 * Returns why `medication`, as it would be saved, needs a confirmation as oral methotrexate:
 * `{type: 'asNeeded'}`, `{type: 'closeDays', dates}` with the dose days of the densest week, or null.
 * It counts the schedules of other active medications and the `doseLogs` of the past week.
 */
export function findMethotrexateWarning(context) {
  const { medication, today } = context;
  if (!isOralMethotrexate(medication)) {
    return null;
  }
  if (listCurrentSchedules(medication, today).some(item => !item.recurrence)) {
    return { type: 'asNeeded' };
  }
  const fromDate = addDays(today, 1 - METHOTREXATE_INTERVAL_DAY_COUNT);
  const schedules = [medication, ...listOtherActiveMedications(context)]
    .filter(isOralMethotrexate)
    .flatMap(item => listCurrentSchedules(item, fromDate));
  const dates = sortBy(
    uniq([
      ...listGivenDates(context),
      ...listPatternDays(schedules, fromDate).map(day => day.date),
    ]),
  );
  const weeks = dates.map((firstDate, index) =>
    dates
      .slice(index, index + METHOTREXATE_INTERVAL_DAY_COUNT)
      .filter(
        date =>
          countDaysBetween(firstDate, date) < METHOTREXATE_INTERVAL_DAY_COUNT,
      ),
  );
  const weekWithMostDates = maxBy(
    weeks.filter(week => week.at(-1) >= today),
    'length',
  );
  return weekWithMostDates?.length > 1
    ? { type: 'closeDays', dates: weekWithMostDates }
    : null;
}
