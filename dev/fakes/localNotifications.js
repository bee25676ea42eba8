import cloneDeep from 'lodash/cloneDeep';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import without from 'lodash/without';

// The system drops further notifications without an error.
const SCHEDULED_LIMITS = { ios: 64, android: 50 };

const DEFAULT_STATE = {
  permission: 'granted',
  permissionAnswer: 'granted',
  canScheduleExactly: true,
  hasBlockedChannel: false,
  scheduled: [],
  // Scheduled notifications that Android's library still lists although their alarms are gone.
  unarmedIds: [],
  displayed: [],
  openedSettings: [],
};

/**
 * Fakes the `localNotifications` adapter. A scheduled notification is displayed when `clock`
 * reaches its time. `initialState` may be partial: `{permission: 'undetermined'}` is a phone that
 * has not been asked yet.
 */
export function createFakeLocalNotifications({
  platform = 'ios',
  clock,
  onChange = () => {},
  initialState,
}) {
  const state = cloneDeep({ ...DEFAULT_STATE, ...initialState });
  const listeners = {
    press: new Set(),
    snooze: new Set(),
    delivery: new Set(),
  };

  const createSubscriber = eventName => listener => {
    listeners[eventName].add(listener);
    return () => listeners[eventName].delete(listener);
  };
  const emitEvent = (eventName, payload) =>
    Promise.all([...listeners[eventName]].map(listener => listener(payload)));

  function updateState(changes) {
    Object.assign(state, changes);
    onChange();
  }

  // A notification replaces the one with the same id.
  function display(notifications) {
    if (state.permission === 'granted') {
      updateState({ displayed: unionBy(notifications, state.displayed, 'id') });
    }
  }

  function displayDueNotifications() {
    const [due, scheduled] = partition(
      state.scheduled,
      ({ id, at }) => at <= clock.getNow() && !state.unarmedIds.includes(id),
    );
    if (due.length > 0) {
      updateState({ scheduled });
      display(due);
      // iOS reports a delivery in the foreground only, where the app polls anyway.
      if (platform === 'android') {
        emitEvent('delivery');
      }
    }
  }

  function removeByIds(listName, ids) {
    updateState({
      [listName]: state[listName].filter(({ id }) => !ids.includes(id)),
    });
  }

  function readList(listName) {
    displayDueNotifications();
    return sortBy(cloneDeep(state[listName]), 'at');
  }

  function recordSettingsPage(pageName) {
    updateState({ openedSettings: [...state.openedSettings, pageName] });
  }

  async function getPermission() {
    const isAndroid = platform === 'android';
    return {
      status: state.permission,
      canScheduleExactly: !isAndroid || state.canScheduleExactly,
      hasBlockedChannel: isAndroid && state.hasBlockedChannel,
    };
  }

  clock.subscribe(displayDueNotifications);

  return {
    getPermission,

    async requestPermission() {
      if (state.permission === 'undetermined') {
        updateState({ permission: state.permissionAnswer });
      }
    },

    listScheduled: async () => readList('scheduled'),
    listDisplayed: async () => readList('displayed'),

    async scheduleNotification(notification) {
      if (notification.at <= clock.getNow()) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      const scheduled = unionBy([notification], state.scheduled, 'id');
      if (scheduled.length <= SCHEDULED_LIMITS[platform]) {
        const unarmedIds = without(state.unarmedIds, notification.id);
        updateState({ scheduled, unarmedIds });
      }
    },

    async displayNotification(notification) {
      display([{ ...notification, at: clock.getNow() }]);
    },

    cancelScheduled: async ids => removeByIds('scheduled', ids),
    cancelDisplayed: async ids => removeByIds('displayed', ids),
    openNotificationSettings: async () => recordSettingsPage('notifications'),
    openAlarmSettings: async () => recordSettingsPage('alarms'),

    subscribeToPresses: createSubscriber('press'),
    subscribeToSnoozes: createSubscriber('snooze'),
    subscribeToDeliveries: createSubscriber('delivery'),

    getState: () => cloneDeep(state),
    getScheduled: () => readList('scheduled'),
    getDisplayed: () => readList('displayed'),

    /** Answers the first prompt. After it, it acts as the device settings do. */
    setPermissionAnswer(answer) {
      updateState({
        permissionAnswer: answer,
        permission:
          state.permission === 'undetermined' ? 'undetermined' : answer,
      });
    },

    /** Changes `canScheduleExactly` or `hasBlockedChannel`, as Android's settings do. */
    setAndroidSettings: updateState,

    /** Cancels every alarm and keeps the list, as an Android force stop does. */
    disarmAlarms() {
      updateState({ unarmedIds: state.scheduled.map(({ id }) => id) });
    },

    async pressNotification(id) {
      const { patientId, target } = readList('displayed').find(
        notification => notification.id === id,
      );
      removeByIds('displayed', [id]);
      await emitEvent('press', { patientId, ...target });
    },

    async snoozeNotification(id) {
      removeByIds('displayed', [id]);
      await emitEvent('snooze', id);
    },
  };
}
