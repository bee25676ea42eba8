import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { generateDoses } from '../domain/doses';
import { selectRecord, selectRecords, selectRecordsInRange } from './selectors';

// `now` changes each minute, so the default cache, which never drops a primitive key, would grow.
const BOUNDED_CACHE = {
  memoize: lruMemoize,
  memoizeOptions: { maxSize: 32 },
  argsMemoize: lruMemoize,
};

const selectTimeZone = (state, patientId) =>
  selectRecord(state, patientId, 'patient', patientId)?.timeZone;

/** `selectDoses(state, patientId, fromDate, toDate, now)` returns the doses of those days. */
export const selectDoses = createSelector(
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
  (medications, medicationHolds, doseLogs, timeZone, fromDate, toDate, now) =>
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
  BOUNDED_CACHE,
);
