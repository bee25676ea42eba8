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

/** A repeat that the care team ordered is confirmed and refers to the log that it repeats. */
function getRepeatedLogId(log) {
  return log.isDuplicateConfirmed ? log.duplicateOfLogId : null;
}

function isUnanswered(log, earlierLog) {
  const repeatedLogId = getRepeatedLogId(log);
  const isSameRepeat =
    repeatedLogId !== null && repeatedLogId === getRepeatedLogId(earlierLog);
  return !log.isDuplicateConfirmed || isSameRepeat;
}

/** Returns how many of one dose's Given logs follow another without an explanation. */
export function countUnansweredDuplicates(givenLogs) {
  const administrations = listAdministrations(givenLogs);
  return administrations
    .slice(1)
    .filter((log, index) => isUnanswered(log, administrations[index])).length;
}
