import { NativeModules, Platform } from 'react-native';
import notifee, { AndroidStyle, EventType } from 'react-native-notify-kit';
import { flushPromises } from '../../../dev/testing/promises';
import { createLocalNotifications } from '../localNotifications';

// Only the native module is mocked, so the library's own validators check every call.
const native = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  ...Object.fromEntries(
    [
      'cancelAllNotificationsWithIds',
      'cancelDisplayedNotificationsWithIds',
      'cancelTriggerNotificationsWithIds',
      'createChannels',
      'createTriggerNotification',
      'displayNotification',
      'getChannels',
      'getDisplayedNotifications',
      'getInitialNotification',
      'getNotificationSettings',
      'getTriggerNotifications',
      'setNotificationCategories',
    ].map(methodName => [methodName, jest.fn()]),
  ),
};
NativeModules.NotifeeApiModule = native;

const isAndroid = Platform.OS === 'android';
const REMINDER = {
  id: 'dose/sam/1',
  channel: 'reminders',
  title: 'Sam: medication time',
  body: '1 dose at 8:00 AM.',
  patientId: 'sam',
  at: '2199-01-12T13:00:00.000Z',
  phoneTimeZone: 'America/New_York',
  canSnooze: true,
};
const UPDATE = {
  id: 'update',
  channel: 'updates',
  title: 'Sam',
  body: 'Luis added an entry.',
  patientId: null,
};

let localNotifications;
let handleForegroundEvent;
let handleBackgroundEvent;

function mockSettings({ authorizationStatus = 1, alarm = 1 }) {
  native.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    ...(isAndroid ? { android: { alarm } } : { ios: {} }),
  });
}

/** Schedules `notification`, and returns what the native module received for it. */
async function getNativeNotification(notification) {
  await localNotifications.scheduleNotification(notification);
  return native.createTriggerNotification.mock.lastCall[0];
}

beforeEach(() => {
  for (const method of Object.values(native).filter(jest.isMockFunction)) {
    method.mockReset().mockResolvedValue(null);
  }
  native.getChannels.mockResolvedValue([]);
  jest
    .spyOn(notifee, 'onForegroundEvent')
    .mockImplementation(handler => (handleForegroundEvent = handler));
  jest
    .spyOn(notifee, 'onBackgroundEvent')
    .mockImplementation(handler => (handleBackgroundEvent = handler));
  localNotifications = createLocalNotifications();
});

describe('permission', () => {
  test.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('authorizationStatus %i is "%s"', async (authorizationStatus, status) => {
    mockSettings({ authorizationStatus });
    expect(await localNotifications.getPermission()).toEqual({
      status,
      canScheduleExactly: true,
      hasBlockedChannel: false,
    });
  });

  test('only Android can lack the exact-alarm permission', async () => {
    mockSettings({ alarm: 0 });
    const { canScheduleExactly } = await localNotifications.getPermission();
    expect(canScheduleExactly).toBe(!isAndroid);
  });

  test.each([
    ['alerts', isAndroid],
    ['reminders', isAndroid],
    ['updates', false],
  ])('a blocked "%s" channel is reported: %s', async (id, expected) => {
    mockSettings({});
    native.getChannels.mockResolvedValue([{ id, blocked: true }]);
    const { hasBlockedChannel } = await localNotifications.getPermission();
    expect(hasBlockedChannel).toBe(expected);
  });
});

