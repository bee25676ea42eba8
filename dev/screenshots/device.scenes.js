import { expect, test } from '../playwright/fixtures.js';
import { openFromMore, pressRow } from '../playwright/teamScreens.js';
import { capture } from './capture.js';

const ACCOUNT_NAME = 'dana.rivera.whitfield@students.example-university.edu';
const LONG_CALENDARS = [
  { id: '1', title: ACCOUNT_NAME, color: '#1B76D2', isPrimary: true },
  {
    id: '2',
    title: 'Family, grandparents and everyone who helps on clinic days',
    color: '#E8912D',
  },
].map(calendar => ({
  ...calendar,
  accountName: ACCOUNT_NAME,
  isWritable: true,
}));

const pressToggle = ({ page }) =>
  page.getByRole('switch', { name: 'Save to my calendar' }).click();
const returnToApp = phone => phone.call('services.lifecycle.enterForeground');

async function captureState(phone, text, name, options) {
  await expect(phone.getText(text).first()).toBeVisible();
  await capture(phone, name, options);
}

/** Makes a method of a fake reject from now on. `path` starts at the adapters. */
function failMethod({ page }, path) {
  return page.evaluate(keys => {
    const owner = keys
      .slice(0, -1)
      .reduce((object, key) => object[key], window.goldcrest.adapters);
    owner[keys.at(-1)] = () => Promise.reject(new Error('Simulated failure'));
  }, path.split('.'));
}

test('calendar setup', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await openFromMore(phone, 'Settings');
  await capture(phone, 'calendar-off');

  await pressToggle(phone);
  await captureState(phone, 'Save to which calendar?', 'calendar-choice', {
    hasVariants: true,
  });

  // The run waits after its ninth event until `resumeSaving` is called.
  await phone.page.evaluate(() => {
    const { library, getEvents } = window.goldcrest.adapters.deviceCalendar;
    const { saveEvent } = library;
    const resumed = new Promise(resolve => (window.resumeSaving = resolve));
    library.saveEvent = async (...args) => {
      await (getEvents().length >= 9 && resumed);
      return saveEvent(...args);
    };
  });
  await pressRow(phone, 'Family');
  await captureState(phone, /^Updating your calendar/, 'calendar-progress');

  await phone.page.evaluate(() => window.resumeSaving());
  await captureState(phone, /^Last synced/, 'calendar-on', {
    hasVariants: true,
  });
});

test('calendar with long names', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('Dana', {
    deviceState: { calendar: { calendars: LONG_CALENDARS } },
  });
  await openFromMore(phone, 'Settings');
  await pressToggle(phone);
  await captureState(phone, /^Family/, 'calendar-choice-long');
  await pressRow(phone, 'Family');
  await captureState(phone, /^Last synced/, 'calendar-on-long');
});

test('calendar setup problems', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('Dana', {
    deviceState: { calendar: { permissionAnswer: 'denied', calendars: [] } },
  });
  await openFromMore(phone, 'Settings');
  await pressToggle(phone);
  await captureState(phone, /can’t use your calendar/, 'calendar-denied', {
    hasVariants: true,
  });

  await phone.call('adapters.deviceCalendar.setPermissionAnswer', 'granted');
  await returnToApp(phone);
  await captureState(phone, 'No calendar to save to', 'calendar-none-writable');
});

test('calendar sync problems', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  const setPermission = answer =>
    phone.call('adapters.deviceCalendar.setPermissionAnswer', answer);
  await openFromMore(phone, 'Settings');
  await pressToggle(phone);
  await pressRow(phone, 'Family');
  await expect(phone.getText(/^Last synced/).first()).toBeVisible();

  const { calendars } = await phone.call('adapters.deviceCalendar.getState');
  await phone.call('adapters.deviceCalendar.setCalendars', [calendars[0]]);
  await returnToApp(phone);
  await captureState(phone, /no longer available/, 'calendar-missing');

  await phone.call('adapters.deviceCalendar.setCalendars', calendars);
  await phone.call('services.calendar.syncCalendar');
  await failMethod(phone, 'deviceCalendar.library.saveEvent');
  await phone.page.getByRole('switch', { name: /^Show medication/ }).click();
  await captureState(phone, 'Some events are out of date', 'calendar-failed');

  await setPermission('denied');
  await returnToApp(phone);
  await captureState(phone, /access was turned off/, 'calendar-revoked');
  await phone.press('Back');
  await phone.openTab('Home');
  await captureState(phone, /calendar is out of date/, 'home-calendar-stale', {
    hasVariants: true,
  });
  await pressRow(phone, 'Your calendar is out of date');

  await pressToggle(phone);
  await captureState(phone, /to remove them/, 'calendar-removal-blocked');

  await failMethod(phone, 'deviceCalendar.library.removeEvent');
  await setPermission('granted');
  await returnToApp(phone);
  await captureState(phone, /couldn’t remove/, 'calendar-removal-failed');
});

test('notification permission', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('Dana', {
    deviceState: {
      notifications: { permission: 'undetermined', permissionAnswer: 'denied' },
    },
  });
  await captureState(phone, /^Get fever alerts/, 'notifications-request', {
    hasVariants: true,
  });

  await phone.press('Turn on');
  await captureState(phone, 'Notifications are off', 'notifications-denied', {
    hasVariants: true,
  });

  await openFromMore(phone, 'Settings');
  await capture(phone, 'notifications-denied-settings');
});

test('notification problems on Android', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('Dana', {
    deviceState: {
      platform: 'android',
      notifications: { canScheduleExactly: false },
    },
  });
  await captureState(phone, /may arrive late/, 'notifications-inexact');

  await failMethod(phone, 'localNotifications.listScheduled');
  await returnToApp(phone);
  await captureState(phone, /aren’t set/, 'notifications-failed');

  await phone.call('adapters.localNotifications.setAndroidSettings', {
    hasBlockedChannel: true,
  });
  await returnToApp(phone);
  await captureState(phone, /^Some notifications/, 'notifications-channel');
});
