const PASSKEY_PATH = '/auth/passkey';

/** Resolves to `{challengeId, options}` for a WebAuthn registration. */
export async function requestRegistrationOptions(apiClient) {
  const { data } = await apiClient.post(`${PASSKEY_PATH}/registration-options`);
  return data;
}

/** Sends `{challengeId, credential, name}` and resolves to the stored passkey. */
export async function submitRegistration(apiClient, registration) {
  const { data } = await apiClient.post(
    `${PASSKEY_PATH}/registration`,
    registration,
  );
  return data;
}

/** Resolves to `{challengeId, options}` for a WebAuthn assertion. */
export async function requestAuthenticationOptions(apiClient) {
  const { data } = await apiClient.post(
    `${PASSKEY_PATH}/authentication-options`,
  );
  return data;
}

/** Sends `{challengeId, credential, deviceToken}` and resolves to `{token, user}`. */
export async function submitAuthentication(apiClient, assertion) {
  const { data } = await apiClient.post(
    `${PASSKEY_PATH}/authentication`,
    assertion,
  );
  return data;
}

/** Resolves to the user's passkeys as `{id, name, createdAt, lastUsedAt}`. */
export async function fetchPasskeys(apiClient) {
  const { data } = await apiClient.get(`${PASSKEY_PATH}/credentials`);
  return data.passkeys;
}

/** Deletes one of the user's passkeys from the server. */
export async function deletePasskey(apiClient, passkeyId) {
  await apiClient.delete(
    `${PASSKEY_PATH}/credentials/${encodeURIComponent(passkeyId)}`,
  );
}
