import { readBody } from './createApiClient';

/** @import { Schemas } from './types' */

/**
 * Renames the signed-in user.
 * @param {Schemas['User']['displayName']} displayName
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
