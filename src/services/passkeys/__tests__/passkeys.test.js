import { createFakePasskeyAuthenticator } from '../../../../dev/fakes/passkeyAuthenticator';
import {
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';
import { selectSettings, selectUser } from '../../../store/selectors';

const CHALLENGE = { challengeId: 'challenge-1', options: { challenge: 'abc' } };

let family;
let passkeyAuthenticator;

beforeEach(() => {
  family = createTestFamily();
  passkeyAuthenticator = createFakePasskeyAuthenticator({
    credentialIds: ['credential-1'],
  });
  family.api.setRoute(
    'POST /auth/passkey/registration-options',
    () => CHALLENGE,
  );
  family.api.setRoute(
    'POST /auth/passkey/authentication-options',
    () => CHALLENGE,
  );
});

const acceptAccount = () => true;
const createPhone = user =>
  createTestPhone(family, { user, adapters: { passkeyAuthenticator } });

describe('signInWithPasskey', () => {
  test('sends the challenge id, the credential and the device token', async () => {
    const handler = jest.fn(() => family.api.createSession(family.dana.id));
    family.api.setRoute('POST /auth/passkey/authentication', handler);
    const { services, adapters } = await createPhone(null);
    await services.passkeys.signInWithPasskey(acceptAccount);
    expect(handler.mock.calls[0][0].body).toMatchObject({
      challengeId: 'challenge-1',
      credential: { id: 'credential-1' },
      deviceToken: await adapters.pushGateway.register(),
    });
  });

  test('starts the session without a passkey offer', async () => {
    family.api.setRoute('POST /auth/passkey/authentication', () =>
      family.api.createSession(family.dana.id),
    );
    const { services, store } = await createPhone(null);
    await services.passkeys.signInWithPasskey(acceptAccount);
    expect(selectUser(store.getState()).id).toBe(family.dana.id);
    expect(selectSettings(store.getState()).hasOfferedPasskey).toBe(true);
  });

  test('resolves to false after a cancellation', async () => {
    const { services } = await createPhone(null);
    passkeyAuthenticator.setNextOutcome('cancelled');
    await expect(
      services.passkeys.signInWithPasskey(acceptAccount),
    ).resolves.toBe(false);
  });

  test.each(['no_credentials', 'not_supported', 'failed'])(
    'the error for %s points to the e-mailed code',
    async errorCode => {
      const { services } = await createPhone(null);
      passkeyAuthenticator.setNextOutcome(errorCode);
      await expect(
        services.passkeys.signInWithPasskey(acceptAccount),
      ).rejects.toThrow(/e-mailed code/);
    },
  );
});

describe('registerPasskey', () => {
  test('sends no registration after a cancellation', async () => {
    const { services } = await createPhone(family.dana);
    passkeyAuthenticator.setNextOutcome('cancelled');
    await expect(
      services.passkeys.registerPasskey('iPhone'),
    ).resolves.toBeNull();
    expect(family.api.getRequests()).not.toContain(
      'POST /auth/passkey/registration',
    );
  });

  test('ends the offer if the phone already has a passkey', async () => {
    const { services, store } = await createPhone(family.dana);
    await services.settings.updateSettings({ hasOfferedPasskey: false });
    passkeyAuthenticator.setNextOutcome('already_registered');
    await expect(services.passkeys.registerPasskey('iPhone')).rejects.toThrow(
      /already has a passkey/,
    );
    expect(selectSettings(store.getState()).hasOfferedPasskey).toBe(true);
  });
});
