import { isMembershipError } from '../../api/ApiError';
import { fetchChanges } from '../../api/recordsApi';
import { selectPatientSyncState } from '../../store/selectors';
import { cursorMoved } from '../../store/slices/patientsSlice';
import { pullFinished, pullDelayed } from '../../store/slices/syncSlice';
import { coalesceCallsByKey } from './coalesceCalls';

// Every write is followed by a pull. Reporting a quick one would move the dose buttons for nothing.
const DELAY_MILLISECONDS = 1000;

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
  recovery,
}) {
  const getSyncState = patientId =>
    selectPatientSyncState(store.getState(), patientId);

  /** Resolves to whether another page follows. */
  async function pullPage(patientId) {
    const { cursor: since, headRevision } = getSyncState(patientId);
    const applyResponse = requestGuard.beginRequest();
    let page;
    try {
      page = await fetchChanges(apiClient, {
        patientId,
        since,
        headRevision,
        databaseEpoch: store.getState().patients.databaseEpoch,
      });
    } catch (error) {
      if (!isMembershipError(error)) {
        throw error;
      }
      await patientRegistry.removePatient(patientId, applyResponse);
      return true;
    }
    const { changes, cursor, hasMore } = page;
    if (cursor < since) {
      // The server was restored during this pull, which the next poll reports.
      return false;
    }
    let isFinished = false;
    await applyResponse(async () => {
      await recordCache.storeChanges(patientId, changes);
      recovery.settleLostWrites(patientId, changes);
      // A damaged shard found meanwhile has reset the cursor, which must then stay at 0.
      if (getSyncState(patientId).cursor === since) {
        store.dispatch(cursorMoved({ patientId, cursor, hasMore }));
        isFinished = !hasMore;
      }
    });
    return !isFinished;
  }

  async function pullPages(patientId) {
    let hasMore = true;
    while (hasMore && credentials.getToken() && getSyncState(patientId)) {
      hasMore = await (getSyncState(patientId).needsRecovery
        ? recovery.recoverPatient(patientId)
        : pullPage(patientId));
    }
  }

  function reportDelay(patientId) {
    if (getSyncState(patientId)) {
      store.dispatch(pullDelayed(patientId));
    }
  }

  return coalesceCallsByKey(async patientId => {
    const timer = setTimeout(() => reportDelay(patientId), DELAY_MILLISECONDS);
    try {
      await pullPages(patientId);
      store.dispatch(pullFinished(patientId));
    } catch (error) {
      reportDelay(patientId);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  });
}
