import { Mutex } from 'async-mutex';
import {
  selectInvitations,
  selectSettings,
  selectUser,
} from '../../store/selectors';
import { selectCurrentHandover } from '../../store/selectors/careSelectors';
import { parseStoredJson } from '../storage/parseStoredJson';

const HANDLED_IDS_KEY = 'notifications/handledIds';
// The server stops delivering a notification once it is acknowledged, so recent ids are enough.
const HANDLED_ID_LIMIT = 500;

const INVITATION_ID_PREFIX = 'invitations/';

const CHANNELS_BY_TYPE = {
  fever: 'alerts',
  duplicateDose: 'alerts',
  localAlert: 'alerts',
};

function toLocalNotification({ id, type, patientId, title, body, data }, at) {
  return {
    id,
    channel: CHANNELS_BY_TYPE[type] ?? 'updates',
    at,
    title,
    body,
    patientId,
    // The invited user cannot open that patient yet.
    ...(type === 'invitation' && {
      id: INVITATION_ID_PREFIX + data.entityId,
      patientId: null,
    }),
    ...(type === 'invitationDeclined' && {
      target: { route: { name: 'CareTeam' } },
    }),
    // A correction or withdrawal replaces the alert for the same fever.
    ...(type === 'fever' && data?.entityId && { id: `fever/${data.entityId}` }),
    // A child's updates share an id, so each replaces the previous one.
    ...(type === 'caregiverUpdate' && {
      id: `updates/${patientId}`,
      target: { route: { name: 'Activity' } },
    }),
  };
}

/** Shows each alert and each of the server's notifications once, and reports presses on any notification. */
export function createNotificationService({
  adapters: { localNotifications, keyValueStorage, clock },
  store,
  lifecycle,
  sync,
}) {
  const mutex = new Mutex();
  const pressListeners = new Set();
  let handledIds = null;
  let unclaimedPress = null;
  let checkedInvitations = null;

  async function loadHandledIds() {
    // A failed read is not fatal: at worst, an alert is displayed twice.
    const storedIds = await keyValueStorage
      .getItem(HANDLED_IDS_KEY)
      .catch(() => null);
    return parseStoredJson(storedIds, []);
  }

  function isEnabled({ type, patientId }) {
    if (type !== 'caregiverUpdate') {
      return true;
    }
    const state = store.getState();
    const handover = selectCurrentHandover(state, patientId, clock.getNow());
    return (
      selectSettings(state).updatesOn &&
      (!handover || handover.caregiverId === selectUser(state).id)
    );
  }

  async function showNotification(notification) {
    if (isEnabled(notification)) {
      await localNotifications.displayNotification(
        toLocalNotification(notification, clock.getNow()),
      );
    }
    handledIds = [...handledIds, notification.id].slice(-HANDLED_ID_LIMIT);
  }

  /** Rejects if one could not be shown, so that the server delivers it again. */
  async function showNewNotifications(notifications) {
    const { status } = await localNotifications.getPermission();
    if (status !== 'granted') {
      return;
    }
    handledIds ??= await loadHandledIds();
    const results = await Promise.allSettled(
      notifications
        .filter(({ id }) => !handledIds.includes(id))
        .map(showNotification),
    );
    if (results.some(result => result.status === 'fulfilled')) {
      await keyValueStorage.setItem(
        HANDLED_IDS_KEY,
        JSON.stringify(handledIds),
      );
    }
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
  }

  async function cancelDisplayed(predicate) {
    const displayed = await localNotifications.listDisplayed();
    await localNotifications.cancelDisplayed(
      displayed.filter(predicate).map(({ id }) => id),
    );
  }

  /** Cancels the notifications of invitations that were answered, on any phone, or withdrawn. */
  async function cancelClosedInvitations() {
    const invitations = selectInvitations(store.getState());
    if (invitations !== checkedInvitations) {
      const openIds = invitations.map(({ id }) => INVITATION_ID_PREFIX + id);
      await cancelDisplayed(
        ({ id }) =>
          id.startsWith(INVITATION_ID_PREFIX) && !openIds.includes(id),
      );
      checkedInvitations = invitations;
    }
  }

  async function clearNotifications() {
    unclaimedPress = null;
    handledIds = null;
    await cancelDisplayed(() => true);
    await keyValueStorage.removeItem(HANDLED_IDS_KEY);
  }

  async function handlePress(press) {
    await lifecycle.launch();
    unclaimedPress = pressListeners.size === 0 ? press : null;
    pressListeners.forEach(listener => listener(press));
    await sync.syncNow();
  }

  lifecycle.addListener('notificationsReceived', ({ notifications }) =>
    mutex.runExclusive(() => showNewNotifications(notifications)),
  );
  lifecycle.addListener('pollSuccess', () =>
    mutex.runExclusive(cancelClosedInvitations),
  );
  lifecycle.addListener('patientRemoved', ({ patientId }) =>
    mutex.runExclusive(() =>
      cancelDisplayed(notification => notification.patientId === patientId),
    ),
  );
  lifecycle.addListener('signOut', () =>
    mutex.runExclusive(clearNotifications),
  );
  lifecycle.addListener(
    'dispose',
    localNotifications.subscribeToPresses(handlePress),
  );

  return {
    /** Displays `{id, patientId, title, body}` as an alert, once for each `id`. Never rejects. */
    showAlert: alert =>
      mutex
        .runExclusive(() =>
          showNewNotifications([{ ...alert, type: 'localAlert' }]),
        )
        .catch(error => console.warn('An alert was not displayed.', error)),

    /**
     * Calls `listener({patientId, homeParams, route})` on each press, and at once for a press that arrived while there
     * was no listener. `patientId` is null if the notification is not about one patient.
     */
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      if (unclaimedPress) {
        const press = unclaimedPress;
        unclaimedPress = null;
        listener(press);
      }
      return () => {
        pressListeners.delete(listener);
      };
    },
  };
}
