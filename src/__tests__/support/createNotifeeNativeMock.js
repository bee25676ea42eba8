import sortBy from 'lodash/sortBy';

/** Returns a NotifeeApiModule that keeps its notifications, as the system does between processes. */
export function createNotifeeNativeMock() {
  const triggers = new Map();
  const displayed = new Map();
  let initialNotification = null;

  const createRemover = map => async ids => ids.forEach(id => map.delete(id));
  const [cancelDisplayed, cancelTriggers] = [displayed, triggers].map(
    createRemover,
  );

  const nativeModule = {
    addListener: () => {},
    removeListeners: () => {},
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    createChannels: async () => {},
    getChannels: async () => [],
    setNotificationCategories: async () => {},
    getNotificationSettings: async () => ({
      authorizationStatus: 1,
      android: { alarm: 1 },
      ios: {},
    }),
    getInitialNotification: async () => initialNotification,
    getTriggerNotifications: async () => [...triggers.values()],
    getDisplayedNotifications: async () =>
      [...displayed].map(([id, notification]) => ({ id, notification })),
    createTriggerNotification: async (notification, trigger) => {
      triggers.set(notification.id, { notification, trigger });
    },
    displayNotification: async notification => {
      displayed.set(notification.id, notification);
    },
    cancelDisplayedNotificationsWithIds: cancelDisplayed,
    cancelTriggerNotificationsWithIds: cancelTriggers,
    // Android's method for both: `type` 1 is displayed, and 2 is triggers.
    cancelAllNotificationsWithIds: (ids, type) =>
      type === 1 ? cancelDisplayed(ids) : cancelTriggers(ids),
  };

  const listTriggers = () =>
    sortBy([...triggers.values()], 'trigger.timestamp');

  return {
    nativeModule,
    listTriggers,
    listDisplayed: () => [...displayed.values()],

    /** Displays the earliest trigger at its time, and returns its notification. */
    fireNextTrigger() {
      const [{ notification, trigger }] = listTriggers();
      jest.setSystemTime(trigger.timestamp);
      triggers.delete(notification.id);
      displayed.set(notification.id, notification);
      return notification;
    },

    /** Removes a displayed notification as a press does, and stores it for the next process. */
    pressNotification(detail, { isInitial }) {
      displayed.delete(detail.notification.id);
      initialNotification = isInitial ? detail : null;
    },
  };
}
