import { weakMapMemoize } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import takeRightWhile from 'lodash/takeRightWhile';
import uniqBy from 'lodash/uniqBy';
import { isSameDrug } from '../medications/medicationNames';
import {
  MINUTES_PER_DAY,
  addMinutes,
  countMinutesBetween,
} from '../time/dates';
import {
  areIntendedTogether,
  createAdministration,
  getMinimumGapMinutes,
} from './administrations';
import { listAdministrations } from './doseLogs';
import { findHoldAt } from './doses';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

// One rule set compares Given logs with the plan. Before a log is saved or its time is changed, the
// warnings that involve it require confirmation, and the log stores their keys. Any warning that
// no log confirms, because a phone was offline, is an alert on every phone.

/**
 * @typedef {object} DoseWarning
 * @property {'held'|'heldDose'|'stopped'|'sameDose'|'dailyMaximum'|'interval'|'plannedCount'} type
 * @property {Schemas['DoseLog'][]} doseLogs The logs involved, in time order.
 * @property {string} [causeId] The hold's id, the instant of the stop or the planned date.
 * @property {Schemas['MedicationHold']} [hold] For `held` and `heldDose`.
 * @property {?number} [limit] The label's minutes or count, or the planned count.
 */

// By descending severity, followed by the types of `findTimeWarning`.
const WARNING_TYPES = [
  'held',
  'heldDose',
  'stopped',
  'sameDose',
  'dailyMaximum',
  'interval',
  'plannedCount',
  'early',
  'late',
  'backdated',
];

const MINIMUM_LOOKBACK_DAY_COUNT = 7;

// Records are immutable, so a new log derives the plan of no earlier log again.
const createCachedAdministration = weakMapMemoize(createAdministration);

const listLogs = administrations => administrations.map(item => item.doseLog);

function isStoppedAt(medication, instant) {
  return Boolean(medication?.stoppedAt) && medication.stoppedAt <= instant;
}

/**
 * Returns how many minutes apart two logs of `medications` can be and still share a warning.
 * @param {Schemas['Medication'][]} medications
 */
export function getLookbackMinutes(medications) {
  const halfCycles = medications.flatMap(({ schedules }) =>
    schedules.map(({ recurrence }) => (recurrence?.cycleDayCount ?? 0) / 2),
  );
  return Math.max(MINIMUM_LOOKBACK_DAY_COUNT, ...halfCycles) * MINUTES_PER_DAY;
}

function findHoldWarning(doseLog, medicationHolds) {
  const { medicationId, givenAt, scheduledAt } = doseLog;
  const currentHold = findHoldAt(medicationHolds, medicationId, givenAt);
  const knownHolds = medicationHolds.filter(hold => hold.createdAt <= givenAt);
  const hold =
    currentHold ??
    (scheduledAt && findHoldAt(knownHolds, medicationId, scheduledAt));
  const type = currentHold ? 'held' : 'heldDose';
  return hold && { type, doseLogs: [doseLog], causeId: hold.id, hold };
}

/**
 * Lists the warnings of a Given log that concern a hold or the stop. `held` means that a hold covers
 * `givenAt`, and `heldDose` that one already covered only the dose's planned time.
 * @param {Schemas['DoseLog']} doseLog
 * @param {Schemas['Medication']} medication
 * @param {Schemas['MedicationHold'][]} medicationHolds
 * @returns {DoseWarning[]}
 */
export function listSuspensionWarnings(doseLog, medication, medicationHolds) {
  return [
    findHoldWarning(doseLog, medicationHolds),
    isStoppedAt(medication, doseLog.givenAt) && {
      type: 'stopped',
      doseLogs: [doseLog],
      causeId: medication.stoppedAt,
    },
  ].filter(Boolean);
}

function findPairWarning(earlier, later) {
  const doseLogs = listLogs([earlier, later]);
  if (earlier.doseKey === later.doseKey) {
    return { type: 'sameDose', doseLogs };
  }
  const gap = countMinutesBetween(doseLogs[0].givenAt, doseLogs[1].givenAt);
  const limit = later.isAsNeeded && later.medication?.minimumIntervalMinutes;
  return (
    gap < getMinimumGapMinutes(earlier, later) && {
      type: 'interval',
      doseLogs,
      limit: limit || null,
    }
  );
}

function findDailyMaximumWarning(administration, earlierItems) {
  const limit = administration.medication.maximumDailyDoseCount;
  const from = addMinutes(administration.doseLog.givenAt, -MINUTES_PER_DAY);
  const doseLogs = listLogs([...earlierItems, administration]).filter(
    ({ givenAt }) => givenAt > from,
  );
  return (
    limit &&
    doseLogs.length > limit && { type: 'dailyMaximum', doseLogs, limit }
  );
}