describe('scheduling and display', () => {
  test('a reminder is an exact trigger with the platform options', async () => {
    await localNotifications.scheduleNotification(REMINDER);
    const [notification, trigger] =
      native.createTriggerNotification.mock.lastCall;
    expect(trigger).toMatchObject({
      type: 0,
      timestamp: Date.parse(REMINDER.at),
      alarmManager: { type: 3 },
    });
    expect(notification[Platform.OS]).toMatchObject(
      isAndroid
        ? {
            channelId: 'reminders',
            smallIcon: 'ic_notification',
            visibility: 0,
          }
        : { sound: 'default', interruptionLevel: 'timeSensitive' },
    );
  });

  test('the channels are created once, on Android only', async () => {
    await localNotifications.scheduleNotification(REMINDER);
    await localNotifications.displayNotification(UPDATE);
    const createdIds = native.createChannels.mock.calls.flatMap(([channels]) =>
      channels.map(channel => channel.id),
    );
    expect(createdIds).toEqual(
      isAndroid ? ['reminders', 'alerts', 'updates'] : [],
    );
  });

  test('a reminder has the snooze action, which does not open the app', async () => {
    const { android, ios } = await getNativeNotification(REMINDER);
    const title = 'Remind me in 15 minutes';
    if (isAndroid) {
      expect(android.actions).toEqual([
        { title, pressAction: { id: 'snooze' } },
      ]);
    } else {
      expect(native.setNotificationCategories.mock.lastCall[0]).toMatchObject([
        {
          id: ios.categoryId,
          actions: [{ id: 'snooze', title, foreground: false }],
        },
      ]);
    }
  });

  test('a correction does not alert again', async () => {
    const notification = await getNativeNotification({
      ...REMINDER,
      isSilent: true,
    });
    expect(notification[Platform.OS]).toMatchObject(
      isAndroid ? { onlyAlertOnce: true } : { interruptionLevel: 'passive' },
    );
  });

  if (isAndroid) {
    test('the body is escaped in the big-text style', async () => {
      const { android } = await getNativeNotification({
        ...REMINDER,
        body: '<b>',
      });
      expect(android.style).toEqual({
        type: AndroidStyle.BIGTEXT,
        text: '&lt;b&gt;',
      });
    });
  }

  test('scheduleNotification rejects a past time', async () => {
    const at = '2020-01-01T00:00:00.000Z';
    await expect(
      localNotifications.scheduleNotification({ ...REMINDER, at }),
    ).rejects.toThrow('must be in the future');
  });

  test('text is escaped only on Android, which parses it as HTML', async () => {
    const { title } = await getNativeNotification({
      ...REMINDER,
      title: '<b>Sam',
    });
    expect(title).toBe(isAndroid ? '&lt;b&gt;Sam' : '<b>Sam');
  });

  test('listScheduled returns what was scheduled', async () => {
    const reminder = {
      ...REMINDER,
      title: "D'Andre & <Sam>",
      target: { homeParams: { doseTime: REMINDER.at } },
    };
    native.getTriggerNotifications.mockResolvedValue([
      { notification: await getNativeNotification(reminder) },
    ]);
    expect(await localNotifications.listScheduled()).toEqual([reminder]);
  });

  test('listDisplayed returns what was displayed without a patient', async () => {
    await localNotifications.displayNotification(UPDATE);
    const [notification] = native.displayNotification.mock.lastCall;
    native.getDisplayedNotifications.mockResolvedValue([
      { id: UPDATE.id, notification },
    ]);
    expect(await localNotifications.listDisplayed()).toEqual([UPDATE]);
  });

  test.each([
    ['cancelScheduled', 'cancelTriggerNotificationsWithIds', 2],
    ['cancelDisplayed', 'cancelDisplayedNotificationsWithIds', 1],
  ])('%s cancels only the given ids', async (name, iosName, androidType) => {
    await localNotifications[name](['a']);
    const method =
      native[isAndroid ? 'cancelAllNotificationsWithIds' : iosName];
    expect(method.mock.calls).toEqual([
      isAndroid ? [['a'], androidType, null] : [['a']],
    ]);
  });
});

describe('presses', () => {
  const listener = jest.fn();
  let detail;

  beforeEach(async () => {
    listener.mockClear();
    detail = { notification: await getNativeNotification(REMINDER) };
  });

  test('a foreground press reports the patient', async () => {
    localNotifications.subscribeToPresses(listener);
    await handleForegroundEvent({ type: EventType.PRESS, detail });
    expect(listener.mock.calls).toEqual([[{ patientId: 'sam' }]]);
  });

  test('a snooze as the initial notification is not a press', async () => {
    native.getInitialNotification.mockResolvedValue({
      ...detail,
      pressAction: { id: 'snooze' },
    });
    localNotifications.subscribeToPresses(listener);
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });

  test('a dismissal is not a press', async () => {
    localNotifications.subscribeToPresses(listener);
    await handleBackgroundEvent({ type: EventType.DISMISSED, detail });
    expect(listener).not.toHaveBeenCalled();
  });

  test('the initial notification is a press', async () => {
    native.getInitialNotification.mockResolvedValue(detail);
    localNotifications.subscribeToPresses(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[{ patientId: 'sam' }]]);
  });

  test('a press that is also the initial notification is reported once', async () => {
    native.getInitialNotification.mockResolvedValue(detail);
    localNotifications.subscribeToPresses(listener);
    await handleBackgroundEvent({ type: EventType.PRESS, detail });
    await flushPromises();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
