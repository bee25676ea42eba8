import escape from 'lodash/escape';
import unescape from 'lodash/unescape';
import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

/**
 * @typedef {object} LocalNotification
 * @property {string} id A notification replaces the one with the same id.
 * @property {'reminders' | 'alerts' | 'updates'} channel
 * @property {string} title
 * @property {string} body
 * @property {string | null} patientId
 * @property {string} [at] The instant of a scheduled notification.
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

const PERMISSION_STATUSES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

// Android parses the title and the body as HTML.
const encodeText = text => (Platform.OS === 'android' ? escape(text) : text);
const decodeText = text => (Platform.OS === 'android' ? unescape(text) : text);

function toLibraryNotification(notification) {
  const { id, channel, title, body, patientId, at, phoneTimeZone } =
    notification;
  const isUrgent = URGENT_CHANNEL_IDS.includes(channel);
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    // The library rejects null and undefined values in `data`.
    data: {
      channel,
      patientId: patientId ?? '',
      at: at ?? '',
      phoneTimeZone: phoneTimeZone ?? '',
    },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      pressAction: { id: 'default' },
      showTimestamp: true,
      ...(at && { timestamp: Date.parse(at) }),
    },
    ios: {
      threadId: patientId ?? channel,
      ...(isUrgent && { sound: 'default', interruptionLevel: 'timeSensitive' }),
    },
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
  };
}

/** Registers the library's press handlers, and returns `subscribeToPresses`. */
function registerPressHandlers() {
  const listeners = new Set();
  // The press that launches the app can arrive both as an event and as the initial notification.
  const handledPressKeys = new Set();

  async function emitPress(libraryNotification) {
    const { id, at, patientId } = fromLibraryNotification(libraryNotification);
    const pressKey = `${id} ${at}`;
    if (!handledPressKeys.has(pressKey)) {
      handledPressKeys.add(pressKey);
      await Promise.all(
        [...listeners].map(listener => listener({ patientId })),
      );
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      await emitPress(detail.notification);
    }
  }

  async function emitInitialPress() {
    const initial = await notifee.getInitialNotification().catch(() => null);
    if (initial) {
      await emitPress(initial.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToPresses(listener) {
    listeners.add(listener);
    emitInitialPress();
    return () => listeners.delete(listener);
  };
}

/** Creates the adapter for local notifications. Call it once, outside any component. */
export function createLocalNotifications() {
  let hasCreatedChannels = false;

  async function ensureChannels() {
    if (!hasCreatedChannels) {
      await notifee.createChannels(CHANNELS);
      hasCreatedChannels = true;
    }
  }

  return {
    subscribeToPresses: registerPressHandlers(),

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
      await ensureChannels();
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
      await ensureChannels();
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
      await ensureChannels();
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
