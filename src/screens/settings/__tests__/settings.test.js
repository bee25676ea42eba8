import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createTestFamily,
  fill,
  press,
  renderApp,
  TEST_NOW,
} from '../../../../dev/testing/renderApp';
import {
  selectPendingMutations,
  selectSettings,
  selectUser,
} from '../../../store/selectors';

let family;

beforeEach(() => {
  family = createTestFamily();
});

async function openSettings(options) {
  const phone = await renderApp(family, options);
  await press('More', 'tab');
  await press(/^Settings/);
  return phone;
}

test('the Care Team row prompts for a provider while there is none', async () => {
  await renderApp(family);
  await press('More', 'tab');
  expect(screen.getByText('2 caregivers · Add a provider')).toBeOnTheScreen();
});

test('More names the fever instructions while they are missing', async () => {
  await renderApp(family);
  await press('More', 'tab');
  expect(screen.getByText('Fever instructions')).toBeOnTheScreen();
});

test('choosing a temperature unit stores it', async () => {
  const { store } = await openSettings();
  await press('°C', 'radio');
  expect(selectSettings(store.getState()).temperatureUnit).toBe('C');
});

test('a changed display name is shown', async () => {
  await openSettings();
  await press(/^Change your name/);
  await fill('Your name', 'Mom');
  await press('Save name');
  expect(
    screen.getByRole('button', { name: /^Change your name, Mom/ }),
  ).toBeOnTheScreen();
});

describe('signing out', () => {
  test('returns to an empty sign-in form', async () => {
    await openSettings();
    await press('Sign out');
    await press('Sign out of this phone');
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('');
  });

  async function requestSignOutWithQueuedMutation() {
    const { services, store } = await openSettings();
    family.api.setOnline(false);
    services.records.createRecord({
      patientId: family.patientId,
      entityType: 'moodEntry',
      fields: { score: 4, at: TEST_NOW },
    });
    await advanceTime();
    await press('Sign out');
    return store;
  }

  test('warns of a queued mutation', async () => {
    await requestSignOutWithQueuedMutation();
    expect(screen.getByText(/^1 entry has not reached/)).toBeOnTheScreen();
  });

  test('keeps the queue after a cancellation', async () => {
    const store = await requestSignOutWithQueuedMutation();
    await press('Stay signed in');
    expect(selectPendingMutations(store.getState())).toHaveLength(1);
  });
});

test('signing out the other phones states their number', async () => {
  family.api.createSession(family.dana.id);
  await openSettings();
  await press(/^Sign out my other phones/);
  await press('Sign them out');
  expect(screen.getByText('Signed out 1 other phone')).toBeOnTheScreen();
});

describe('deleting the account', () => {
  test('opens Care Team for an owner with other caregivers', async () => {
    await openSettings();
    await press('Delete account');
    await press('Open Care Team');
    expect(
      screen.getByRole('button', { name: 'Options for Luis' }),
    ).toBeOnTheScreen();
  });

  test('names the patient that is deleted with it', async () => {
    family.api.removeMember({
      patientId: family.patientId,
      userId: family.luis.id,
    });
    await openSettings();
    await press('Delete account');
    expect(screen.getByText(/only caregiver of Sam/)).toBeOnTheScreen();
  });

  describe('when a child becomes the user’s alone during the confirmation', () => {
    beforeEach(async () => {
      await openSettings({ user: family.luis });
      await press('Delete account');
      const { patientId, dana, luis } = family;
      const { id } = family.api
        .getRecords(patientId, 'membership')
        .find(({ userId }) => userId === luis.id);
      family.api.updateRecord({ patientId, id, fields: { role: 'owner' } });
      family.api.removeMember({ patientId, userId: dana.id });
      await press('Delete my account');
    });

    test('says that nothing was deleted', () => {
      expect(screen.getByText(/^Nothing was deleted/)).toBeOnTheScreen();
    });

    test('names the child in the next confirmation', async () => {
      await press('OK');
      await press('Delete account');
      expect(screen.getByText(/only caregiver of Sam/)).toBeOnTheScreen();
    });
  });

  test.each([
    [true, undefined],
    [false, 'Luis'],
  ])('with isOnline %s leaves the user %s', async (isOnline, expectedName) => {
    const { store } = await openSettings({ user: family.luis });
    family.api.setOnline(isOnline);
    await press('Delete account');
    await press('Delete my account');
    expect(selectUser(store.getState())?.displayName).toBe(expectedName);
  });
});

test('a failed passkey list can be retried', async () => {
  await openSettings();
  family.api.setOnline(false);
  await press(/^Passkeys/);
  family.api.setOnline(true);
  await press('Try again');
  expect(screen.getByText('No passkeys yet')).toBeOnTheScreen();
});
