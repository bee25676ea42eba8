import { readBody } from './createApiClient';

/** @import { RequestBody, Schemas } from './types' */

const PASSKEY_PATH = '/auth/passkey';

/**
 * Starts a WebAuthn registration.
 * @returns {Promise<Schemas['PasskeyOptions']>}
 */
export async function requestRegistrationOptions(apiClient) {
  const response = await apiClient.post(`${PASSKEY_PATH}/registration-options`);
  return readBody(response, body => body.options);
}

/**
 * Stores a new passkey.
 * @param {RequestBody<'/auth/passkey/registration', 'post'>} registration
 * @returns {Promise<Schemas['Passkey']>}
 */
export async function submitRegistration(apiClient, registration) {
  const response = await apiClient.post(
    `${PASSKEY_PATH}/registration`,
    registration,
  );
  return readBody(response, body => body.id);
}

/**
 * Starts a WebAuthn assertion.
 * @returns {Promise<Schemas['PasskeyOptions']>}
 */
export async function requestAuthenticationOptions(apiClient) {
  const response = await apiClient.post(
    `${PASSKEY_PATH}/authentication-options`,
  );
  return readBody(response, body => body.options);
}

/**
 * Exchanges a WebAuthn assertion for a session.
 * @param {RequestBody<'/auth/passkey/authentication', 'post'>} assertion
 * @returns {Promise<Schemas['SignInResult']>}
 */
export async function submitAuthentication(apiClient, assertion) {
  const response = await apiClient.post(
    `${PASSKEY_PATH}/authentication`,
    assertion,
  );
  return readBody(response, body => body.token && body.user);
}

/**
 * Fetches the user's passkeys.
 * @returns {Promise<Schemas['Passkey'][]>}
 */
export async function fetchPasskeys(apiClient) {
  const response = await apiClient.get(`${PASSKEY_PATH}/credentials`);
  return readBody(response, body => body.passkeys).passkeys;
}

/**
 * Deletes one of the user's passkeys from the server.
 * @param {Schemas['Passkey']['id']} passkeyId
 */
export async function deletePasskey(apiClient, passkeyId) {
  await apiClient.delete(
    `${PASSKEY_PATH}/credentials/${encodeURIComponent(passkeyId)}`,
  );
}
