import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { listAdministrations } from '../doses/doseLogs';
import {
  countDoseResults,
  getDoseResult,
  getOverallResult,
  listPastResults,
} from '../doses/doseResults';
import { isScheduleInForce } from '../doses/doses';
import { listUnresolvedVersions } from '../doses/doseVersions';
import { listSuspensionWarnings } from '../doses/doseWarnings';
import { formatDose } from '../format/doseFormats';
import { listAdmissions } from '../team/hospitalStays';
import { addDays } from '../time/dates';
import { toInstant, toLocalDate } from '../time/timeZones';
import { clipSchedules, listLastSchedules } from './schedules';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @typedef {object} Departure A difference between the plan and what happened.
 * @property {string} key
 * @property {string} type `amountChange`, `hold`, `hospitalStay`, `repeated`, one of
 *   `DEPARTURE_RESULTS`, or `held` or `stopped` for a dose that was given despite that.
 * @property {string} date In the patient's time zone. A hold or a stay may begin before the period.
 * @property {string} at The instant by which departures are sorted.
 * @property {object} [dose] For the types that concern one dose.
 * @property {object} [record] The hold or the hospital stay.
 * @property {string[]} [amounts] For `amountChange`, formatted, with `previousAmounts`.
 * @property {string[]} [previousAmounts]
 * @property {boolean} [isLatest] Whether no other amount change follows, in any period.
 */

/**
 * @typedef {object} MedicationHistory
 * @property {string} medicationId
 * @property {string} name
 * @property {Schemas['Medication']} [medication] Absent once the medication is deleted.
 * @property {boolean} isAsNeeded Whether it has doses in the period, and none with a planned time.
 * @property {Record<string, {status: string, doses: object[]}>} days By date. `status` is a dose result.
 * @property {Record<string, number>} totals The number of doses with each result.
 * @property {number} repeatedCount The number of doses with several administrations.
 * @property {Departure[]} departures Newest first.
 */

const DEPARTURE_RESULTS = ['unlogged', 'skipped', 'vomited', 'partial'];

const isRepeated = dose => listAdministrations(dose.doseLogs).length > 1;

function listDoseDepartures(doses, medication, holds) {
  return doses.flatMap(dose => {
    const result = getDoseResult(dose);
    const types = [
      DEPARTURE_RESULTS.includes(result) && result,
      isRepeated(dose) && 'repeated',
      ...listAdministrations(dose.doseLogs)
        .flatMap(log => listSuspensionWarnings(log, medication, holds))
        .map(({ type }) => type),
    ];
    return uniq(types.filter(Boolean)).map(type => ({
      key: `${type}/${dose.key}`,
      type,
      date: dose.scheduledDate,
      at: dose.scheduledAt,
      dose,
    }));
  });
}

function listAmounts(schedules) {
  return uniq(
    sortBy(schedules, 'doseAmount').map(({ doseAmount, doseUnit }) =>
      formatDose(doseAmount, doseUnit),
    ),
  );
}

function listAmountChanges(medication, { fromDate, toDate, timeZone }) {
  const { schedules } = medication;
  // From the first of two unresolved versions on, the stored amount is only one of them.
  const [versionDate] = listUnresolvedVersions(medication)
    .map(({ at }) => toLocalDate(at, timeZone))
    .sort();
  return uniq(schedules.map(({ startDate }) => startDate))
    .filter(date => date >= fromDate)
    .sort()
    .map(date => ({
      key: `amountChange/${date}`,
      type: 'amountChange',
      date,
      at: toInstant(date, '00:00', timeZone),
      amounts: listAmounts(
        schedules.filter(schedule => isScheduleInForce(schedule, date)),
      ),
      previousAmounts: listAmounts(
        listLastSchedules(clipSchedules(schedules, null, addDays(date, -1))),
      ),
    }))
    .filter(
      ({ amounts, previousAmounts }) =>
        previousAmounts.length > 0 && !isEqual(amounts, previousAmounts),
    )
    .map((change, index, changes) => ({
      ...change,
      isLatest: !versionDate && index === changes.length - 1,
    }))
    .filter(
      ({ date }) => date <= toDate && (!versionDate || date < versionDate),
    );
}

function listInterruptions(type, records, { fromDate, toDate, timeZone }) {
  const periodStart = toInstant(fromDate, '00:00', timeZone);
  return records
    .filter(({ endsAt }) => !endsAt || endsAt > periodStart)
    .map(record => ({
      key: `${type}/${record.id}`,
      type,
      date: toLocalDate(record.startsAt, timeZone),
      at: record.startsAt,
      record,
    }))
    .filter(({ date }) => date <= toDate);
}

function hasDoseInStay(doses, { startsAt, endsAt }) {
  return doses.some(
    ({ status, scheduledAt }) =>
      status === 'inHospital' &&
      startsAt <= scheduledAt &&
      (!endsAt || scheduledAt < endsAt),
  );
}

/**
 * Returns what happened to one medication from `fromDate` to `toDate`. `doses` are its doses of
 * those days, from `generateDoses`; `medication` is undefined if it was deleted.
 * @param {object} options
 * @param {Schemas['Medication']} options.medication
 * @param {Schemas['MedicationHold'][]} options.medicationHolds
 * @param {Schemas['HospitalStay'][]} options.hospitalStays
 * @returns {MedicationHistory}
 */
export function buildMedicationHistory({
  medication,
  doses,
  medicationHolds,
  hospitalStays = [],
  ...period
}) {
  const medicationId = medication?.id ?? doses[0].medicationId;
  const holds = medicationHolds.filter(
    hold => hold.medicationId === medicationId,
  );
  const stays = listAdmissions(hospitalStays).filter(stay =>
    hasDoseInStay(doses, stay),
  );
  const departures = [
    ...listDoseDepartures(doses, medication, holds),
    ...(medication ? listAmountChanges(medication, period) : []),
    ...listInterruptions('hold', holds, period),
    ...listInterruptions('hospitalStay', stays, period),
  ];
  return {
    medicationId,
    name: medication?.name ?? doses.at(-1).medicationName,
    medication,
    isAsNeeded: doses.length > 0 && doses.every(dose => !dose.scheduledTime),
    days: mapValues(groupBy(doses, 'scheduledDate'), dayDoses => ({
      status: getOverallResult(dayDoses),
      doses: dayDoses,
    })),
    totals: countDoseResults(doses),
    repeatedCount: doses.filter(isRepeated).length,
    departures: orderBy(departures, ['at', 'key'], ['desc', 'asc']),
  };
}

/**
 * Returns a `MedicationHistory`, in order of name, for each medication that has a past dose among
 * `doses`, deleted ones included. The other options are those of `buildMedicationHistory`.
 * @param {object} options
 * @param {Schemas['Medication'][]} options.medications
 */
export function listMedicationHistories({ medications, doses, ...options }) {
  const histories = Object.entries(groupBy(doses, 'medicationId'))
    .map(([medicationId, medicationDoses]) =>
      buildMedicationHistory({
        ...options,
        medication: medications.find(({ id }) => id === medicationId),
        doses: medicationDoses,
      }),
    )
    .filter(({ totals }) => listPastResults(totals).length > 0);
  return sortBy(histories, ({ name }) => name.toLowerCase());
}
