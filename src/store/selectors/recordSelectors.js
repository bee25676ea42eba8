import { weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import { applyMutation } from '../../domain/records/mutations';
import {
  findRecord,
  getMonth,
  getRecordTimestamp,
  replaceRecords,
} from '../../domain/records/recordShards';
import { addDays } from '../../domain/time/dates';

// Results are memoized on the identity of the shards and mutations that they read, which are
// passed as separate arguments. So a result stays the same object until one of those changes.

const NO_SHARDS = Object.freeze({});
const NO_RECORDS = Object.freeze([]);

const groupMutations = weakMapMemoize(queue =>
  groupBy(queue, mutation => `${mutation.patientId}/${mutation.entityType}`),
);

const applyMutations = weakMapMemoize((shards, ...mutations) => {
  const { entityType } = mutations[0];
  const replacements = Object.entries(groupBy(mutations, 'entityId')).map(
    ([id, recordMutations]) => {
      const previous = findRecord(shards, id);
      return {
        previous,
        next: recordMutations.reduce(applyMutation, previous),
      };
    },
  );
  return { ...shards, ...replaceRecords(entityType, shards, replacements) };
});

function selectVisibleShards(state, patientId, entityType) {
  const shards = state.records[patientId]?.[entityType] ?? NO_SHARDS;
  const mutations = groupMutations(state.queue)[`${patientId}/${entityType}`];
  return mutations ? applyMutations(shards, ...mutations) : shards;
}

const listShardNames = weakMapMemoize(shards => Object.keys(shards).sort());

const listLiveRecords = weakMapMemoize(shard =>
  Object.values(shard).filter(record => !record.deletedAt),
);

const listSortedRecords = weakMapMemoize((shard, entityType) =>
  listLiveRecords(shard)
    .map(record => ({
      record,
      sortKey: `${getRecordTimestamp(entityType, record)} ${record.createdAt} ${record.id}`,
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ record }) => record),
);

const concatenateLists = weakMapMemoize((...lists) =>
  NO_RECORDS.concat(...lists),
);

const filterByDate = weakMapMemoize((records, entityType, fromDate, toDate) =>
  records.filter(record => {
    const date = getRecordTimestamp(entityType, record).slice(0, 10);
    return date >= fromDate && (!toDate || date <= toDate);
  }),
);

const takeLatest = weakMapMemoize((records, count) =>
  records.slice(Math.max(0, records.length - count)).reverse(),
);

// Not `concatenateLists`, whose cache would keep one copy for each month that the history loads.
const listAllRecords = weakMapMemoize(shards =>
  NO_RECORDS.concat(
    ...Object.values(shards).map(shard => listLiveRecords(shard)),
  ),
);

const findLiveRecord = weakMapMemoize((shards, id) => {
  const record = findRecord(shards, id);
  return record?.deletedAt ? undefined : record;
});

const listRecordsInRange = weakMapMemoize(
  (shards, entityType, fromDate, toDate) => {
    // Shards follow UTC, and the caller's dates follow the patient's time zone.
    const firstDate = addDays(fromDate, -1);
    const lastDate = toDate ? addDays(toDate, 1) : null;
    const lists = listShardNames(shards)
      .filter(
        month =>
          month >= getMonth(firstDate) &&
          (!lastDate || month <= getMonth(lastDate)),
      )
      .map(month => listSortedRecords(shards[month], entityType));
    return lists.length === 0
      ? NO_RECORDS
      : filterByDate(
          concatenateLists(...lists),
          entityType,
          firstDate,
          lastDate,
        );
  },
);

const listRecordsByMonth = weakMapMemoize((shards, entityType) =>
  listShardNames(shards).map(month =>
    listSortedRecords(shards[month], entityType),
  ),
);

const listLatestRecords = weakMapMemoize((shards, entityType, count) => {
  const months = [...listShardNames(shards)];
  const lists = [];
  let recordCount = 0;
  while (months.length > 0 && recordCount < count) {
    lists.unshift(listSortedRecords(shards[months.pop()], entityType));
    recordCount += lists[0].length;
  }
  return takeLatest(concatenateLists(...lists), count);
});

/** Selects all loaded records of a type, unordered, with unsent mutations applied. */
export function selectRecords(state, patientId, entityType) {
  return listAllRecords(selectVisibleShards(state, patientId, entityType));
}

/** Selects one record, or undefined if it is unknown or deleted. */
export function selectRecord(state, patientId, entityType, id) {
  return findLiveRecord(selectVisibleShards(state, patientId, entityType), id);
}

/**
 * Selects the records of a dated type from `fromDate` to `toDate` (null for no end), ascending,
 * with a margin of one day at each end.
 */
export function selectRecordsInRange(
  state,
  patientId,
  entityType,
  fromDate,
  toDate = null,
) {
  const shards = selectVisibleShards(state, patientId, entityType);
  return listRecordsInRange(shards, entityType, fromDate, toDate);
}

/** Selects the `count` newest records of a dated type, newest first. */
export function selectLatestRecords(state, patientId, entityType, count) {
  const shards = selectVisibleShards(state, patientId, entityType);
  return listLatestRecords(shards, entityType, count);
}

/**
 * Selects the loaded records of a dated type as one ascending list per UTC month. A list keeps its
 * identity until its month changes, so a scan of all history can be memoized month by month.
 */
export function selectRecordsByMonth(state, patientId, entityType) {
  const shards = selectVisibleShards(state, patientId, entityType);
  return listRecordsByMonth(shards, entityType);
}
