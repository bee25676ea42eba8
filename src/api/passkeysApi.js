import { readBody } from './createApiClient';

const PASSKEY_PATH = '/auth/passkey';

/** Resolves to `{challengeId, options}` for a WebAuthn registration. */
export async function requestRegistrationOptions(apiClient) {
  const response = await apiClient.post(`${PASSKEY_PATH}/registration-options`);
  return readBody(response, body => body.options);
}

/** Sends `{challengeId, credential, name}` and resolves to the stored passkey. */
export async function submitRegistration(apiClient, registration) {
  const response = await apiClient.post(
    `${PASSKEY_PATH}/registration`,
    registration,
  );
  return readBody(response, body => body.id);
}

/** Resolves to `{challengeId, options}` for a WebAuthn assertion. */
export async function requestAuthenticationOptions(apiClient) {
  const response = await apiClient.post(
    `${PASSKEY_PATH}/authentication-options`,
  );
  return readBody(response, body => body.options);
}

/** Sends `{challengeId, credential, deviceToken}` and resolves to `{token, user}`. */
export async function submitAuthentication(apiClient, assertion) {
  const response = await apiClient.post(
    `${PASSKEY_PATH}/authentication`,
    assertion,
  );
  return readBody(response, body => body.token && body.user);
}

/** Resolves to the user's passkeys as `{id, name, createdAt, lastUsedAt}`. */
export async function fetchPasskeys(apiClient) {
  const response = await apiClient.get(`${PASSKEY_PATH}/credentials`);
  return readBody(response, body => body.passkeys).passkeys;
}

/** Deletes one of the user's passkeys from the server. */
export async function deletePasskey(apiClient, passkeyId) {
  await apiClient.delete(
    `${PASSKEY_PATH}/credentials/${encodeURIComponent(passkeyId)}`,
  );
}
