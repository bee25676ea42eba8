import { isMembershipError } from '../../api/ApiError';
import { fetchChanges } from '../../api/recordsApi';
import { selectPatientSyncState } from '../../store/selectors';
import { cursorMoved } from '../../store/slices/patientsSlice';
import { coalesceCallsByKey } from './coalesceCalls';

/**
 * Returns `pullPatient(patientId)`, which stores pages of changes until the cursor reaches the
 * server's head, and rejects with an ApiError if a page cannot be fetched.
 */
export function createPuller({
  store,
  apiClient,
  credentials,
  recordCache,
  requestGuard,
  patientRegistry,
}) {
  const getCursor = patientId =>
    selectPatientSyncState(store.getState(), patientId)?.cursor;

  /** Resolves to whether the pull is finished. */
  async function pullPage(patientId) {
    const { cursor: since, headRevision } = selectPatientSyncState(
      store.getState(),
      patientId,
    );
    const applyResponse = requestGuard.beginRequest();
    let page;
    try {
      page = await fetchChanges(apiClient, { patientId, since, headRevision });
    } catch (error) {
      if (!isMembershipError(error)) {
        throw error;
      }
      await patientRegistry.removePatient(patientId, applyResponse);
      return false;
    }
    const { changes, cursor, hasMore } = page;
    if (cursor < since) {
      // The server was restored during this pull. The next poll sees that and replaces the cache.
      return true;
    }
    let isFinished = false;
    await applyResponse(async () => {
      await recordCache.storeChanges(patientId, changes);
      // A damaged shard found meanwhile has reset the cursor, which must then stay at 0.
      if (getCursor(patientId) === since) {
        store.dispatch(cursorMoved({ patientId, cursor, hasMore }));
        isFinished = !hasMore;
      }
    });
    return isFinished;
  }

  return coalesceCallsByKey(async patientId => {
    let isFinished = false;
    while (
      !isFinished &&
      credentials.getToken() &&
      getCursor(patientId) !== undefined
    ) {
      isFinished = await pullPage(patientId);
    }
  });
}
