import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import min from 'lodash/min';
import uniq from 'lodash/uniq';
import { v4 as createUuid } from 'uuid';
import { RECENT_HISTORY_DAY_COUNT } from '../../config/history';
import {
  UNDATED_SHARD_NAME,
  getMonth,
  getShardName,
  replaceRecords,
} from '../../domain/records/recordShards';
import { addDays } from '../../domain/time/dates';
import {
  selectPatientSyncState,
  selectPatientSyncStates,
} from '../../store/selectors';
import { noticeAdded } from '../../store/slices/noticesSlice';
import { cacheDamaged } from '../../store/slices/patientsSlice';
import { shardsChanged } from '../../store/slices/recordsReducer';
import { cacheRecovered } from '../../store/slices/sharedActions';
import { historyProgressed } from '../../store/slices/syncSlice';
import { isValidShard, parseShardKeys } from './storageFormat';
import { CACHE_DAMAGED_NOTICE } from './storageNotices';

// The margin covers the difference between UTC dates and the patient's.
const RECENT_DAY_COUNT = RECENT_HISTORY_DAY_COUNT + 2;
// Selectors visit every loaded month after each step, so a step per month would cost quadratic time.
const MAXIMUM_LOAD_STEP_COUNT = 36;

const listMonths = locations =>
  uniq(locations.map(({ shardName }) => shardName));

/**
 * Moves the server's records between storage and the store.
 *
 * Shards load from the newest month backwards, and a shard is loaded before it is written. A
 * record that was changed while its former month was not loaded has an outdated copy there. That
 * copy is always in an older month than the current one, and is dropped when that month loads.
 */
