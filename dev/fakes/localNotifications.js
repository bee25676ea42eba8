import cloneDeep from 'lodash/cloneDeep';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

// The system drops further notifications without an error.
const SCHEDULED_LIMITS = { ios: 64, android: 50 };

const DEFAULT_STATE = {
  permission: 'granted',
  permissionAnswer: 'granted',
  canScheduleExactly: true,
  hasBlockedChannel: false,
  scheduled: [],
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
  const pressListeners = new Set();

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
      notification => notification.at <= clock.getNow(),
    );
    if (due.length > 0) {
      updateState({ scheduled });
      display(due);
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
        updateState({ scheduled });
      }
    },

    async displayNotification(notification) {
      display([{ ...notification, at: clock.getNow() }]);
    },

    cancelScheduled: async ids => removeByIds('scheduled', ids),
    cancelDisplayed: async ids => removeByIds('displayed', ids),
    openNotificationSettings: async () => recordSettingsPage('notifications'),
    openAlarmSettings: async () => recordSettingsPage('alarms'),

    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },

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

    async pressNotification(id) {
      const { patientId } = readList('displayed').find(
        notification => notification.id === id,
      );
      removeByIds('displayed', [id]);
      await Promise.all(
        [...pressListeners].map(listener => listener({ patientId })),
      );
    },
  };
}
