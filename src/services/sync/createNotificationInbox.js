import { Mutex } from 'async-mutex';
import partition from 'lodash/partition';
import { acknowledgeNotifications } from '../../api/notificationsApi';
import { applyMutation } from '../../domain/records/mutations';
import { selectPatientSyncState } from '../../store/selectors';
import { noticeAdded } from '../../store/slices/noticesSlice';
import {
  createDeletedEditNotice,
  omitSupersededConflicts,
} from './mutationNotices';

/**
 * Returns `deliverNotifications(pollResult)`, which turns edit conflicts into notices, emits
 * the others, and acknowledges each notification only after that has succeeded.
 */
export function createNotificationInbox({
  store,
  apiClient,
  events,
  requestGuard,
}) {
  const mutex = new Mutex();
  // A poll lists a notification again until its acknowledgement arrives.
  const handledIds = new Set();

  function addConflictNotice({ id, patientId, data }, queue) {
    if (!selectPatientSyncState(store.getState(), patientId)) {
      return;
    }
    const { entityType, entityId, deletedRecord } = data;
    if (deletedRecord) {
      const editedRecord = queue
        .filter(mutation => mutation.entityId === entityId)
        .reduce(applyMutation, deletedRecord);
      if (editedRecord) {
        store.dispatch(
          noticeAdded(createDeletedEditNotice(entityType, editedRecord)),
        );
      }
      return;
    }
    const conflicts = omitSupersededConflicts(data.conflicts, entityId, queue);
    if (conflicts.length > 0) {
      store.dispatch(
        noticeAdded({
          id,
          type: 'conflict',
          patientId,
          entityType,
          entityId,
          conflicts,
        }),
      );
    }
  }

  async function handleNotifications({ notifications, queue }, applyResponse) {
    const [conflicts, alerts] = partition(
      notifications.filter(({ id }) => !handledIds.has(id)),
      { type: 'editConflict' },
    );
    const { isApplied, isSaved } = await applyResponse(() =>
      conflicts.forEach(conflict => addConflictNotice(conflict, queue)),
    );
    if (!isApplied) {
      return;
    }
    if (isSaved) {
      conflicts.forEach(({ id }) => handledIds.add(id));
    }
    if (
      alerts.length > 0 &&
      (await events.emit('notificationsReceived', { notifications: alerts }))
    ) {
      alerts.forEach(({ id }) => handledIds.add(id));
    }
  }

  return async ({ notifications, queue }) => {
    if (notifications.length === 0) {
      return;
    }
    const applyResponse = requestGuard.beginRequest();
    await mutex.runExclusive(() =>
      handleNotifications({ notifications, queue }, applyResponse),
    );
    const ids = notifications
      .map(({ id }) => id)
      .filter(id => handledIds.has(id));
    if (ids.length > 0) {
      await acknowledgeNotifications(apiClient, ids);
    }
  };
}
