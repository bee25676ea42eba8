import { Mutex } from 'async-mutex';
import partition from 'lodash/partition';
import { acknowledgeNotifications } from '../../api/notificationsApi';
import { selectPatientSyncState } from '../../store/selectors';
import { noticeAdded } from '../../store/slices/noticesSlice';

/**
 * Returns `deliverNotifications(notifications)`, which turns edit conflicts into notices, emits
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

  function addConflictNotice({ id, patientId, data }) {
    if (selectPatientSyncState(store.getState(), patientId)) {
      store.dispatch(noticeAdded({ ...data, id, type: 'conflict', patientId }));
    }
  }

  async function handleNotifications(notifications, applyResponse) {
    const [conflicts, alerts] = partition(
      notifications.filter(({ id }) => !handledIds.has(id)),
      { type: 'editConflict' },
    );
    const { isApplied, isSaved } = await applyResponse(() =>
      conflicts.forEach(addConflictNotice),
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

  return async notifications => {
    if (notifications.length === 0) {
      return;
    }
    const applyResponse = requestGuard.beginRequest();
    await mutex.runExclusive(() =>
      handleNotifications(notifications, applyResponse),
    );
    const ids = notifications
      .map(({ id }) => id)
      .filter(id => handledIds.has(id));
    if (ids.length > 0) {
      await acknowledgeNotifications(apiClient, ids);
    }
  };
}
