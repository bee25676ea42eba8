import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import { findUnansweredDuplicate } from '../../domain/doses/doseLogs';
import { generateDoses, getDoseKey } from '../../domain/doses/doses';
import { addDays } from '../../domain/time/dates';
import {
  selectRecord,
  selectRecords,
  selectRecordsByMonth,
  selectRecordsInRange,
} from '.';

const NEARBY_DAY_COUNT = 7;

/** Selects the patient's time zone, or undefined until the patient is loaded. */
export const selectTimeZone = (state, patientId) =>
  selectRecord(state, patientId, 'patient', patientId)?.timeZone;

/**
 * Returns a `selectDoses` for one component, optionally limited to `medicationId`. Its result keeps
 * its identity until a dose changes.
 */
export function createDosesSelector(medicationId) {
  const isIncluded = id => !medicationId || id === medicationId;
  return createSelector(
    [
      (state, patientId) => selectRecords(state, patientId, 'medication'),
      (state, patientId) => selectRecords(state, patientId, 'medicationHold'),
      (state, patientId) => selectRecords(state, patientId, 'hospitalStay'),
      (state, patientId, fromDate, toDate) =>
        selectRecordsInRange(state, patientId, 'doseLog', fromDate, toDate),
      selectTimeZone,
      (state, patientId) =>
        selectRecord(state, patientId, 'patient', patientId)?.timeZoneChange,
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
      timeZoneChange,
      fromDate,
      toDate,
      now,
    ) =>
      timeZone
        ? generateDoses({
            medications: medications.filter(({ id }) => isIncluded(id)),
            medicationHolds,
            hospitalStays,
            doseLogs: doseLogs.filter(log => isIncluded(log.medicationId)),
            timeZone,
            timeZoneChange,
            fromDate,
            toDate,
            now,
          })
        : [],
    // `now` changes each minute, and the default cache never drops a primitive key.
    {
      memoize: lruMemoize,
      memoizeOptions: { resultEqualityCheck: isEqual },
      argsMemoize: lruMemoize,
    },
  );
}

/**
 * `selectDoses(state, patientId, fromDate, toDate, now)` selects the doses of those days. It
 * memoizes one result, so components use `useDoses`.
 */
export const selectDoses = createDosesSelector();

/** Selects a medication's doses within a week of `instant`. It is not memoized. */
export function selectNearbyDoses(state, patientId, medicationId, instant) {
  const date = instant.slice(0, 10);
  const fromDate = addDays(date, -NEARBY_DAY_COUNT);
  const toDate = addDays(date, NEARBY_DAY_COUNT);
  const selectMedicationDoses = createDosesSelector(medicationId);
  return selectMedicationDoses(state, patientId, fromDate, toDate, instant);
}

// The search for duplicates covers the whole history. It works month by month and memoizes each month,
// so a new log costs one or two months however long the history is.

const selectLogsByMonth = (state, patientId) =>
  selectRecordsByMonth(state, patientId, 'doseLog');

// Two logs of one dose lie in adjacent months if the time zone changed between them.
const listMonthDuplicates = weakMapMemoize((doseLogs, nextMonthLogs = []) =>
  Object.values(groupBy([...doseLogs, ...nextMonthLogs], getDoseKey))
    .filter(logs => logs.length > 1)
    .flatMap(logs => findUnansweredDuplicate(logs)?.doseLog ?? []),
);

/** Returns the same array for the same items. */
export const toStableList = weakMapMemoize((...items) => items);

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
