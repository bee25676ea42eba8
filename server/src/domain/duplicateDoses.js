function compareByGivenAt(log, otherLog) {
  return (
    new Date(log.givenAt) - new Date(otherLog.givenAt) ||
    (log.id < otherLog.id ? -1 : 1)
  );
}

/** Returns the logs in time order, without those answered "given once" whose target still counts. */
function listAdministrations(givenLogs) {
  const sortedLogs = givenLogs.toSorted(compareByGivenAt);
  const countedIds = new Set(sortedLogs.map(log => log.id));
  // Latest first, so that two logs that refer to each other leave the earlier one.
  for (const log of sortedLogs.toReversed()) {
    if (!log.isDuplicateConfirmed && countedIds.has(log.duplicateOfLogId)) {
      countedIds.delete(log.id);
    }
  }
  return sortedLogs.filter(log => countedIds.has(log.id));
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
 */
export function listUnansweredDuplicates(doseLogs) {
  const administrations = listAdministrations(doseLogs);
  return administrations
    .slice(1)
    .map((doseLog, index) => ({ doseLog, earlierLog: administrations[index] }))
    .filter(isUnanswered);
}
