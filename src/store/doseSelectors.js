import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import { addDays } from '../domain/dates';
import {
  findUnansweredDuplicate,
  listAdministrations,
  sortDoseLogs,
} from '../domain/doseLogs';
import { generateDoses, getDoseKey } from '../domain/doses';
import {
  selectRecord,
  selectRecordMonths,
  selectRecords,
  selectRecordsInRange,
} from './selectors';

const SHARED_CACHE_SIZE = 32;

const selectTimeZone = (state, patientId) =>
  selectRecord(state, patientId, 'patient', patientId)?.timeZone;

/** Returns a `selectDoses` with a cache of its own, for the last `cacheSize` argument lists. */
export function createDosesSelector(cacheSize = 1) {
  return createSelector(
    [
      (state, patientId) => selectRecords(state, patientId, 'medication'),
      (state, patientId) => selectRecords(state, patientId, 'medicationHold'),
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
      memoizeOptions: { maxSize: cacheSize },
      argsMemoize: lruMemoize,
    },
  );
}

/** `selectDoses(state, patientId, fromDate, toDate, now)` selects the doses of those days. */
export const selectDoses = createDosesSelector(SHARED_CACHE_SIZE);

// The selectors below cover the whole history. They work month by month and memoize each month,
// so a new log costs one or two months however long the history is.

const getMonthRange = weakMapMemoize(month => {
  const firstDate = `${month}-01`;
  return [firstDate, addDays(firstDate, 30)];
});

function selectLogsByMonth(state, patientId) {
  return selectRecordMonths(state, patientId, 'doseLog').map(month =>
    selectRecordsInRange(state, patientId, 'doseLog', ...getMonthRange(month)),
  );
}

const listDuplicateLogs = weakMapMemoize(doseLogs =>
  Object.values(groupBy(doseLogs, getDoseKey))
    .filter(logs => logs.length > 1)
    .flatMap(logs => findUnansweredDuplicate(logs)?.doseLog ?? []),
);

const mergeDuplicateLogs = weakMapMemoize((...lists) =>
  uniqBy(lists.flat(), getDoseKey).reverse(),
);

/** Selects the log that awaits an answer for each dose that was logged twice, newest first. */
export function selectUnansweredDuplicates(state, patientId) {
  return mergeDuplicateLogs(
    ...selectLogsByMonth(state, patientId).map(logs => listDuplicateLogs(logs)),
  );
}

const listMedicationAdministrations = weakMapMemoize((doseLogs, medicationId) =>
  listAdministrations(
    doseLogs.filter(log => log.medicationId === medicationId),
  ),
);

const mergeAdministrations = weakMapMemoize((...lists) =>
  sortDoseLogs(uniqBy(lists.flat(), 'id')),
);

/** Selects the logs of every administration of a medication, in time order. */
export function selectAdministrations(state, patientId, medicationId) {
  return mergeAdministrations(
    ...selectLogsByMonth(state, patientId).map(logs =>
      listMedicationAdministrations(logs, medicationId),
    ),
  );
}
