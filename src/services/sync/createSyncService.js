import partition from 'lodash/partition';
import { ApiError } from '../../api/ApiError';
import {
  selectPatientSyncStates,
  selectPendingMutations,
} from '../../store/selectors';
import { selectIsUpdateRequired } from '../../store/selectors/syncSelectors';
import { lostWritesDismissed } from '../../store/slices/lostWritesSlice';
import { noticeDismissed } from '../../store/slices/noticesSlice';
import { syncCompleted } from '../../store/slices/syncSlice';
import { createNotificationInbox } from './createNotificationInbox';
import { createPoller } from './createPoller';
import { createPuller } from './createPuller';
import { createQueueSender } from './createQueueSender';
import { createRecovery } from './createRecovery';
import { createRetrySchedule } from './createRetrySchedule';

/** Handles a rejection and returns false. A failed request is expected and is not logged. */
function reportFailure(error) {
  if (!(error instanceof ApiError)) {
    console.error('A sync step failed.', error);
  }
  return false;
}

// A patient missing from the poll is pulled too: only that 403 proves the removal.
function isOutdated(copy, polledPatients) {
  return (
    !copy.isMissingFromBackup &&
    (copy.needsRecovery ||
      !copy.isComplete ||
      copy.cursor < copy.headRevision ||
      !polledPatients.some(({ id }) => id === copy.id))
  );
}

/** Creates the service that sends the queue and pulls changes. */
export function createSyncService(core) {
  const { store, events, persistence, credentials } = core;
  const retrySchedule = createRetrySchedule();
  const sendQueue = createQueueSender({ ...core, retrySchedule });
  const poll = createPoller(core);
  const pullPatient = createPuller({ ...core, recovery: createRecovery(core) });
  const deliverNotifications = createNotificationInbox(core);

  /** Pulls a patient, and resolves to whether that succeeded. */
  async function pullAndResume({ id, needsRecovery }) {
    const queueLength = selectPendingMutations(store.getState()).length;
    const isPulled = await pullPatient(id).then(() => true, reportFailure);
    // A recovery unblocks the queue, and any pull can queue lost writes.
    if (
      isPulled &&
      (needsRecovery ||
        selectPendingMutations(store.getState()).length > queueLength)
    ) {
      await sendNow();
    }
    return isPulled;
  }

  async function pullOutdatedPatients({ patients, startedAt }) {
    if (selectIsUpdateRequired(store.getState())) {
      return;
    }
    const token = credentials.getToken();
    const results = await Promise.all(
      selectPatientSyncStates(store.getState())
        .filter(copy => isOutdated(copy, patients))
        .map(pullAndResume),
    );
    if (results.every(Boolean) && token && token === credentials.getToken()) {
      store.dispatch(syncCompleted(startedAt));
    }
  }

  /** Polls and pulls, and resolves to whether the poll succeeded. */
  async function pollAndPull() {
    const wasBlocked =
      store.getState().sync.connection !== 'online' ||
      selectIsUpdateRequired(store.getState());
    const result = await poll().catch(reportFailure);
    if (!result) {
      return false;
    }
    retrySchedule.recordSuccessfulPoll();
    const [updates, alerts] = partition(result.notifications, {
      type: 'caregiverUpdate',
    });
    const deliver = notifications =>
      deliverNotifications({ ...result, notifications }).catch(reportFailure);
    await Promise.all([
      // Whether an update is displayed depends on the handover, which the pull may change.
      pullOutdatedPatients(result).then(() => deliver(updates)),
      deliver(alerts),
      wasBlocked && sendNow(),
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

  async function dismissLostWrites(patientId) {
    await persistence.applyThenSave(() =>
      store.dispatch(lostWritesDismissed({ patientId })),
    );
  }

  return {
    syncNow,
    syncOnTimer,
    sendNow,
    pollAndPull,
    pullPatient,
    dismissNotice,
    dismissLostWrites,
  };
}
