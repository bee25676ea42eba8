import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import { rootReducer } from '../../store/createStore';
import { selectPatientSyncStates } from '../../store/selectors';
import { noticeAdded } from '../../store/slices/noticesSlice';
import { stateRestored } from '../../store/slices/sharedActions';
import { CORRUPT_DOCUMENT } from './createDocumentStorage';
import { StorageError } from './StorageError';
import {
  FORMAT_VERSION_KEY,
  LAST_SYNCED_AT_KEY,
  STATE_DOCUMENTS,
  formatShardKey,
  parseShardKeys,
} from './storageFormat';
import { FORMAT_VERSION, migrateDocuments } from './storageMigrations';
import { QUEUE_LOST_NOTICE, SAVE_FAILED_NOTICE } from './storageNotices';

function listCacheIds(state) {
  return selectPatientSyncStates(state).map(({ cacheId }) => cacheId);
}

/**
 * Keeps storage equal to the store. Each write is one atomic batch of everything that differs
 * from the last one, so storage always holds a state that the store had.
 */
export function createPersistence({ store, documentStorage }) {
  const mutex = new Mutex();
  const unsavedShards = new Map();
  // The values in storage, by key. Null until the state is restored, and after `close`.
  let savedDocuments = null;
  let savedCacheIds = [];
  let isSaveFailing = false;

  function collectChanges(state) {
    const documents = {};
    for (const { key, select } of STATE_DOCUMENTS) {
      if (!isEqual(select(state), savedDocuments[key])) {
        documents[key] = select(state);
      }
    }
    return documents;
  }

  function collectShards(cacheIds) {
    return Object.fromEntries(
      [...unsavedShards]
        .filter(([, { cacheId }]) => cacheIds.includes(cacheId))
        .map(([key, { shard }]) => [key, Object.values(shard)]),
    );
  }

  // A failure is harmless: no patient refers to these shards, and the next launch tries again.
  async function removeOrphanedShards() {
    await documentStorage
      .removeDocuments(keys =>
        parseShardKeys(keys)
          .filter(({ cacheId }) => !savedCacheIds.includes(cacheId))
          .map(({ key }) => key),
      )
      .catch(() => {});
  }

  async function writeState(state, { includesSyncTime = false } = {}) {
    if (!savedDocuments) {
      throw new Error('Storage is not open.');
    }
    const cacheIds = listCacheIds(state);
    const documents = collectChanges(state);
    const shards = collectShards(cacheIds);
    // `lastSyncedAt` changes with each poll, so it causes no write unless that is requested.
    const hasChanges = Object.keys({ ...documents, ...shards }).length > 0;
    const { lastSyncedAt } = state.sync;
    const isSyncTimeUnsaved =
      lastSyncedAt !== savedDocuments[LAST_SYNCED_AT_KEY];
    if (!hasChanges && !(includesSyncTime && isSyncTimeUnsaved)) {
      return;
    }
    documents[LAST_SYNCED_AT_KEY] = lastSyncedAt;
    documents[FORMAT_VERSION_KEY] = FORMAT_VERSION;
    await documentStorage.writeDocuments({ ...documents, ...shards });
    savedDocuments &&= { ...savedDocuments, ...documents };
    unsavedShards.clear();
    isSaveFailing = false;

    const hasDiscardedCache = savedCacheIds.some(id => !cacheIds.includes(id));
    savedCacheIds = cacheIds;
    if (hasDiscardedCache) {
      await removeOrphanedShards();
    }
  }

  async function trySave(options) {
    try {
      await writeState(store.getState(), options);
      return true;
    } catch {
      if (savedDocuments && !isSaveFailing) {
        isSaveFailing = true;
        store.dispatch(noticeAdded(SAVE_FAILED_NOTICE));
      }
      return false;
    }
  }

  /** Reads everything but the records into the store. Rejects if storage cannot be read. */
  async function restoreState() {
    const documents = await documentStorage.readDocuments([
      FORMAT_VERSION_KEY,
      LAST_SYNCED_AT_KEY,
      ...STATE_DOCUMENTS.map(({ key }) => key),
    ]);
    const storedVersion = documents[FORMAT_VERSION_KEY];
    const formatVersion = Number.isInteger(storedVersion) ? storedVersion : 1;
    if (formatVersion > FORMAT_VERSION) {
      throw new Error(`Storage has the newer format version ${formatVersion}.`);
    }
    const restored = {};
    const corruptNames = [];
    savedDocuments = {};
    unsavedShards.clear();
    for (const { name, key, isValid, select } of STATE_DOCUMENTS) {
      const content = documents[key];
      if (content === undefined) {
        savedDocuments[key] = select(store.getState());
      } else if (content !== CORRUPT_DOCUMENT && isValid(content)) {
        restored[name] = content;
        savedDocuments[key] = content;
      } else {
        corruptNames.push(name);
      }
    }
    const syncTime = documents[LAST_SYNCED_AT_KEY];
    restored.lastSyncedAt = typeof syncTime === 'string' ? syncTime : null;
    savedDocuments[LAST_SYNCED_AT_KEY] = restored.lastSyncedAt;
    // The migrated documents differ from `savedDocuments`, so the next write stores them.
    store.dispatch(stateRestored(migrateDocuments(restored, formatVersion)));
    savedCacheIds = listCacheIds(store.getState());
    if (corruptNames.includes('queue')) {
      store.dispatch(noticeAdded(QUEUE_LOST_NOTICE));
    }
  }

  return {
    restoreState,
    removeOrphanedShards,

    /** Runs `callback` while no other change or write is in progress. It is not reentrant. */
    runExclusive: callback => mutex.runExclusive(callback),

    /** Includes a changed shard in the next write. Call it inside `applyThenSave`. */
    stageShard(location, shard) {
      unsavedShards.set(formatShardKey(location), { ...location, shard });
    },

    /**
     * Runs `applyChanges`, which dispatches, and then saves. This is for the server's data: it
     * shows even if storage is full, and the next write retries it. Resolves to whether it saved.
     */
    applyThenSave: applyChanges =>
      mutex.runExclusive(async () => {
        await applyChanges();
        return trySave();
      }),

    /**
     * Saves the state that `action` produces, and only then dispatches it. This is for the user's
     * input: a failure rejects with a StorageError and changes nothing. Call it in `runExclusive`.
     */
    async saveThenDispatch(action) {
      try {
        await writeState(rootReducer(store.getState(), action));
      } catch (error) {
        throw new StorageError(error);
      }
      store.dispatch(action);
    },

    /** Saves what is unsaved, including the time of the last sync. */
    flush: () => mutex.runExclusive(() => trySave({ includesSyncTime: true })),

    /** Makes every later write fail. */
    close() {
      savedDocuments = null;
    },
  };
}
