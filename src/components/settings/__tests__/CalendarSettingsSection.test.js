import { act, screen } from '@testing-library/react-native';
import {
  buildAppointment,
  createTestCalendar,
} from '../../../../dev/testing/carePlans';
import {
  TWICE_DAILY,
  buildMedication,
} from '../../../../dev/testing/doseFixtures';
import {
  advanceTime,
  createTestFamily,
  press,
  renderApp,
} from '../../../../dev/testing/renderApp';

const TOGGLE_NAME = 'Save to my calendar';

let family;
let deviceCalendar;
let phone;

const getToggle = () => screen.getByRole('switch', { name: TOGGLE_NAME });
const pressToggle = () => press(TOGGLE_NAME, 'switch');
const listCalendarIds = () =>
  new Set(deviceCalendar.getEvents().map(event => event.calendarId));

async function openSettings(calendarState) {
  family = createTestFamily();
  family.addRecord(
    'medication',
    buildMedication('Mercaptopurine', TWICE_DAILY),
  );
  family.addRecord('appointment', buildAppointment());
  deviceCalendar = createTestCalendar(calendarState);
  phone = await renderApp(family, { adapters: { deviceCalendar } });
  await press('More', 'tab');
  await press(/^Settings/);
}

async function turnSyncOn() {
  await pressToggle();
  await press(/^Family/);
}

async function returnToApp() {
  await act(() => phone.services.lifecycle.enterForeground());
  await advanceTime();
}

describe('turning sync on', () => {
  test('only writable calendars are offered', async () => {
    await openSettings();
    await pressToggle();
    expect(screen.getByText('Personal')).toBeOnTheScreen();
    expect(screen.queryByText('Holidays')).toBeNull();
  });

  test('a chosen calendar shows what is saved, where and when', async () => {
    await openSettings();
    await turnSyncOn();
    expect(getToggle()).toBeChecked();
    expect(
      screen.getByText('1 appointment and 14 dose times'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Family · /)).toBeOnTheScreen();
    expect(screen.getByText('Last synced just now')).toBeOnTheScreen();
  });

  test('closing the list leaves sync off', async () => {
    await openSettings();
    await pressToggle();
    await press('Close');
    expect(getToggle()).not.toBeChecked();
    expect(deviceCalendar.getEvents()).toEqual([]);
  });

  test('a denied permission reverts the toggle with a note', async () => {
    await openSettings({ permissionAnswer: 'denied' });
    await pressToggle();
    expect(getToggle()).not.toBeChecked();
    expect(screen.getByText(/can’t use your calendar/)).toBeOnTheScreen();
  });

  test('the denial note opens the device settings', async () => {
    await openSettings({ permissionAnswer: 'denied' });
    await pressToggle();
    await press('Open device settings');
    expect(phone.adapters.systemLinks.getCalls()).toHaveLength(1);
  });

  test('the note is cleared when the permission is granted in device settings', async () => {
    await openSettings({ permissionAnswer: 'denied' });
    await pressToggle();
    deviceCalendar.setPermissionAnswer('granted');
    await returnToApp();
    expect(screen.queryByText(/can’t use your calendar/)).toBeNull();
  });

  test('without a writable calendar the toggle reverts with a note', async () => {
    await openSettings({ calendars: [] });
    await pressToggle();
    expect(getToggle()).not.toBeChecked();
    expect(screen.getByText('No calendar to save to')).toBeOnTheScreen();
  });

  test('a long run shows its progress', async () => {
    await openSettings();
    const { saveEvent } = deviceCalendar.library;
    deviceCalendar.library.saveEvent = (...args) =>
      deviceCalendar.getEvents().length < 5
        ? saveEvent(...args)
        : new Promise(() => {});
    await turnSyncOn();
    expect(
      screen.getByText('Updating your calendar: 5 of 15'),
    ).toBeOnTheScreen();
  });
});

describe('while sync is on', () => {
  beforeEach(async () => {
    await openSettings();
    await turnSyncOn();
  });

  test('the Calendar row moves the events to another calendar', async () => {
    await press(/^Calendar/);
    await press(/^Personal/);
    expect(listCalendarIds()).toEqual(new Set(['1']));
  });

  test('"Show medication names" renames the dose events', async () => {
    await press('Show medication names', 'switch');
    expect(deviceCalendar.getEvents()[0].title).toBe(
      'Sam: Mercaptopurine 50 mg',
    );
  });

  test('a revoked permission has a note', async () => {
    deviceCalendar.setPermissionAnswer('denied');
    await returnToApp();
    expect(
      screen.getByText('Calendar access was turned off'),
    ).toBeOnTheScreen();
  });

  test('a target that disappeared can be replaced from its note', async () => {
    deviceCalendar.setCalendars(
      deviceCalendar.getState().calendars.slice(0, 1),
    );
    await returnToApp();
    await press('Choose a calendar');
    await press(/^Personal/);
    expect(listCalendarIds()).toEqual(new Set(['1']));
    expect(screen.queryByText(/no longer available/)).toBeNull();
  });

  test('a failed run can be retried from its note', async () => {
    jest
      .spyOn(deviceCalendar.library, 'findCalendars')
      .mockRejectedValueOnce(new Error('error finding calendars'));
    await returnToApp();
    await press('Try again');
    expect(screen.queryByText('Some events are out of date')).toBeNull();
  });

  test('turning it off without permission says that events remain', async () => {
    deviceCalendar.setPermissionAnswer('denied');
    await pressToggle();
    expect(getToggle()).not.toBeChecked();
    expect(
      screen.getByText('Some events are still in your calendar'),
    ).toBeOnTheScreen();
  });
});

describe('after calendar access was revoked', () => {
  beforeEach(async () => {
    await openSettings();
    await turnSyncOn();
    deviceCalendar.setPermissionAnswer('denied');
  });

  test('a failed attempt to turn sync on again says that events remain', async () => {
    await pressToggle();
    await pressToggle();
    expect(
      screen.getByText('Some events are still in your calendar'),
    ).toBeOnTheScreen();
  });

  test('the sign-out question says that events stay', async () => {
    await press(/^Sign out$/);
    expect(
      screen.getByText(/Its events stay in your calendar/),
    ).toBeOnTheScreen();
  });

  test('the removal notice says that events remain', async () => {
    family.api.removeMember({ ...family, userId: family.dana.id });
    await returnToApp();
    expect(
      screen.getByText(/Its events are still in your calendar/),
    ).toBeOnTheScreen();
  });
});
