import uniq from 'lodash/uniq';
import { isMembershipError, isRefusal } from '../../api/ApiError';
import { sendMutation } from '../../api/recordsApi';
import { APP_VERSION } from '../../config/appVersion';
import {
  selectPatientSyncState,
  selectPendingMutations,
} from '../../store/selectors';
import { selectIsUpdateRequired } from '../../store/selectors/syncSelectors';
import { selectIsAlertCanceled } from '../../store/selectors/trackingSelectors';
import { noticeAdded } from '../../store/slices/noticesSlice';
import { mutationsSettled } from '../../store/slices/queueSlice';
import { coalesceCallsByKey } from './coalesceCalls';
import {
  createDeletedEditNotice,
  omitSupersededConflicts,
} from './mutationNotices';

const PREREQUISITE_MESSAGE = 'The change that it depends on wasn’t saved.';

/** Returns `sendQueue()`, which sends every due mutation, one at a time for each patient. */
export function createQueueSender({
  store,
  clock,
  apiClient,
  credentials,
  recordCache,
  requestGuard,
  patientRegistry,
  retrySchedule,
}) {
  const getQueue = () => selectPendingMutations(store.getState());

  function addNotice({ mutationId, patientId, entityType, entityId }, details) {
    store.dispatch(
      noticeAdded({
        id: mutationId,
        patientId,
        entityType,
        entityId,
        ...details,
      }),
    );
  }

  async function acceptMutation(mutation, { record, conflicts }) {
    const { patientId, entityType, entityId } = mutation;
    if (selectPatientSyncState(store.getState(), patientId)) {
      await recordCache.storeChanges(patientId, [{ entityType, record }]);
    }
    // A repeated update is answered with the tombstone, and its conflicts are erased.
    if (record.deletedAt && mutation.editedRecord) {
      settleDeletedEdits(mutation);
      return;
    }
    store.dispatch(mutationsSettled([mutation.mutationId]));
    const lostConflicts = omitSupersededConflicts(
      conflicts,
      entityId,
      getQueue(),
    );
    if (lostConflicts.length > 0) {
      addNotice(mutation, { type: 'conflict', conflicts: lostConflicts });
    }
  }

  /** Removes the queued mutations of a record, and returns them. */
  function dropMutations(entityId) {
    const dropped = getQueue().filter(queued => queued.entityId === entityId);
    store.dispatch(mutationsSettled(dropped.map(item => item.mutationId)));
    return dropped;
  }

  function settleDeletedEdits({ entityType, entityId }) {
    // The last mutation holds the record as the user left it, or is the user's own delete.
    const { editedRecord } = dropMutations(entityId).at(-1);
    if (editedRecord) {
      store.dispatch(
        noticeAdded(createDeletedEditNotice(entityType, editedRecord)),
      );
    }
  }

  function refuseMutation(mutation, error) {
    const { mutationId, operation, entityId, editedRecord } = mutation;
    if (error.code === 'record_deleted' && editedRecord) {
      settleDeletedEdits(mutation);
      return;
    }
    const dropped =
      operation === 'create' ? dropMutations(entityId) : [mutation];
    store.dispatch(mutationsSettled([mutationId]));
    addNotice(mutation, {
      type: 'refusal',
      operation,
      message: error.message,
      fields: Object.assign({}, ...dropped.map(item => item.fields)),
    });
    getQueue()
      .filter(queued => queued.prerequisiteId === entityId)
      .forEach(dependent =>
        refuseMutation(dependent, { message: PREREQUISITE_MESSAGE }),
      );
  }

  function toRequestBody(mutation) {
    const { mutationId, operation, entityType, entityId, updatedAt } = mutation;
    return {
      mutationId,
      operation,
      entityType,
      entityId,
      updatedAt,
      appVersion: APP_VERSION,
      databaseEpoch: store.getState().patients.databaseEpoch ?? undefined,
      // Without `sentAt`, the server does not correct `updatedAt` for this phone's clock.
      ...(!mutation.hasServerTime && { sentAt: clock.getNow() }),
      ...(selectIsAlertCanceled(store.getState(), mutation) && {
        isAlertCanceled: true,
      }),
      ...(operation !== 'delete' && { fields: mutation.fields }),
      ...(operation !== 'create' && { baseRevision: mutation.baseRevision }),
    };
  }

  async function attemptMutation(mutation) {
    const { mutationId, patientId } = mutation;
    const applyResponse = requestGuard.beginRequest();
    retrySchedule.recordAttempt(mutationId);
    try {
      const body = toRequestBody(mutation);
      const result = await sendMutation(apiClient, patientId, body);
      await applyResponse(() => acceptMutation(mutation, result));
    } catch (error) {
      if (!isRefusal(error)) {
        retrySchedule.recordFailure(mutationId);
        return;
      }
      await (isMembershipError(error)
        ? patientRegistry.removePatient(patientId, applyResponse)
        : applyResponse(() => refuseMutation(mutation, error)));
    }
    retrySchedule.recordAnswer(mutationId);
  }

  // A recovery first queues the lost writes on which these mutations may build.
  function canSend(patientId) {
    const state = store.getState();
    return (
      credentials.getToken() &&
      !selectIsUpdateRequired(state) &&
      !selectPatientSyncState(state, patientId)?.needsRecovery
    );
  }

  const sendPatientQueue = coalesceCallsByKey(async patientId => {
    while (canSend(patientId)) {
      const mutation = retrySchedule.findNextMutation(
        getQueue().filter(queued => queued.patientId === patientId),
      );
      if (!mutation) {
        return;
      }
      await attemptMutation(mutation);
    }
  });

  return async () => {
    const patientIds = uniq(getQueue().map(({ patientId }) => patientId));
    await Promise.all(patientIds.map(sendPatientQueue));
  };
}
