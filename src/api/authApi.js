import { formatAuthorization, readBody } from './createApiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** Asks the server to e-mail a sign-in code. */
export async function requestCode(apiClient, email) {
  await apiClient.post('/auth/code', { email });
}

/**
 * Exchanges an e-mailed code for a session.
 * @returns {Promise<Schemas['SignInResult']>}
 */
export async function verifyCode(apiClient, { email, code, deviceToken }) {
  const response = await apiClient.post('/auth/verify', {
    email,
    code,
    deviceToken,
  });
  return readBody(response, body => body.token && body.user);
}

/** Revokes `token`, which need not be the current one. */
export async function revokeToken(apiClient, token) {
  await apiClient.post('/auth/sign-out', undefined, {
    headers: { Authorization: formatAuthorization(token) },
  });
}
