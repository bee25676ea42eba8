import { formatAuthorization, readBody } from './createApiClient';

/** @import { RequestBody, Schemas } from './types' */

/**
 * Requests an e-mailed sign-in code.
 * @param {Schemas['User']['email']} email
 */
export async function requestCode(apiClient, email) {
  await apiClient.post('/auth/code', { email });
}

/**
 * Exchanges an e-mailed code for a session.
 * @param {RequestBody<'/auth/verify', 'post'>} verification
 * @returns {Promise<Schemas['SignInResult']>}
 */
export async function verifyCode(apiClient, verification) {
  const response = await apiClient.post('/auth/verify', verification);
  return readBody(response, body => body.token && body.user);
}

/**
 * Revokes `token`, which need not be the current one.
 * @param {Schemas['SignInResult']['token']} token
 */
export async function revokeToken(apiClient, token) {
  await apiClient.post('/auth/sign-out', undefined, {
    headers: { Authorization: formatAuthorization(token) },
  });
}

/** Revokes the tokens of the user's other phones, and resolves to their number. */
export async function revokeOtherTokens(apiClient) {
  const response = await apiClient.post('/auth/sign-out-others');
  return readBody(response, body => Number.isInteger(body.deviceCount))
    .deviceCount;
}
