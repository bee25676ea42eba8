import { readBody } from './createApiClient';

/** @import { Schemas } from './types' */

// A large page needs longer on a hospital's guest network. A small one keeps the default timeout,
// since a stalled request delays the other caregivers' records.
const LARGE_PAGE_CHANGE_COUNT = 100;
const LARGE_PAGE_TIMEOUT_MILLISECONDS = 60000;

/**
 * Fetches the next page of changes after revision `since` of `databaseEpoch`.
 * @returns {Promise<Schemas['SyncPage']>}
 */
export async function fetchChanges(
  apiClient,
  { patientId, since, headRevision, databaseEpoch },
) {
  const isLargePage = headRevision - since > LARGE_PAGE_CHANGE_COUNT;
  const response = await apiClient.get(`/patients/${patientId}/sync`, {
    params: { since, databaseEpoch },
    ...(isLargePage && { timeout: LARGE_PAGE_TIMEOUT_MILLISECONDS }),
  });
  return readBody(
    response,
    body => Array.isArray(body.changes) && Number.isInteger(body.cursor),
  );
}

/**
 * Fetches what the database held after its last restore.
 * @returns {Promise<Schemas['EpochStart']>}
 */
export async function fetchEpochStart(apiClient) {
  const response = await apiClient.get('/epoch');
  return readBody(response, body => body.databaseEpoch && body.patients);
}

/**
 * Sends one mutation. An edit conflict resolves, because the server has applied the other fields.
 * @param {Schemas['Mutation']} mutation
 * @returns {Promise<{record: Schemas['Change']['record'], conflicts: Schemas['Conflict'][]}>}
 */
export async function sendMutation(apiClient, patientId, mutation) {
  try {
    const response = await apiClient.post(
      `/patients/${patientId}/entries`,
      mutation,
    );
    const { record } = readBody(
      response,
      body => body.record?.id === mutation.entityId,
    );
    return { record, conflicts: [] };
  } catch (error) {
    if (error.code !== 'edit_conflict') {
      throw error;
    }
    return { record: error.cause.record, conflicts: error.cause.conflicts };
  }
}
