import sortBy from 'lodash/sortBy';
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

/**
 * Lists the Given logs that each represent an administration, in time order. A log that was
 * answered with "given once" is excluded while the log that it duplicates exists.
 * @param {Schemas['DoseLog'][]} doseLogs
 */
export function listAdministrations(doseLogs) {
  const givenLogs = sortDoseLogs(
    doseLogs.filter(log => log.status === 'given'),
  );
  const remainingIds = new Set(givenLogs.map(log => log.id));
  // Latest first, so that two logs that duplicate each other leave the earlier one.
  for (const log of [...givenLogs].reverse()) {
    if (!log.isDuplicateConfirmed && remainingIds.has(log.duplicateOfLogId)) {
      remainingIds.delete(log.id);
    }
  }
  return givenLogs.filter(log => remainingIds.has(log.id));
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

/**
 * Returns `{doseLog, earlierLog}` for the latest administration of one dose that is not
 * confirmed as a repeat, or null. Two logs of the same ordered repeat also require an answer.
 * @param {Schemas['DoseLog'][]} doseLogs
 */
export function findUnansweredDuplicate(doseLogs) {
  const administrations = listAdministrations(doseLogs);
  for (let index = administrations.length - 1; index > 0; index -= 1) {
    const doseLog = administrations[index];
    const earlierLog = administrations[index - 1];
    const isSameRepeat =
      isOrderedRepeat(doseLog) &&
      isOrderedRepeat(earlierLog) &&
      doseLog.duplicateOfLogId === earlierLog.duplicateOfLogId;
    if (!doseLog.isDuplicateConfirmed || isSameRepeat) {
      return { doseLog, earlierLog };
    }
  }
  return null;
}
