import { readBody } from './createApiClient';

/**
 * Fetches the curated list of articles and organizations.
 * @returns {Promise<import('./schema').components['schemas']['Resource'][]>}
 */
export async function fetchResources(apiClient) {
  const response = await apiClient.get('/resources');
  return readBody(response, body => Array.isArray(body.resources)).resources;
}
