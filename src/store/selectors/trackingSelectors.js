import { weakMapMemoize } from '@reduxjs/toolkit';
import isNil from 'lodash/isNil';
import mapValues from 'lodash/mapValues';
import { COUNT_FIELDS, getCount } from '../../domain/tracking/bloodCounts';
import {
  isFeverAlertCanceled,
  isFeverEntry,
} from '../../domain/tracking/fever';
import { selectRecord, selectRecordsByMonth } from '.';

// Each scan is memoized per month, so a change or a newly loaded month rescans only that month.

const RECENT_VALUE_COUNT = 8;

const filterByField = weakMapMemoize((records, field) =>
  records.filter(record => !isNil(record[field])),
);

/** Lists the newest `count` records of `months` that have a value in `field`, ascending. */
const listLatestWithField = weakMapMemoize((months, field, count) => {
  let records = [];
  for (
    let index = months.length - 1;
    index >= 0 && records.length < count;
    index -= 1
  ) {
    records = filterByField(months[index], field).concat(records);
  }
  return records.slice(-count);
});

const getLatestCounts = weakMapMemoize(months =>
  mapValues(COUNT_FIELDS, (_, name) => {
    const records = listLatestWithField(months, name, RECENT_VALUE_COUNT);
    const record = records.at(-1);
    return record
      ? {
          ...getCount(record, name),
          drawnAt: record.drawnAt,
          record,
          recentValues: records.map(({ [name]: value }) => value),
        }
      : null;
  }),
);

const filterFevers = weakMapMemoize((sideEffects, feverThresholdC) =>
  sideEffects.filter(sideEffect => isFeverEntry(sideEffect, feverThresholdC)),
);

const listFevers = weakMapMemoize((months, feverThresholdC) =>
  months.flatMap(sideEffects => filterFevers(sideEffects, feverThresholdC)),
);

/**
 * Selects the latest value of each count by name: null, or a `Count` with its `drawnAt`, `record`
 * and `recentValues` (ascending, ending with it). A later set that lacks a count does not hide it.
 */
export function selectLatestCounts(state, patientId) {
  return getLatestCounts(selectRecordsByMonth(state, patientId, 'bloodCount'));
}

/** Selects the newest `count` side effects that have a temperature, ascending. */
export function selectLatestTemperatures(state, patientId, count) {
  const months = selectRecordsByMonth(state, patientId, 'sideEffect');
  return listLatestWithField(months, 'temperatureC', count);
}

/** Selects all loaded fevers. No date range applies, since a late delivery activates an old one. */
export function selectFevers(state, patientId) {
  const patient = selectRecord(state, patientId, 'patient', patientId);
  const months = selectRecordsByMonth(state, patientId, 'sideEffect');
  return listFevers(months, patient?.feverThresholdC);
}

/** Selects whether the queued `mutation` creates a fever that was since deleted or corrected on this phone. */
export function selectIsAlertCanceled(state, mutation) {
  const { operation, patientId, entityType, entityId, fields } = mutation;
  return (
    operation === 'create' &&
    entityType === 'sideEffect' &&
    isFeverAlertCanceled(
      fields,
      selectRecord(state, patientId, entityType, entityId),
      selectRecord(state, patientId, 'patient', patientId)?.feverThresholdC,
    )
  );
}
