import { RECORD_TYPES, getRecordType } from './recordTypes';

// Records are grouped into shards: one per UTC month for dated entity types, and a single one
// for each other type. A shard is an object of records by id, tombstones included.

/** The name of the only shard of an undated entity type. */
export const UNDATED_SHARD_NAME = 'all';

/** Returns the instant or date by which a record of a dated entity type is ordered. */
export function getRecordTimestamp(entityType, record) {
  return (
    record.deletedAt ??
    getRecordType(entityType).getTimestamp(record) ??
    record.createdAt
  );
}

/** Returns the `YYYY-MM` of an instant or a date. */
export function getMonth(timestamp) {
  return timestamp.slice(0, 7);
}

/** Returns the name of the shard that holds `record`. A newer server's unknown type is undated. */
export function getShardName(entityType, record) {
  return RECORD_TYPES[entityType]?.getTimestamp
    ? getMonth(getRecordTimestamp(entityType, record))
    : UNDATED_SHARD_NAME;
}

/** Returns the record or tombstone with `id` from `shards`, an object of shards by name. */
export function findRecord(shards, id) {
  return Object.values(shards).find(shard => shard[id])?.[id];
}

/**
 * Returns copies of only those `shards` that the replacements change.
 * @param {{previous?: object, next?: object}[]} replacements `previous` is removed from its shard,
 *   and `next` is added to its own, which may differ.
 */
export function replaceRecords(entityType, shards, replacements) {
  const changedShards = {};
  function getWritableShard(record) {
    const shardName = getShardName(entityType, record);
    changedShards[shardName] ??= { ...shards[shardName] };
    return changedShards[shardName];
  }
  for (const { previous, next } of replacements) {
    if (previous) {
      delete getWritableShard(previous)[previous.id];
    }
    if (next) {
      getWritableShard(next)[next.id] = next;
    }
  }
  return changedShards;
}
