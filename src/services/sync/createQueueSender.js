import uniq from 'lodash/uniq';
import { isMembershipError, isRefusal } from '../../api/ApiError';
import { sendMutation } from '../../api/recordsApi';
import {
  selectPatientSyncState,
  selectPendingMutations,
} from '../../store/selectors';
import { noticeAdded } from '../../store/slices/noticesSlice';
import { mutationsSettled } from '../../store/slices/queueSlice';
import { coalesceCallsByKey } from './coalesceCalls';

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
    const { patientId, entityType, userId } = mutation;
    if (selectPatientSyncState(store.getState(), patientId)) {
      await recordCache.storeChanges(patientId, [{ entityType, record }]);
    }
    store.dispatch(mutationsSettled([mutation.mutationId]));
    const lostConflicts = conflicts.filter(
      ({ updatedBy }) => updatedBy !== userId,
    );
    if (lostConflicts.length > 0) {
      addNotice(mutation, { type: 'conflict', conflicts: lostConflicts });
    }
  }

  function refuseMutation(mutation, error) {
    const { operation, entityId } = mutation;
    const dropped =
      operation === 'create'
        ? getQueue().filter(queued => queued.entityId === entityId)
        : [mutation];
    store.dispatch(mutationsSettled(dropped.map(item => item.mutationId)));
    addNotice(mutation, {
      type: 'refusal',
      operation,
      message: error.message,
      fields: Object.assign({}, ...dropped.map(item => item.fields)),
    });
  }

  function toRequestBody(mutation) {
    const { mutationId, operation, entityType, entityId, updatedAt } = mutation;
    return {
      mutationId,
      operation,
      entityType,
      entityId,
      updatedAt,
      sentAt: clock.getNow(),
      ...(operation !== 'delete' && { fields: mutation.fields }),
      ...(operation === 'update' && { baseRevision: mutation.baseRevision }),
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

  const sendPatientQueue = coalesceCallsByKey(async patientId => {
    while (credentials.getToken()) {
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
