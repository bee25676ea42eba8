import { readBody } from './createApiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Renames the signed-in user.
 * @returns {Promise<Schemas['User']>}
 */
export async function updateDisplayName(apiClient, displayName) {
  const response = await apiClient.patch('/me', { displayName });
  return readBody(response, body => body.user).user;
}

/** Deletes the signed-in user's account. */
export async function deleteAccount(apiClient) {
  await apiClient.delete('/me');
}
