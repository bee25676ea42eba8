import { createApiClient } from '../api/createApiClient';
import { createStore } from '../store/createStore';
import { createCleanupRunner } from './lifecycle/createCleanupRunner';
import { createEventEmitter } from './lifecycle/createEventEmitter';
import { createCredentials } from './session/createCredentials';
import { createDocumentStorage } from './storage/createDocumentStorage';
import { createPersistence } from './storage/createPersistence';
import { createRecordCache } from './storage/createRecordCache';
import { createPatientRegistry } from './sync/createPatientRegistry';
import { createRequestGuard } from './sync/createRequestGuard';
import { createSyncService } from './sync/createSyncService';

/** Creates the store, storage, API client and sync engine that the core services share. */
export function createCore(adapters) {
  const { clock, keyValueStorage, secureStorage } = adapters;
  const store = createStore();
  const events = createEventEmitter();
  const documentStorage = createDocumentStorage(keyValueStorage);
  const persistence = createPersistence({ store, documentStorage });
  const recordCache = createRecordCache({
    store,
    clock,
    documentStorage,
    persistence,
  });
  const requestGuard = createRequestGuard(persistence);
  const runCleanups = createCleanupRunner({ store, persistence, events });
  const credentials = createCredentials({
    store,
    secureStorage,
    persistence,
    requestGuard,
    runCleanups,
  });
  const apiClient = createApiClient({
    baseUrl: adapters.apiBaseUrl,
    httpAdapter: adapters.httpAdapter,
    getToken: credentials.getToken,
    onTokenRejected: credentials.rejectToken,
  });
  const patientRegistry = createPatientRegistry({
    store,
    persistence,
    credentials,
    requestGuard,
    runCleanups,
  });
  const core = {
    adapters,
    clock,
    store,
    events,
    persistence,
    recordCache,
    requestGuard,
    credentials,
    apiClient,
    runCleanups,
    patientRegistry,
  };
  return { ...core, sync: createSyncService(core) };
}
