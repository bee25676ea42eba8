import { readBody } from './createApiClient';

/** @import { PathParameters, Schemas } from './types' */

function readRecord(response) {
  return readBody(response, body => body.record).record;
}

/**
 * Invites an e-mail address to the patient's team.
 * @param {Pick<Schemas['Invitation'], 'patientId' | 'email'>} invitation
 * @returns {Promise<Schemas['Invitation']>}
 */
export async function createInvitation(apiClient, { patientId, email }) {
  return readRecord(
    await apiClient.post(`/patients/${patientId}/invitations`, { email }),
  );
}

/**
 * Sends an invitation's e-mail again and extends its expiry.
 * @param {PathParameters<'/patients/{patientId}/invitations/{invitationId}/resend', 'post'>} parameters
 * @returns {Promise<Schemas['Invitation']>}
 */
export async function resendInvitation(apiClient, { patientId, invitationId }) {
  return readRecord(
    await apiClient.post(
      `/patients/${patientId}/invitations/${invitationId}/resend`,
    ),
  );
}

/**
 * Revokes a pending invitation.
 * @param {PathParameters<'/patients/{patientId}/invitations/{invitationId}', 'delete'>} parameters
 */
export async function revokeInvitation(apiClient, { patientId, invitationId }) {
  await apiClient.delete(`/patients/${patientId}/invitations/${invitationId}`);
}

/**
 * Accepts an invitation that the user received.
 * @param {Schemas['ReceivedInvitation']['id']} invitationId
 * @returns {Promise<Schemas['PatientHead']>}
 */
export async function acceptInvitation(apiClient, invitationId) {
  const response = await apiClient.post(`/invitations/${invitationId}/accept`);
  return readBody(response, body => body.id);
}

/**
 * Declines an invitation that the user received.
 * @param {Schemas['ReceivedInvitation']['id']} invitationId
 */
export async function declineInvitation(apiClient, invitationId) {
  await apiClient.post(`/invitations/${invitationId}/decline`);
}

/**
 * Removes a caregiver, or the user, from the patient's team.
 * @param {Pick<Schemas['Membership'], 'patientId' | 'userId'>} membership
 */
export async function removeMember(apiClient, { patientId, userId }) {
  await apiClient.delete(`/patients/${patientId}/members/${userId}`);
}

/**
 * Makes another caregiver the patient's owner.
 * @param {Pick<Schemas['Membership'], 'patientId' | 'userId'>} membership
 */
export async function transferOwnership(apiClient, { patientId, userId }) {
  await apiClient.post(`/patients/${patientId}/ownership`, { userId });
}
