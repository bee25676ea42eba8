import {
  createFamilyPhone,
  createSyncScenario,
} from '../../../../dev/testing/createSyncScenario';
import {
  ENTRIES_REQUEST,
  POLL_REQUEST,
  SYNC_REQUEST,
} from '../../../../dev/testing/requestPatterns';
import { TEST_NOW } from '../../../../dev/testing/createTestPhone';
import { flushPromises } from '../../../../dev/testing/promises';
import {
  selectIsSessionExpired,
  selectSessionStatus,
  selectSettings,
  selectUser,
} from '../../../store/selectors';

jest.useFakeTimers();

async function createExpiredScenario() {
  const scenario = await createSyncScenario();
  scenario.api.expireSessions();
  await scenario.saveMood();
  await flushPromises();
  return scenario;
}

test('a verified code starts a session that survives a restart', async () => {
  const scenario = await createSyncScenario();
  const phone = createFamilyPhone(scenario);
  const { email } = scenario.dana;
  await phone.services.lifecycle.launch();
  await phone.services.session.requestCode(email);
  await phone.services.session.verifyCode({
    email,
    code: scenario.api.getLastCode(email),
  });
  await phone.restart();
  expect(phone.select(selectSessionStatus)).toBe('signedIn');
});

test('the token is stored only in the keychain', async () => {
  const { phone } = await createSyncScenario();
  const token = await phone.adapters.secureStorage.getToken();
  expect(
    phone.dumpStorage() + JSON.stringify(phone.store.getState()),
  ).not.toContain(token);
});

test('a new display name is persisted', async () => {
  const { phone } = await createSyncScenario();
  await phone.services.session.updateDisplayName('Luis R.');
  await phone.restart();
  expect(phone.select(selectUser).displayName).toBe('Luis R.');
});

test('a 401 expires the session and keeps the queue across a restart', async () => {
  const { phone } = await createExpiredScenario();
  await phone.restart();
  expect(phone.select(selectIsSessionExpired)).toBe(true);
  expect(phone.getQueue()).toHaveLength(1);
});

test('the same user resumes the queue after a 401', async () => {
  const { signIn, getServerMoods } = await createExpiredScenario();
  await signIn();
  expect(getServerMoods()).toHaveLength(1);
});

test("another user's sign-in discards the queue and emits signOut", async () => {
  const { dana, luis, signIn, getServerMoods, listenTo } =
    await createExpiredScenario();
  const listener = listenTo('signOut');
  await signIn(dana);
  expect(getServerMoods()).toEqual([]);
  expect(listener.mock.calls).toEqual([[{ userId: luis.id }]]);
});

test('the queue identifies its owner when the stored user is corrupt', async () => {
  const { phone, storage, signIn, getServerMoods } =
    await createExpiredScenario();
  await storage.setItem('core/user', '{"id');
  await phone.restart();
  await signIn();
  expect(getServerMoods()).toHaveLength(1);
});

test('an offline sign-out clears storage', async () => {
  const { phone, patientId, luis, saveMood } = await createSyncScenario();
  await phone.setOnline(false);
  await saveMood();
  await phone.services.session.signOut();
  expect(phone.dumpStorage()).not.toMatch(
    new RegExp(`${patientId}|${luis.id}`),
  );
});

test('sign-out revokes the token', async () => {
  const { phone, api } = await createSyncScenario();
  const revokeToken = jest.fn();
  api.setRoute('POST /auth/sign-out', revokeToken);
  const token = await phone.adapters.secureStorage.getToken();
  await phone.services.session.signOut();
  expect(revokeToken.mock.calls).toMatchObject([[{ token }]]);
});

test('sign-out resets the settings', async () => {
  const { phone } = await createSyncScenario();
  await phone.services.settings.updateSettings({ showMedicationNames: true });
  await phone.services.session.signOut();
  await phone.restart();
  expect(phone.select(selectSettings).showMedicationNames).toBe(false);
});

test.each([
  ['poll', POLL_REQUEST],
  ['sync', SYNC_REQUEST],
  ['entries', ENTRIES_REQUEST],
])(
  'a %s response that arrives after sign-out stores nothing',
  async (title, pattern) => {
    const { phone, patientId, addRecord, saveMood } =
      await createSyncScenario();
    const heldResponse = phone.holdNextResponse(pattern);
    addRecord('moodEntry', { score: 1, at: TEST_NOW });
    await saveMood();
    const sync = phone.syncNow();
    const releaseResponse = await heldResponse;
    await phone.services.session.signOut();
    releaseResponse();
    await sync;
    expect(
      phone.dumpStorage() + JSON.stringify(phone.store.getState()),
    ).not.toContain(patientId);
  },
);

test('account deletion clears the phone', async () => {
  const { phone } = await createSyncScenario();
  await phone.services.session.deleteAccount();
  expect(phone.select(selectUser)).toBeNull();
});

test('a refused account deletion keeps the session', async () => {
  const { phone, dana, signIn } = await createSyncScenario();
  await signIn(dana);
  await expect(phone.services.session.deleteAccount()).rejects.toMatchObject({
    code: 'transfer_required',
  });
  expect(phone.select(selectSessionStatus)).toBe('signedIn');
});

test('a token without a stored user is discarded', async () => {
  const scenario = await createSyncScenario();
  const { secureStorage } = scenario.phone.adapters;
  const phone = createFamilyPhone(scenario, { secureStorage });
  await phone.services.lifecycle.enterForeground();
  expect(phone.select(selectSessionStatus)).toBe('signedOut');
  expect(await secureStorage.getToken()).toBeNull();
});
