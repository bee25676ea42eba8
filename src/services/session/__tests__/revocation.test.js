import {
  createFamilyPhone,
  createSyncScenario,
} from '../../../../dev/testing/createSyncScenario';
import { flushPromises } from '../../../../dev/testing/promises';
import { selectSessionStatus, selectUser } from '../../../store/selectors';

jest.useFakeTimers();

const DELETE_ACCOUNT_REQUEST = /^DELETE \/me$/;
const SIGN_OUT_REQUEST = 'POST /auth/sign-out';

describe.each([
  ['account_deleted', session => session.deleteAccount()],
  ['signed_out_remotely', session => session.signOutOtherPhones()],
])('%s on another phone', (revocationReason, revoke) => {
  async function revokeWithQueuedMutation() {
    const scenario = await createSyncScenario();
    const { api, luis, phone } = scenario;
    const signOutListener = scenario.listenTo('signOut');
    await phone.setOnline(false);
    await scenario.saveMood();
    const otherPhone = createFamilyPhone(scenario);
    await otherPhone.services.lifecycle.launch();
    await otherPhone.services.session.completeSignIn(
      api.createSession(luis.id),
    );
    await revoke(otherPhone.services.session);
    await phone.setOnline(true);
    await flushPromises();
    return { ...scenario, signOutListener };
  }

  test('erases the records and the user', async () => {
    const { phone, patientId, luis } = await revokeWithQueuedMutation();
    expect(phone.dumpStorage()).not.toMatch(
      new RegExp(`${patientId}|${luis.email}`),
    );
  });

  test('emits signOut, which removes reminders and calendar events', async () => {
    const { signOutListener, luis } = await revokeWithQueuedMutation();
    expect(signOutListener.mock.calls).toMatchObject([[{ userId: luis.id }]]);
  });

  test('leaves a notice with the reason and the discarded mutations', async () => {
    const { phone } = await revokeWithQueuedMutation();
    await phone.restart();
    expect(phone.getNotices()).toMatchObject([
      { revocationReason, unsentCount: 1, unsentDoseCount: 0 },
    ]);
  });

  test('leaves no notice for the next user', async () => {
    const { phone, dana, signIn } = await revokeWithQueuedMutation();
    await signIn(dana);
    expect(phone.getNotices()).toEqual([]);
  });
});

describe('a lost response to the account deletion', () => {
  async function loseResponse() {
    const { phone } = await createSyncScenario();
    const endLoss = phone.dropResponses(DELETE_ACCOUNT_REQUEST);
    await phone.services.session.deleteAccount().catch(() => {});
    endLoss();
    return phone;
  }

  test('clears the phone on the next poll', async () => {
    const phone = await loseResponse();
    await phone.syncNow();
    expect(phone.select(selectUser)).toBeNull();
  });

  test('lets a retry succeed', async () => {
    const phone = await loseResponse();
    await expect(
      phone.services.session.deleteAccount(),
    ).resolves.toBeUndefined();
  });
});

describe('an offline sign-out', () => {
  async function signOutOffline() {
    const scenario = await createSyncScenario();
    await scenario.phone.setOnline(false);
    await scenario.phone.services.session.signOut();
    return scenario;
  }

  test('revokes and forgets the token on reconnect, also after a restart', async () => {
    const { phone, api } = await signOutOffline();
    await phone.restart();
    await phone.setOnline(true);
    expect(api.getRequests().at(-1)).toBe(SIGN_OUT_REQUEST);
    expect(await phone.adapters.secureStorage.getToken()).toBeNull();
  });

  test('stays signed out after a restart', async () => {
    const { phone } = await signOutOffline();
    await phone.restart();
    expect(phone.select(selectSessionStatus)).toBe('signedOut');
  });

  test('keeps the token of a sign-in that precedes the revocation', async () => {
    const { phone, dana, signIn } = await signOutOffline();
    await signIn(dana);
    await phone.setOnline(true);
    await phone.restart();
    expect(phone.select(selectSessionStatus)).toBe('signedIn');
  });
});
