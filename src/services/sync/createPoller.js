import { pollPatients } from '../../api/patientsApi';
import {
  selectPatientSyncState,
  selectPatientSyncStates,
  selectPendingMutations,
} from '../../store/selectors';
import { noticeAdded } from '../../store/slices/noticesSlice';
import {
  pollReceived,
  restoreDetected,
} from '../../store/slices/patientsSlice';
import { connectionChanged } from '../../store/slices/syncSlice';
import { checkClock } from './checkClock';
import { coalesceCalls } from './coalesceCalls';

function getConnection({ code, status }) {
  if (code === 'unauthenticated') {
    return 'online';
  }
  return status >= 500 || status === 429 ? 'failing' : 'offline';
}

/**
 * Returns `poll()`, which stores the server's list of patients and invitations. It resolves to
 * `{startedAt, patients, notifications, queue}`, with the queue at the request, or to null when the user is not signed in.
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
      response.patients.some(({ id, headRevision }) => {
        const copy = selectPatientSyncState(stateAtRequest, id);
        return copy && !copy.needsRecovery && headRevision < copy.cursor;
      })
    );
  }

  // An upgraded phone's copies need recovery already, and the upgraded server has a new epoch.
  function startRecovery() {
    requestGuard.invalidate();
    const copies = selectPatientSyncStates(store.getState());
    if (copies.some(({ needsRecovery }) => !needsRecovery)) {
      store.dispatch(
        noticeAdded({ id: 'serverRestored', type: 'serverRestored' }),
      );
    }
    store.dispatch(restoreDetected());
  }

  async function fetchPoll() {
    try {
      const response = await pollPatients(apiClient);
      store.dispatch(connectionChanged('online'));
      return response;
    } catch (error) {
      store.dispatch(connectionChanged(getConnection(error)));
      throw error;
    }
  }

  return coalesceCalls(async () => {
    while (credentials.getToken()) {
      const startedAt = clock.getNow();
      const stateAtRequest = store.getState();
      const applyResponse = requestGuard.beginRequest();
      const response = await fetchPoll();
      const { patients, notifications, serverTime } = response;
      const { isApplied } = await applyResponse(() => {
        if (isServerRestored(response, stateAtRequest)) {
          startRecovery();
        }
        patients.forEach(patientRegistry.upsertPatient);
        store.dispatch(pollReceived(response));
        checkClock({ store, clock, startedAt, serverTime });
      });
      if (isApplied) {
        const queue = selectPendingMutations(stateAtRequest);
        return { startedAt, patients, notifications, queue };
      }
    }
    return null;
  });
}
