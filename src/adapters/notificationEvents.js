import notifee, { EventType } from 'react-native-notify-kit';
import {
  SNOOZE_ACTION_ID,
  fromLibraryNotification,
} from './notificationFormat';

/** Registers the library's event handlers, and returns the functions that subscribe to them. */
export function registerEventHandlers() {
  const listeners = {
    press: new Set(),
    snooze: new Set(),
    delivery: new Set(),
  };
  // The press that launches the app can arrive both as an event and as the initial notification.
  const handledPressKeys = new Set();

  function addListener(eventName, listener) {
    listeners[eventName].add(listener);
    return () => listeners[eventName].delete(listener);
  }

  // Android keeps a headless task alive until the handler's promise settles.
  async function emitEvent(eventName, payload) {
    await Promise.all(
      [...listeners[eventName]].map(listener => listener(payload)),
    );
  }

  async function emitPress(libraryNotification) {
    const { id, at, patientId, target } =
      fromLibraryNotification(libraryNotification);
    const pressKey = `${id} ${at}`;
    if (!handledPressKeys.has(pressKey)) {
      handledPressKeys.add(pressKey);
      await emitEvent('press', { patientId, ...target });
    }
  }

  async function handleEvent({ type, detail: { notification, pressAction } }) {
    if (type === EventType.PRESS) {
      await emitPress(notification);
    } else if (pressAction?.id === SNOOZE_ACTION_ID) {
      await emitEvent('snooze', notification.id);
    } else if (
      type === EventType.DELIVERED &&
      notification.data?.channel === 'reminders'
    ) {
      await emitEvent('delivery');
    }
  }

  async function emitInitialPress() {
    const initial = await notifee.getInitialNotification().catch(() => null);
    // iOS also reports a snooze as the initial notification.
    if (initial && initial.pressAction?.id !== SNOOZE_ACTION_ID) {
      await emitPress(initial.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    subscribeToPresses(listener) {
      const unsubscribe = addListener('press', listener);
      emitInitialPress();
      return unsubscribe;
    },
    /** Calls `listener(id)` when the snooze action is pressed. */
    subscribeToSnoozes: listener => addListener('snooze', listener),
    /** Calls `listener()` when a reminder is displayed. iOS reports that in the foreground only. */
    subscribeToDeliveries: listener => addListener('delivery', listener),
  };
}