/** Returns whether `other` counts against the plan of `administration`'s medication and day. */
function isSamePlan(other, administration) {
  const { medication, doseLog } = other;
  // A stopped or deleted record of the drug has no plan of its own, so its successor's applies.
  const isSuperseded =
    (!medication || isStoppedAt(medication, administration.doseLog.givenAt)) &&
    !areIntendedTogether(other, administration);
  return (
    other.date === administration.date &&
    !other.isAsNeeded &&
    (doseLog.medicationId === administration.medication.id || isSuperseded)
  );
}

function findPlannedCountWarning(administration, earlierItems) {
  const { date, doseKey, plannedCount: limit } = administration;
  const dayItems = earlierItems.filter(item =>
    isSamePlan(item, administration),
  );
  // A further log of one dose has the `sameDose` warning instead.
  const isNewDose = dayItems.every(item => item.doseKey !== doseKey);
  const doseItems = uniqBy([...dayItems, administration], 'doseKey');
  return (
    isNewDose &&
    doseItems.length > limit && {
      type: 'plannedCount',
      doseLogs: listLogs(doseItems),
      causeId: date,
      limit,
    }
  );
}

function listAdministrationWarnings(administration, earlierItems, holds) {
  const { doseLog, medication, isAsNeeded } = administration;
  const findCountWarning = isAsNeeded
    ? findDailyMaximumWarning
    : findPlannedCountWarning;
  return [
    ...listSuspensionWarnings(doseLog, medication, holds),
    ...earlierItems.map(earlier => findPairWarning(earlier, administration)),
    medication && findCountWarning(administration, earlierItems),
  ].filter(Boolean);
}

/**
 * Lists the warnings whose latest log was given at or after `from`, confirmed or not. `doseLogs`
 * must reach `getLookbackMinutes` further back.
 * @param {object} options
 * @param {Schemas['DoseLog'][]} options.doseLogs
 * @param {Schemas['Medication'][]} options.medications
 * @param {Schemas['MedicationHold'][]} options.medicationHolds
 * @returns {DoseWarning[]}
 */
export function listDoseWarnings({
  doseLogs,
  medications,
  medicationHolds,
  timeZone,
  from,
}) {
  const medicationsById = keyBy(medications, 'id');
  const getAdministration = log =>
    createCachedAdministration(
      log,
      medicationsById[log.medicationId],
      timeZone,
    );
  const givenLogs = listAdministrations(doseLogs);
  return givenLogs.flatMap((doseLog, index) => {
    if (doseLog.givenAt < from) {
      return [];
    }
    const administration = getAdministration(doseLog);
    const lookback = getLookbackMinutes(
      administration.medication ? [administration.medication] : [],
    );
    const lookbackStart = addMinutes(doseLog.givenAt, -lookback);
    const earlierItems = takeRightWhile(
      givenLogs.slice(0, index),
      log => log.givenAt > lookbackStart,
    )
      .filter(log => isSameDrug(log, doseLog))
      .map(log => getAdministration(log));
    return listAdministrationWarnings(
      administration,
      earlierItems,
      medicationHolds,
    );
  });
}

/**
 * Lists the warnings that `doseLog` would share once it is saved among `doseLogs`, where it replaces
 * any log with its id. Other options are those of `listDoseWarnings`.
 * @param {object} options
 * @param {Schemas['DoseLog']} options.doseLog
 * @param {Schemas['DoseLog'][]} options.doseLogs
 */
export function listLogWarnings({ doseLog, doseLogs, ...options }) {
  const { id, givenAt } = doseLog;
  const until = addMinutes(givenAt, getLookbackMinutes(options.medications));
  const otherLogs = doseLogs.filter(
    log => log.id !== id && log.givenAt < until && isSameDrug(log, doseLog),
  );
  return listDoseWarnings({
    ...options,
    doseLogs: [...otherLogs, doseLog],
    from: givenAt,
  }).filter(warning => warning.doseLogs.some(log => log.id === id));
}

/**
 * Lists the `confirmedWarningKeys` with which `doseLog` confirms `warning`.
 * @param {Schemas['DoseLog']} doseLog
 */
export function listConfirmationKeys(
  { type, causeId, doseLogs = [] },
  doseLog,
) {
  const otherIds = doseLogs.map(log => log.id).filter(id => id !== doseLog.id);
  return [causeId, ...otherIds].filter(Boolean).map(id => `${type}/${id}`);
}

/**
 * Returns whether the author of `doseLog` confirmed `warning`.
 * @param {Schemas['DoseLog']} doseLog
 */
export function isConfirmedBy(warning, doseLog) {
  return listConfirmationKeys(warning, doseLog).every(key =>
    doseLog.confirmedWarningKeys?.includes(key),
  );
}

/** Sorts `warnings` by descending severity. The latest of a type, with its highest count, is first. */
export function sortBySeverity(warnings) {
  return sortBy([...warnings].reverse(), ({ type }) =>
    WARNING_TYPES.indexOf(type),
  );
}
