import { generateDoses, isAwaitingLog } from '../doses/doses';
import { toLocalDate } from '../time/timeZones';
import { listNextDates } from './schedules';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** The number of dose days that are searched for doses that are neither held nor logged. */
const SEARCHED_DAY_COUNT = 14;
const NEXT_DATE_COUNT = 3;

// `context` is `{medicationHolds, hospitalStays, doseLogs, timeZone, now}` throughout.

/**
 * Lists the medication's due and late doses of `date`, and those that a discharge would make due.
 * @param {Schemas['Medication']} medication
 */
export function listOpenDoses(medication, date, context) {
  return generateDoses({
    ...context,
    medications: [medication],
    fromDate: date,
    toDate: date,
  }).filter(
    dose =>
      isAwaitingLog(dose) ||
      (dose.status === 'inHospital' && dose.scheduledAt > context.now),
  );
}

/**
 * Lists the next three dates from `fromDate` on that have a due or late dose.
 * @param {Schemas['Medication']} medication
 */
export function listNextOpenDates(medication, fromDate, context) {
  return listNextDates(medication.schedules, fromDate, SEARCHED_DAY_COUNT)
    .filter(date => listOpenDoses(medication, date, context).length > 0)
    .slice(0, NEXT_DATE_COUNT);
}

/**
 * Lists `{dose, newDose}` for today's elapsed, unlogged doses whose amount `schedules` would change.
 * @param {Schemas['Medication']} medication
 * @param {Schemas['Schedule'][]} schedules
 */
export function listChangedElapsedDoses(medication, schedules, context) {
  const today = toLocalDate(context.now, context.timeZone);
  const newDoses = listOpenDoses({ ...medication, schedules }, today, context);
  return listOpenDoses(medication, today, context)
    .filter(dose => dose.scheduledAt <= context.now)
    .map(dose => ({
      dose,
      newDose: newDoses.find(({ key }) => key === dose.key),
    }))
    .filter(
      ({ dose, newDose }) =>
        newDose &&
        (newDose.doseAmount !== dose.doseAmount ||
          newDose.doseUnit !== dose.doseUnit),
    );
}
