import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeSecureStorage } from '../../dev/fakes/secureStorage';
import {
  TEST_NOW,
  advanceTime,
  createTestFamily,
  fill,
  press,
  renderApp,
} from '../../dev/testing/renderApp';
import { selectPendingMutations } from '../store/selectors';

function addSecondPatient(family) {
  return family.api.addPatient({
    ownerId: family.dana.id,
    name: 'Mateo',
    dateOfBirth: '2022-05-01',
    allergies: [],
    timeZone: 'America/New_York',
  });
}

function FailingPicker() {
  throw new Error('Render failure');
}

async function openMoodForm() {
  await press('Track', 'tab');
  await press(/Add (a )?mood/);
}

describe('navigation', () => {
  test('switching patient keeps the selected tab', async () => {
    const family = createTestFamily();
    addSecondPatient(family);
    await renderApp(family);
    await press('Track', 'tab');

    await press('Sam, switch child');
    await press(/^Mateo, \d+ years$/);

    expect(
      screen.getByRole('button', { name: 'Mateo, switch child' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Track' })).toBeSelected();
  });

  test("a notification press opens that patient's Home", async () => {
    const family = createTestFamily();
    const patientId = addSecondPatient(family);
    const { adapters } = await renderApp(family);
    await press('Track', 'tab');
    await adapters.localNotifications.displayNotification({
      id: 'alert',
      patientId,
    });

    act(() => {
      adapters.localNotifications.pressNotification('alert');
    });
    await advanceTime();

    expect(screen.getByRole('button', { name: /^Mateo/ })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('removal of the open patient closes a changed form and returns to Patients', async () => {
    const family = createTestFamily();
    await renderApp(family, { user: family.luis });
    await openMoodForm();
    await fill('Note (optional)', 'Tired');

    family.api.removeMember({
      patientId: family.patientId,
      userId: family.luis.id,
    });
    await advanceTime(6000);

    expect(
      screen.getByText('Add your child or accept an invitation.'),
    ).toBeOnTheScreen();
  });
});

describe('forms', () => {
  test('declining to discard a changed form keeps the input', async () => {
    await renderApp(createTestFamily());
    await openMoodForm();
    await fill('Note (optional)', 'Tired');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(
      'Tired',
    );
  });

  test('three presses of Save create one record', async () => {
    const family = createTestFamily();
    await renderApp(family);
    await openMoodForm();
    await press('Good', 'radio');

    const saveButton = screen.getByRole('button', { name: 'Save mood' });
    [1, 2, 3].forEach(() => fireEvent.press(saveButton));
    await advanceTime();

    expect(family.api.getRecords(family.patientId, 'moodEntry')).toHaveLength(
      1,
    );
  });

  test('a storage failure is shown and keeps the input', async () => {
    const { adapters } = await renderApp(createTestFamily());
    await openMoodForm();
    await press('Good', 'radio');
    adapters.keyValueStorage.setFull(true);

    await press('Save mood');

    expect(screen.getByText(/free up some space/i)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
  });
});

describe('recovery', () => {
  test('a restart after a render error keeps the queue', async () => {
    const family = createTestFamily();
    const { services, store } = await renderApp(family, {
      adapters: { DateTimePicker: FailingPicker },
    });
    family.api.setOnline(false);
    await act(() =>
      services.records.createRecord({
        patientId: family.patientId,
        entityType: 'moodEntry',
        fields: { score: 4, at: TEST_NOW },
      }),
    );
    const consoleError = jest
      .spyOn(console, 'error')
      .mockImplementation(() => {});
    await press('Schedule', 'tab');
    await press('Add an appointment');
    await press(/^Starts, date/);
    consoleError.mockRestore();

    await press('Restart Goldcrest');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    expect(selectPendingMutations(store.getState())).toHaveLength(1);
  });

  test('a retry after a locked keychain shows the sign-in screen', async () => {
    const secureStorage = createFakeSecureStorage();
    secureStorage.setLocked(true);
    await renderApp(createTestFamily(), {
      user: null,
      adapters: { secureStorage },
    });
    secureStorage.setLocked(false);

    await press('Try again');

    expect(
      screen.getByRole('button', { name: 'E-mail me a code' }),
    ).toBeOnTheScreen();
  });
});
