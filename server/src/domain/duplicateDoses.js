function compareByGivenAt(log, otherLog) {
  return (
    new Date(log.givenAt) - new Date(otherLog.givenAt) ||
    (log.id < otherLog.id ? -1 : 1)
  );
}

/**
 * Returns how many of one dose's Given logs repeat an earlier log without an answer. A log with
 * `duplicateOfLogId` is answered only while that log exists.
 */
export function countUnansweredDuplicates(givenLogs) {
  const logIds = new Set(givenLogs.map(log => log.id));
  return givenLogs
    .filter(
      log => log.isDuplicateConfirmed || !logIds.has(log.duplicateOfLogId),
    )
    .sort(compareByGivenAt)
    .slice(1)
    .filter(log => !log.isDuplicateConfirmed).length;
}
