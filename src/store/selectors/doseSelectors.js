import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import uniqBy from 'lodash/uniqBy';
import { listCloseLogPairs } from '../../domain/doses/closeDoseLogs';
import {
  findUnansweredDuplicate,
  listAdministrations,
} from '../../domain/doses/doseLogs';
import { generateDoses, getDoseKey } from '../../domain/doses/doses';
import { addDays } from '../../domain/time/dates';
import {
  selectRecord,
  selectRecords,
  selectRecordsByMonth,
  selectRecordsInRange,
  selectSettings,
} from '.';

const CLOSE_LOG_DAY_COUNT = 7;

const selectTimeZone = (state, patientId) =>
  selectRecord(state, patientId, 'patient', patientId)?.timeZone;

/** Returns a `selectDoses` that memoizes its own last result, for one component. */
export function createDosesSelector() {
  return createSelector(
    [
      (state, patientId) => selectRecords(state, patientId, 'medication'),
      (state, patientId) => selectRecords(state, patientId, 'medicationHold'),
      (state, patientId) => selectRecords(state, patientId, 'hospitalStay'),
      (state, patientId, fromDate, toDate) =>
        selectRecordsInRange(state, patientId, 'doseLog', fromDate, toDate),
      selectTimeZone,
      (state, patientId, fromDate) => fromDate,
      (state, patientId, fromDate, toDate) => toDate,
      (state, patientId, fromDate, toDate, now) => now,
    ],
    (
      medications,
      medicationHolds,
      hospitalStays,
      doseLogs,
      timeZone,
      fromDate,
      toDate,
      now,
    ) =>
      timeZone
        ? generateDoses({
            medications,
            medicationHolds,
            hospitalStays,
            doseLogs,
            timeZone,
            fromDate,
            toDate,
            now,
          })
        : [],
    // `now` changes each minute, and the default cache never drops a primitive key.
    {
      memoize: lruMemoize,
      argsMemoize: lruMemoize,
    },
  );
}

/**
 * `selectDoses(state, patientId, fromDate, toDate, now)` selects the doses of those days. It
 * memoizes one result, so components use `useDoses`.
 */
export const selectDoses = createDosesSelector();

const listUndismissedPairs = weakMapMemoize(
  (doseLogs, medications, dismissedKeys, timeZone, fromDate, toDate) => {
    // Only logged doses form pairs, so holds and the current time are irrelevant.
    const doses = generateDoses({
      medications,
      medicationHolds: [],
      doseLogs,
      timeZone,
      fromDate,
      toDate,
      now: fromDate,
    });
    return listCloseLogPairs({ doses, medications }).filter(
      ({ key }) => !dismissedKeys.includes(key),
    );
  },
);

/** Selects the results of `listCloseLogPairs` in the past week that this phone has not dismissed. */
export function selectCloseLogPairs(state, patientId, now) {
  const utcDate = now.slice(0, 10);
  const fromDate = addDays(utcDate, -CLOSE_LOG_DAY_COUNT);
  const toDate = addDays(utcDate, 1);
  return listUndismissedPairs(
    selectRecordsInRange(state, patientId, 'doseLog', fromDate, toDate),
    selectRecords(state, patientId, 'medication'),
    selectSettings(state).dismissedLogPairKeys,
    selectTimeZone(state, patientId),
    fromDate,
    toDate,
  );
}

// The selectors below cover the whole history. They work month by month and memoize each month,
// so a new log costs one or two months however long the history is.

const selectLogsByMonth = (state, patientId) =>
  selectRecordsByMonth(state, patientId, 'doseLog');

// Two logs of one dose lie in adjacent months if the time zone changed between them.
const listMonthDuplicates = weakMapMemoize((doseLogs, nextMonthLogs = []) =>
  Object.values(groupBy([...doseLogs, ...nextMonthLogs], getDoseKey))
    .filter(logs => logs.length > 1)
    .flatMap(logs => findUnansweredDuplicate(logs)?.doseLog ?? []),
);

const toStableList = weakMapMemoize((...doseLogs) => doseLogs);

const listDuplicates = weakMapMemoize(logsByMonth => {
  const duplicates = logsByMonth.flatMap((logs, index) =>
    listMonthDuplicates(logs, logsByMonth[index + 1]),
  );
  return toStableList(...uniqBy(duplicates, getDoseKey).reverse());
});

/** Selects the log that awaits an answer for each dose that was logged twice, newest first. */
export function selectUnansweredDuplicates(state, patientId) {
  return listDuplicates(selectLogsByMonth(state, patientId));
}

const filterByMedication = weakMapMemoize((doseLogs, medicationId) =>
  doseLogs.filter(log => log.medicationId === medicationId),
);

const listMedicationAdministrations = weakMapMemoize(
  (logsByMonth, medicationId) =>
    listAdministrations(
      logsByMonth.flatMap(logs => filterByMedication(logs, medicationId)),
    ),
);

/** Selects the logs of every administration of a medication, in time order. */
export function selectAdministrations(state, patientId, medicationId) {
  return listMedicationAdministrations(
    selectLogsByMonth(state, patientId),
    medicationId,
  );
}

const getLastGivenAt = weakMapMemoize(doseLogs =>
  max(doseLogs.map(log => log.givenAt)),
);

/** Selects the logs that were given after `instant`, whichever day their dose belongs to. */
export function selectLogsGivenAfter(state, patientId, instant) {
  return selectLogsByMonth(state, patientId)
    .filter(logs => getLastGivenAt(logs) > instant)
    .flatMap(logs => logs.filter(log => log.givenAt > instant));
}
