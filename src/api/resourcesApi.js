import { readBody } from './createApiClient';

/** @import { Schemas } from './types' */

/**
 * Fetches the curated list of articles and organizations.
 * @returns {Promise<Schemas['Resource'][]>}
 */
export async function fetchResources(apiClient) {
  const response = await apiClient.get('/resources');
  return readBody(response, body => Array.isArray(body.resources)).resources;
}
