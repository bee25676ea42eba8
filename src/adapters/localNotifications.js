import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import { registerEventHandlers } from './notificationEvents';
import {
  SNOOZE_CATEGORY,
  URGENT_CHANNEL_IDS,
  fromLibraryNotification,
  toLibraryNotification,
} from './notificationFormat';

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

const PERMISSION_STATUSES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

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