export function createRecordCache({
  store,
  clock,
  documentStorage,
  persistence,
}) {
  // By cacheId: `{recordsByType: {[entityType]: Map<id, record>}, unloadedShards, monthsPerStep}`.
  const caches = new Map();

  function getCache(patientId) {
    const { cacheId } = selectPatientSyncState(store.getState(), patientId);
    if (!caches.has(cacheId)) {
      caches.set(cacheId, { cacheId, recordsByType: {}, unloadedShards: [] });
    }
    return caches.get(cacheId);
  }

  function getRecordIndex(patientId, entityType) {
    const { recordsByType } = getCache(patientId);
    recordsByType[entityType] ??= new Map();
    return recordsByType[entityType];
  }

  function getFirstRecentMonth() {
    return getMonth(addDays(clock.getNow().slice(0, 10), -RECENT_DAY_COUNT));
  }

  function isInMonthsFrom(firstMonth, shardName) {
    return shardName === UNDATED_SHARD_NAME || shardName >= firstMonth;
  }

  function stageShards(patientId, entityType, shards) {
    const { cacheId } = getCache(patientId);
    for (const [shardName, shard] of Object.entries(shards)) {
      persistence.stageShard({ cacheId, entityType, shardName }, shard);
    }
  }

  /** Returns the shards that change when each record replaces an older revision of itself. */
  function mergeRecords(patientId, entityType, records) {
    const index = getRecordIndex(patientId, entityType);
    const replacements = [];
    for (const record of records) {
      const previous = index.get(record.id);
      if (!previous || record.revision > previous.revision) {
        index.set(record.id, record);
        replacements.push({ previous, next: record });
      }
    }
    const shards = store.getState().records[patientId]?.[entityType] ?? {};
    return replaceRecords(entityType, shards, replacements);
  }

  // One unreadable row fails a whole batch, so a failed batch is read again key by key.
  async function readShards(keys) {
    try {
      return await documentStorage.readDocuments(keys);
    } catch {
      const documents = {};
      for (const key of keys.length > 1 ? keys : []) {
        Object.assign(documents, await readShards([key]));
      }
      return documents;
    }
  }

  // The shard is saved as empty together with cursor 0, so the next pull refills it.
  function discardDamagedShard(patientId, { entityType, shardName }) {
    stageShards(patientId, entityType, { [shardName]: {} });
    const isRecentDataLost = isInMonthsFrom(getFirstRecentMonth(), shardName);
    store.dispatch(cacheDamaged({ patientId, isRecentDataLost }));
    store.dispatch(noticeAdded(CACHE_DAMAGED_NOTICE));
  }

  async function loadMonthsFrom(patientId, firstMonth) {
    const cache = getCache(patientId);
    const isRequested = ({ shardName }) =>
      isInMonthsFrom(firstMonth, shardName);
    const locations = cache.unloadedShards.filter(isRequested);
    if (locations.length === 0) {
      return;
    }
    const documents = await readShards(locations.map(({ key }) => key));
    cache.unloadedShards = cache.unloadedShards.filter(
      location => !isRequested(location),
    );
    const shardsByType = {};
    for (const location of locations) {
      const { key, entityType, shardName } = location;
      if (!isValidShard(documents[key])) {
        discardDamagedShard(patientId, location);
        continue;
      }
      shardsByType[entityType] ??= {};
      shardsByType[entityType][shardName] = indexShard(
        patientId,
        location,
        documents[key],
      );
    }
    store.dispatch(shardsChanged({ patientId, shardsByType }));
    const hasUnloadedHistory = cache.unloadedShards.length > 0;
    store.dispatch(historyProgressed({ patientId, hasUnloadedHistory }));
  }

  /** Indexes a stored shard's records and returns the shard without its outdated copies. */
  function indexShard(patientId, { entityType, shardName }, records) {
    const index = getRecordIndex(patientId, entityType);
    const currentRecords = records.filter(({ id }) => !index.has(id));
    currentRecords.forEach(record => index.set(record.id, record));
    const shard = keyBy(currentRecords, record => record.id);
    if (currentRecords.length < records.length) {
      stageShards(patientId, entityType, { [shardName]: shard });
    }
    return shard;
  }

  /** Loads every patient's undated, recent and future shards. */
  async function loadRecentRecords() {
    const locations = parseShardKeys(await documentStorage.listKeys()).sort(
      (first, second) => (first.shardName < second.shardName ? 1 : -1),
    );
    const locationsByCacheId = groupBy(locations, 'cacheId');
    caches.clear();
    for (const { id, cacheId } of selectPatientSyncStates(store.getState())) {
      const cache = getCache(id);
      cache.unloadedShards = locationsByCacheId[cacheId] ?? [];
      cache.monthsPerStep = Math.ceil(
        listMonths(cache.unloadedShards).length / MAXIMUM_LOAD_STEP_COUNT,
      );
      await loadMonthsFrom(id, getFirstRecentMonth());
    }
    if (Object.keys(locationsByCacheId).some(id => !caches.has(id))) {
      await persistence.removeOrphanedShards();
    }
  }

  function findPatientWithUnloadedShards() {
    return selectPatientSyncStates(store.getState()).find(
      ({ id }) => getCache(id).unloadedShards.length > 0,
    );
  }

  /** Loads the newest `monthsPerStep` months that one of the patients has not loaded. */
  async function loadOlderMonths() {
    const patient = findPatientWithUnloadedShards();
    if (patient) {
      const { unloadedShards, monthsPerStep } = getCache(patient.id);
      const months = listMonths(unloadedShards).slice(0, monthsPerStep);
      await loadMonthsFrom(patient.id, months.at(-1));
    }
  }

  /** Stores each `{entityType, record}` whose revision is higher than the stored one. */
  async function storeChanges(patientId, changes) {
    if (changes.length === 0) {
      return;
    }
    const shardNames = changes.map(({ entityType, record }) =>
      getShardName(entityType, record),
    );
    await loadMonthsFrom(patientId, min(shardNames));
    const shardsByType = {};
    const changesByType = groupBy(changes, change => change.entityType);
    for (const [entityType, typeChanges] of Object.entries(changesByType)) {
      const records = typeChanges.map(({ record }) => record);
      const shards = mergeRecords(patientId, entityType, records);
      if (Object.keys(shards).length > 0) {
        shardsByType[entityType] = shards;
        stageShards(patientId, entityType, shards);
      }
    }
    if (Object.keys(shardsByType).length > 0) {
      store.dispatch(shardsChanged({ patientId, shardsByType }));
    }
  }

  /** Replaces a patient's records with those of a whole feed, in one action with `payload`. */
  function replaceCache(patientId, changes, payload) {
    const cacheId = createUuid();
    const recordsByType = mapValues(
      groupBy(changes, 'entityType'),
      typeChanges =>
        new Map(typeChanges.map(({ record }) => [record.id, record])),
    );
    const shardsByType = mapValues(recordsByType, (index, entityType) =>
      replaceRecords(
        entityType,
        {},
        [...index.values()].map(next => ({ next })),
      ),
    );
    caches.set(cacheId, { cacheId, recordsByType, unloadedShards: [] });
    store.dispatch(
      cacheRecovered({ ...payload, patientId, cacheId, shardsByType }),
    );
    for (const [entityType, shards] of Object.entries(shardsByType)) {
      stageShards(patientId, entityType, shards);
    }
  }

  function releaseDiscardedCaches() {
    const syncStates = selectPatientSyncStates(store.getState());
    for (const cacheId of [...caches.keys()]) {
      if (!syncStates.some(syncState => syncState.cacheId === cacheId)) {
        caches.delete(cacheId);
      }
    }
  }
  store.subscribe(releaseDiscardedCaches);

  // The asynchronous functions must run under the persistence lock.
  return {
    loadRecentRecords,
    loadOlderMonths,
    loadAllMonths: patientId => loadMonthsFrom(patientId, ''),
    storeChanges,
    replaceCache,
    hasUnloadedShards: () => Boolean(findPatientWithUnloadedShards()),
    /** Tells whether a loaded record or tombstone has `id`. */
    hasRecord: (patientId, entityType, id) =>
      getRecordIndex(patientId, entityType).has(id),
  };
}
