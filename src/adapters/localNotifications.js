import escape from 'lodash/escape';
import unescape from 'lodash/unescape';
import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { SNOOZE_LABEL } from '../config/reminders';

/**
 * @typedef {object} LocalNotification
 * @property {string} id A notification replaces the one with the same id.
 * @property {'reminders' | 'alerts' | 'updates'} channel
 * @property {string} title
 * @property {string} body
 * @property {string | null} patientId
 * @property {string} [at] When it is due.
 * @property {object} [target] The fields that a press reports besides `patientId`.
 * @property {boolean} [canSnooze] True if it has the snooze action.
 * @property {boolean} [isSilent] True for a correction, which must not alert again.
 * @property {string} [phoneTimeZone] The phone's zone when it was scheduled.
 */

const CHANNELS = [
  {
    id: 'reminders',
    name: 'Dose and appointment reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  {
    id: 'alerts',
    name: 'Fever and duplicate-dose alerts',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  {
    id: 'updates',
    name: 'Caregiver updates',
    importance: AndroidImportance.DEFAULT,
  },
];
const URGENT_CHANNEL_IDS = ['reminders', 'alerts'];

const SNOOZE_ACTION_ID = 'snooze';
const SNOOZE_CATEGORY = {
  id: 'snoozable',
  actions: [{ id: SNOOZE_ACTION_ID, title: SNOOZE_LABEL }],
};

const PERMISSION_STATUSES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

// Android parses the title and the body as HTML.
const encodeText = text => (Platform.OS === 'android' ? escape(text) : text);
const decodeText = text => (Platform.OS === 'android' ? unescape(text) : text);

function toAndroidOptions({ channel, body, at, canSnooze, isSilent }) {
  return {
    channelId: channel,
    smallIcon: 'ic_notification',
    visibility: AndroidVisibility.PRIVATE,
    pressAction: { id: 'default' },
    // The default style truncates the body to one line.
    style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
    showTimestamp: true,
    onlyAlertOnce: Boolean(isSilent),
    ...(at && { timestamp: Date.parse(at) }),
    ...(canSnooze && {
      actions: [{ title: SNOOZE_LABEL, pressAction: { id: SNOOZE_ACTION_ID } }],
    }),
  };
}

function toIosOptions({ channel, patientId, canSnooze, isSilent }) {
  const isUrgent = URGENT_CHANNEL_IDS.includes(channel);
  return {
    threadId: patientId ?? channel,
    ...(canSnooze && { categoryId: SNOOZE_CATEGORY.id }),
    ...(isSilent
      ? { interruptionLevel: 'passive' }
      : isUrgent && { sound: 'default', interruptionLevel: 'timeSensitive' }),
  };
}

function toLibraryNotification(notification) {
  const { id, title, body, channel, patientId, at, phoneTimeZone } =
    notification;
  const { target, canSnooze } = notification;
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    // The library rejects null, undefined and boolean values in `data`.
    data: {
      channel,
      patientId: patientId ?? '',
      at: at ?? '',
      phoneTimeZone: phoneTimeZone ?? '',
      options: JSON.stringify({ target, canSnooze }),
    },
    android: toAndroidOptions(notification),
    ios: toIosOptions(notification),
  };
}

/** @returns {LocalNotification} */
function fromLibraryNotification({ id, title, body, data = {} }) {
  return {
    id,
    channel: data.channel,
    title: decodeText(title),
    body: decodeText(body),
    patientId: data.patientId || null,
    at: data.at || undefined,
    phoneTimeZone: data.phoneTimeZone || undefined,
    ...JSON.parse(data.options ?? '{}'),
  };
}

/** Registers the library's event handlers, and returns the functions that subscribe to them. */
function registerEventHandlers() {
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

/** Creates the adapter for local notifications. Call it once, outside any component. */
export function createLocalNotifications() {
  let isRegistered = false;

  // Channels are Android's and categories are iOS's. Each call is a no-op on the other platform.
  async function ensureRegistered() {
    if (!isRegistered) {
      await notifee.createChannels(CHANNELS);
      await notifee.setNotificationCategories([SNOOZE_CATEGORY]);
      isRegistered = true;
    }
  }

  return {
    ...registerEventHandlers(),

    async getPermission() {
      const settings = await notifee.getNotificationSettings();
      const channels = await notifee.getChannels();
      return {
        status: PERMISSION_STATUSES[settings.authorizationStatus],
        canScheduleExactly:
          settings.android.alarm !== AndroidNotificationSetting.DISABLED,
        hasBlockedChannel: channels.some(
          ({ id, blocked }) => blocked && URGENT_CHANNEL_IDS.includes(id),
        ),
      };
    },

    async requestPermission() {
      await ensureRegistered();
      await notifee.requestPermission();
    },

    async listScheduled() {
      const entries = await notifee.getTriggerNotifications();
      return entries.map(entry => fromLibraryNotification(entry.notification));
    },

    async listDisplayed() {
      const entries = await notifee.getDisplayedNotifications();
      return entries.map(({ id, notification }) =>
        fromLibraryNotification({ id, ...notification }),
      );
    },

    /** Rejects if `notification.at` is not in the future. */
    async scheduleNotification(notification) {
      await ensureRegistered();
      await notifee.createTriggerNotification(
        toLibraryNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.parse(notification.at),
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    async displayNotification(notification) {
      await ensureRegistered();
      await notifee.displayNotification(toLibraryNotification(notification));
    },

    async cancelScheduled(ids) {
      if (ids.length > 0) {
        await notifee.cancelTriggerNotifications(ids);
      }
    },

    async cancelDisplayed(ids) {
      if (ids.length > 0) {
        await notifee.cancelDisplayedNotifications(ids);
      }
    },

    /** Android only; iOS has these settings on the app's own page. */
    openNotificationSettings: () => notifee.openNotificationSettings(),

    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
