import { v4 as createUuid } from 'uuid';
import { pollPatients } from '../../api/patientsApi';
import {
  selectPatientSyncState,
  selectPatientSyncStates,
} from '../../store/selectors';
import { noticeAdded } from '../../store/slices/noticesSlice';
import { pollReceived } from '../../store/slices/patientsSlice';
import { cacheReplaced } from '../../store/slices/sharedActions';
import { connectivityChanged } from '../../store/slices/syncSlice';
import { SERVER_RESTORED_NOTICE } from '../storage/storageNotices';
import { coalesceCalls } from './coalesceCalls';

/**
 * Returns `poll()`, which stores the server's list of patients and invitations. It resolves to
 * `{startedAt, patients, notifications}`, or to null when the user is not signed in.
 */
export function createPoller({
  store,
  clock,
  apiClient,
  credentials,
  requestGuard,
  patientRegistry,
}) {
  // A head below the cursor reveals a restore that did not change the epoch. The cursors are
  // those from before the request, because a concurrent pull may pass the head that it reports.
  function isServerRestored(response, stateAtRequest) {
    const { databaseEpoch } = stateAtRequest.patients;
    return (
      (databaseEpoch !== null && databaseEpoch !== response.databaseEpoch) ||
      response.patients.some(
        ({ id, headRevision }) =>
          headRevision < selectPatientSyncState(stateAtRequest, id)?.cursor,
      )
    );
  }

  function replaceCaches() {
    requestGuard.invalidate();
    for (const { id } of selectPatientSyncStates(store.getState())) {
      store.dispatch(cacheReplaced({ patientId: id, cacheId: createUuid() }));
      store.dispatch(noticeAdded(SERVER_RESTORED_NOTICE));
    }
  }

  async function fetchPoll() {
    try {
      const response = await pollPatients(apiClient);
      store.dispatch(connectivityChanged(true));
      return response;
    } catch (error) {
      store.dispatch(connectivityChanged(error.code === 'unauthenticated'));
      throw error;
    }
  }

  return coalesceCalls(async () => {
    while (credentials.getToken()) {
      const startedAt = clock.getNow();
      const stateAtRequest = store.getState();
      const applyResponse = requestGuard.beginRequest();
      const response = await fetchPoll();
      const { patients, invitations, notifications, databaseEpoch } = response;
      const { isApplied } = await applyResponse(() => {
        if (isServerRestored(response, stateAtRequest)) {
          replaceCaches();
        }
        patients.forEach(patientRegistry.upsertPatient);
        store.dispatch(pollReceived({ invitations, databaseEpoch }));
      });
      if (isApplied) {
        return { startedAt, patients, notifications };
      }
    }
    return null;
  });
}
