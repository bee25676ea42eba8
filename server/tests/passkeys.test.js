import { describe, expect, test } from 'vitest';
import { createApiClient, getOutcome } from './support/apiClient.js';
import {
  buildAuthentication,
  buildRegistration,
  createSoftwareAuthenticator,
} from './support/softwareAuthenticator.js';
import { setUpTestServer } from './support/testServer.js';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`;

const server = setUpTestServer({
  config: {
    appleAppIds: ['ABCDE12345.org.goldcrest.app'],
    androidCertificateFingerprints: [FINGERPRINT],
  },
});

async function register(client, authenticator) {
  return client.request(
    'POST',
    '/auth/passkey/registration',
    await buildRegistration(client, authenticator),
  );
}

async function createUserWithPasskey(options) {
  const client = await server.createUser();
  const authenticator = createSoftwareAuthenticator(options);
  const { body: passkey } = await register(client, authenticator);
  return {
    client,
    authenticator,
    passkey,
    assertion: await buildAuthentication(server.anonymous, authenticator),
  };
}

function authenticate(assertion) {
  return server.anonymous.request(
    'POST',
    '/auth/passkey/authentication',
    assertion,
  );
}

describe('registration', () => {
  test('requires a discoverable credential with user verification, for ES256 or RS256', async () => {
    const client = await server.createUser();

    const { body } = await client.request(
      'POST',
      '/auth/passkey/registration-options',
    );

    expect(body.options).toMatchObject({
      authenticatorSelection: {
        residentKey: 'required',
        userVerification: 'required',
      },
      pubKeyCredParams: [{ alg: -7 }, { alg: -257 }],
    });
  });

  test('excludes the user’s existing credentials', async () => {
    const { client, authenticator } = await createUserWithPasskey();

    const { body } = await client.request(
      'POST',
      '/auth/passkey/registration-options',
    );

    expect(body.options.excludeCredentials).toMatchObject([
      { id: authenticator.credentialId },
    ]);
  });

  test.each([
    ['another origin', { origin: 'https://example.org' }],
    ['no user verification', { isUserVerified: false }],
  ])('rejects a credential with %s', async (title, options) => {
    const response = await register(
      await server.createUser(),
      createSoftwareAuthenticator(options),
    );

    expect(getOutcome(response)).toBe('passkey_rejected');
  });

  test('rejects a credential that is registered to another user', async () => {
    const { authenticator } = await createUserWithPasskey();

    expect(
      getOutcome(await register(await server.createUser(), authenticator)),
    ).toBe('passkey_rejected');
  });
});

describe('authentication', () => {
  test.each(['http://localhost:5173', 'https://localhost', ANDROID_ORIGIN])(
    'signs in from origin %s',
    async origin => {
      const { client, assertion } = await createUserWithPasskey({ origin });

      const { body } = await authenticate(assertion);

      expect(
        (await createApiClient(server.url, body).request('GET', '/me')).body
          .user,
      ).toEqual(client.user);
    },
  );

  test('sets lastUsedAt', async () => {
    const { client, passkey, assertion } = await createUserWithPasskey();

    await authenticate(assertion);

    const { body } = await client.request('GET', '/auth/passkey/credentials');
    expect(body.passkeys).toEqual([
      { ...passkey, lastUsedAt: expect.any(String) },
    ]);
  });

  test('accepts an assertion once, also for concurrent requests', async () => {
    const { assertion } = await createUserWithPasskey();

    const responses = await Promise.all([
      authenticate(assertion),
      authenticate(assertion),
    ]);

    expect(responses.map(getOutcome).sort()).toEqual([200, 'passkey_rejected']);
  });

  test('rejects a challenge after 5 minutes', async () => {
    const { assertion } = await createUserWithPasskey();
    server.advanceMinutes(5);

    expect(getOutcome(await authenticate(assertion))).toBe('passkey_rejected');
  });

  test('rejects a signature by another key', async () => {
    const { authenticator } = await createUserWithPasskey();
    const assertion = await buildAuthentication(
      server.anonymous,
      createSoftwareAuthenticator(),
    );
    Object.assign(assertion.credential, {
      id: authenticator.credentialId,
      rawId: authenticator.credentialId,
    });

    expect(getOutcome(await authenticate(assertion))).toBe('passkey_rejected');
  });

  test('rejects a removed passkey', async () => {
    const { client, passkey, assertion } = await createUserWithPasskey();
    await client.request('DELETE', `/auth/passkey/credentials/${passkey.id}`);

    expect(getOutcome(await authenticate(assertion))).toBe('passkey_rejected');
  });
});

describe('domain association', () => {
  test('lists the configured iOS apps', async () => {
    const { body } = await server.anonymous.request(
      'GET',
      '/.well-known/apple-app-site-association',
    );

    expect(body).toEqual({
      webcredentials: { apps: ['ABCDE12345.org.goldcrest.app'] },
    });
  });

  test('lists the configured Android certificates', async () => {
    const { body } = await server.anonymous.request(
      'GET',
      '/.well-known/assetlinks.json',
    );

    expect(body).toEqual([
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: 'org.goldcrest.app',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });
});
