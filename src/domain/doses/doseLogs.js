import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { toLocalDate } from '../time/timeZones';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * Returns when the dose was given, or when it was logged if it was skipped.
 * @param {Schemas['DoseLog']} doseLog
 */
export function getLogTime(doseLog) {
  return doseLog.givenAt ?? doseLog.loggedAt;
}

/**
 * Returns the date of the log's dose: for an as-needed log, the day on which it was given.
 * @param {Schemas['DoseLog']} doseLog
 */
export function getDoseDate(doseLog, timeZone) {
  return doseLog.scheduledDate ?? toLocalDate(getLogTime(doseLog), timeZone);
}

/**
 * Sorts logs by `(givenAt, id)`, which is deterministic across phones.
 * @param {Schemas['DoseLog'][]} doseLogs
 */
export function sortDoseLogs(doseLogs) {
  return sortBy(doseLogs, [getLogTime, 'id']);
}

/** Returns the most serious outcome of `doseLogs`: vomited, partial or null. */
function getWorstOutcome(doseLogs) {
  const outcomes = doseLogs.map(log => log.administrationOutcome);
  return ['vomited', 'partial'].find(item => outcomes.includes(item)) ?? null;
}

/** Returns vomited or partial if any log of `dose` has that outcome, else null. */
export function getDoseOutcome(dose) {
  return getWorstOutcome(dose.doseLogs);
}

/** Returns `doseLog` with the outcome and note of `duplicate`, a log of the same administration. */
function mergeDuplicate(doseLog, duplicate) {
  const doseLogs = [doseLog, duplicate];
  return {
    ...doseLog,
    administrationOutcome: getWorstOutcome(doseLogs),
    note: uniq(compact(doseLogs.map(log => log.note))).join('\n') || null,
  };
}

/**
 * Lists the Given logs that each represent an administration, in time order. A log that was
 * answered with "given once" is merged into the log that it duplicates, as long as that one exists.
 * @param {Schemas['DoseLog'][]} doseLogs
 */
export function listAdministrations(doseLogs) {
  const givenLogs = sortDoseLogs(
    doseLogs.filter(log => log.status === 'given'),
  );
  const logsById = new Map(givenLogs.map(log => [log.id, log]));
  // Latest first, so that two logs that duplicate each other leave the earlier one.
  for (const log of [...givenLogs].reverse()) {
    const target = logsById.get(log.duplicateOfLogId);
    if (target && !log.isDuplicateConfirmed) {
      logsById.set(target.id, mergeDuplicate(target, logsById.get(log.id)));
      logsById.delete(log.id);
    }
  }
  return [...logsById.values()];
}

/**
 * Returns the log that determines a dose's status and amount. Given takes precedence over Skipped.
 * @param {Schemas['DoseLog'][]} doseLogs
 */
export function findPrimaryLog(doseLogs) {
  return listAdministrations(doseLogs)[0] ?? sortDoseLogs(doseLogs)[0];
}

/** Returns whether `doseLog` was logged as a repeat that the care team ordered. */
function isOrderedRepeat(doseLog) {
  return Boolean(doseLog.isDuplicateConfirmed && doseLog.duplicateOfLogId);
}

function isUnanswered({ doseLog, earlierLog }) {
  const isSameRepeat =
    isOrderedRepeat(doseLog) &&
    isOrderedRepeat(earlierLog) &&
    doseLog.duplicateOfLogId === earlierLog.duplicateOfLogId;
  return !doseLog.isDuplicateConfirmed || isSameRepeat;
}

/**
 * Lists `{doseLog, earlierLog}` for each administration of one dose that follows another and is not
 * confirmed as a repeat. Two logs of the same ordered repeat also require an answer.
 * @param {Schemas['DoseLog'][]} doseLogs
 */
export function listUnansweredDuplicates(doseLogs) {
  const administrations = listAdministrations(doseLogs);
  return administrations
    .slice(1)
    .map((doseLog, index) => ({ doseLog, earlierLog: administrations[index] }))
    .filter(isUnanswered);
}

/**
 * Returns the latest of `listUnansweredDuplicates`, which is answered first, or null.
 * @param {Schemas['DoseLog'][]} doseLogs
 */
export function findUnansweredDuplicate(doseLogs) {
  return listUnansweredDuplicates(doseLogs).at(-1) ?? null;
}

/** Returns the fields that a log copies from its `dose`, which may itself be a log. */
export function getDoseFields(dose) {
  const { medicationId, medicationName, doseAmount, doseUnit } = dose;
  const { scheduledDate, scheduledTime, scheduledAt } = dose;
  return {
    medicationId,
    medicationName,
    doseAmount,
    doseUnit,
    ...(scheduledTime && { scheduledDate, scheduledTime, scheduledAt }),
  };
}

/** Returns a log with `fields` that can be checked before it is saved. */
export function createUnsavedLog(fields) {
  return { id: 'unsaved', status: 'given', ...fields };
}
