import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeLocalNotifications } from '../../../../dev/fakes/localNotifications';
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
import { selectCurrentPatient, selectSettings } from '../../../store/selectors';

const REQUEST_TITLE = 'Get fever alerts and reminders';
const DENIED_TITLE = 'Notifications are off';

let family;
let localNotifications;
let phone;

async function openHome(initialState, platform = Platform.OS) {
  localNotifications = createFakeLocalNotifications({
    platform,
    clock: family.clock,
    initialState,
  });
  phone = await renderApp(family, { adapters: { localNotifications } });
}

async function openSettings() {
  await press('More', 'tab');
  await press(/^Settings/);
}

beforeEach(() => {
  family = createTestFamily();
});

describe('Home', () => {
  test('permission is requested also without a medication', async () => {
    await openHome({ permission: 'undetermined' });
    await press('Turn on');
    expect(localNotifications.getState().permission).toBe('granted');
    expect(screen.queryByText(REQUEST_TITLE)).toBeNull();
  });

  test('a grant schedules the reminders', async () => {
    family.addRecord(
      'medication',
      buildMedication('Mercaptopurine', TWICE_DAILY),
    );
    await openHome({ permission: 'undetermined' });
    await press('Turn on');
    expect(localNotifications.getScheduled()[0].title).toBe(
      'Sam: medication time',
    );
  });

  test("a denial offers the platform's notification settings", async () => {
    await openHome({ permission: 'undetermined', permissionAnswer: 'denied' });
    await press('Turn on');
    await press('Open settings');
    expect(
      Platform.OS === 'android'
        ? localNotifications.getState().openedSettings
        : phone.adapters.systemLinks.getCalls(),
    ).toHaveLength(1);
  });

  test('the warning is cleared when the permission is granted in device settings', async () => {
    await openHome({ permission: 'denied' });
    localNotifications.setPermissionAnswer('granted');
    await act(() => phone.services.lifecycle.enterForeground());
    await advanceTime();
    expect(screen.queryByText(DENIED_TITLE)).toBeNull();
  });

  test('a missing exact-alarm permission has a warning', async () => {
    await openHome({ canScheduleExactly: false }, 'android');
    expect(screen.getByText('Reminders may arrive late')).toBeOnTheScreen();
  });

  test('the exact-alarm warning opens the alarm settings', async () => {
    await openHome({ canScheduleExactly: false }, 'android');
    await press('Open settings');
    expect(localNotifications.getState().openedSettings).toEqual(['alarms']);
  });

  test('a blocked channel has a warning', async () => {
    await openHome({ hasBlockedChannel: true }, 'android');
    expect(screen.getByText('Some notifications are off')).toBeOnTheScreen();
  });

  test('"Not now" hides the warning', async () => {
    await openHome({ permission: 'denied' });
    await press('Not now');
    expect(screen.queryByText(DENIED_TITLE)).toBeNull();
  });

  test('a snoozed warning returns after a week', async () => {
    await openHome({ permission: 'denied' });
    await press('Not now');
    act(() => family.clock.advanceMinutes(7 * 24 * 60 + 1));
    await advanceTime();
    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
  });

  test("a press on a reminder opens that child's Home", async () => {
    const patientId = family.api.addPatient({
      ownerId: family.dana.id,
      name: 'Mateo',
    });
    family.api.addRecord({
      patientId,
      entityType: 'medication',
      fields: buildMedication('Mercaptopurine', { times: ['10:00'] }),
    });
    await openHome();
    await openSettings();
    act(() => family.clock.advanceMinutes(20));
    const [{ id }] = localNotifications.getDisplayed();
    await act(() => localNotifications.pressNotification(id));
    await advanceTime();
    expect(selectCurrentPatient(phone.store.getState()).name).toBe('Mateo');
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('Settings', () => {
  test.each([
    ['Reminders', 'remindersOn'],
    ['Caregiver updates', 'updatesOn'],
  ])('the "%s" switch changes %s', async (name, settingName) => {
    await openHome();
    await openSettings();
    await press(name, 'switch');
    expect(selectSettings(phone.store.getState())[settingName]).toBe(false);
  });

  test('a warning that was snoozed on Home still shows', async () => {
    await openHome({ permission: 'denied' });
    await press('Not now');
    await openSettings();
    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
  });

  test('turning a switch on requests the permission', async () => {
    await openHome({ permission: 'undetermined' });
    await openSettings();
    await press('Reminders', 'switch');
    await press('Reminders', 'switch');
    expect(localNotifications.getState().permission).toBe('granted');
  });
});
