import { ApiError } from '../../api/ApiError';
import {
  selectPatientSyncStates,
  selectPendingMutations,
} from '../../store/selectors';
import { noticeDismissed } from '../../store/slices/noticesSlice';
import { syncCompleted } from '../../store/slices/syncSlice';
import { createNotificationInbox } from './createNotificationInbox';
import { createPoller } from './createPoller';
import { createPuller } from './createPuller';
import { createQueueSender } from './createQueueSender';
import { createRetrySchedule } from './createRetrySchedule';

/** Handles a rejection and returns false. A failed request is expected and is not logged. */
function reportFailure(error) {
  if (!(error instanceof ApiError)) {
    console.error('A sync step failed.', error);
  }
  return false;
}

/** Creates the service that sends the queue and pulls changes. */
export function createSyncService(core) {
  const { store, events, persistence, credentials } = core;
  const retrySchedule = createRetrySchedule();
  const sendQueue = createQueueSender({ ...core, retrySchedule });
  const poll = createPoller(core);
  const pullPatient = createPuller(core);
  const deliverNotifications = createNotificationInbox(core);

  // A patient missing from the poll is pulled too: only that 403 proves the removal.
  async function pullOutdatedPatients({ patients, startedAt }) {
    const token = credentials.getToken();
    const results = await Promise.all(
      selectPatientSyncStates(store.getState())
        .filter(
          ({ id, cursor, headRevision, isComplete }) =>
            !isComplete ||
            cursor < headRevision ||
            !patients.some(patient => patient.id === id),
        )
        .map(({ id }) => pullPatient(id).then(() => true, reportFailure)),
    );
    if (results.every(Boolean) && token && token === credentials.getToken()) {
      store.dispatch(syncCompleted(startedAt));
    }
  }

  /** Polls and pulls, and resolves to whether the poll succeeded. */
  async function pollAndPull() {
    const wasOffline = !store.getState().sync.isOnline;
    const result = await poll().catch(reportFailure);
    if (!result) {
      return false;
    }
    retrySchedule.recordSuccessfulPoll();
    await Promise.all([
      pullOutdatedPatients(result),
      deliverNotifications(result.notifications).catch(reportFailure),
      wasOffline && sendNow(),
    ]);
    return true;
  }

  /** Sends the queue without waiting for any retry delay. */
  function sendNow() {
    retrySchedule.skipDelays();
    return sendQueue().catch(reportFailure);
  }

  /** Polls, pulls, and sends the mutations whose retry delay has passed. */
  async function syncOnTimer() {
    retrySchedule.recordTick();
    sendQueue().catch(reportFailure);
    if (await pollAndPull()) {
      await events.emit('pollSuccess');
    }
  }

  /** Sends the whole queue, polls and pulls. It never rejects. */
  async function syncNow() {
    const queue = selectPendingMutations(store.getState());
    // Concurrent, so that a slow write cannot delay other caregivers' records.
    let [isPollSuccessful] = await Promise.all([pollAndPull(), sendNow()]);
    // The writes may have caused changes or alerts that the first poll missed.
    if (queue !== selectPendingMutations(store.getState())) {
      isPollSuccessful = await pollAndPull();
    }
    if (isPollSuccessful) {
      await events.emit('pollSuccess');
    }
  }

  async function dismissNotice(noticeId) {
    await persistence.applyThenSave(() =>
      store.dispatch(noticeDismissed(noticeId)),
    );
  }

  return {
    syncNow,
    syncOnTimer,
    sendNow,
    pollAndPull,
    pullPatient,
    dismissNotice,
  };
}
