import { readBody } from './createApiClient';

/** @import { Schemas } from './types' */

// Shorter than the default, because the next poll waits for this one.
const POLL_TIMEOUT_MILLISECONDS = 8000;

/**
 * Fetches the user's patients, invitations and notifications.
 * @returns {Promise<Schemas['PollResult']>}
 */
export async function pollPatients(apiClient) {
  const response = await apiClient.get('/patients', {
    timeout: POLL_TIMEOUT_MILLISECONDS,
  });
  return readBody(
    response,
    body => Array.isArray(body.patients) && body.databaseEpoch,
  );
}

/**
 * Creates a patient; repeating the request with the same `id` changes nothing.
 * @param {Schemas['NewPatient']} patient
 * @returns {Promise<Schemas['PatientHead']>}
 */
export async function createPatient(apiClient, patient) {
  const response = await apiClient.post('/patients', patient);
  return readBody(response, body => body.id);
}

/**
 * Deletes a patient with all records.
 * @param {Schemas['Patient']['id']} patientId
 */
export async function deletePatient(apiClient, patientId) {
  await apiClient.delete(`/patients/${patientId}`);
}
