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

/**
 * Deletes the signed-in user's account. The server refuses if that would delete a patient who is
 * not in `agreedPatientIds`.
 * @param {Schemas['Patient']['id'][]} agreedPatientIds
 */
export async function deleteAccount(apiClient, agreedPatientIds) {
  await apiClient.delete('/me', {
    params: { agreedPatientIds },
    // Repeats the name without brackets.
    paramsSerializer: { indexes: null },
  });
}
