import axios from 'axios';
import { ApiError, createNetworkError } from './ApiError';

/** @import { Schemas } from './types' */

const TIMEOUT_MILLISECONDS = 15000;
const ERROR_CODE_PATTERN = /^[a-z][a-z_]*$/;

/** Returns the value of the Authorization header for `token`. */
export function formatAuthorization(token) {
  return `Bearer ${token}`;
}

/** Returns the body of `response` if `isValid` accepts it; a proxy may answer with other JSON. */
export function readBody(response, isValid) {
  if (!response.data || !isValid(response.data)) {
    throw createNetworkError({ status: response.status });
  }
  return response.data;
}

/** @returns {body is Schemas['ErrorResponse']} */
function isApiErrorBody(body) {
  return (
    typeof body?.error?.message === 'string' &&
    typeof body.error.code === 'string' &&
    ERROR_CODE_PATTERN.test(body.error.code)
  );
}

function toApiError(response) {
  const { status, data } = response;
  if (!isApiErrorBody(data)) {
    return createNetworkError({ status });
  }
  const { message, code, fields } = data.error;
  return new ApiError(message, { code, fields, status, cause: data });
}

function isSuccess({ status, data }) {
  // A captive portal answers 200 with an HTML page, which axios leaves as a string.
  const isText = typeof data === 'string' && data !== '';
  return status >= 200 && status < 300 && !isText;
}

/**
 * Creates the axios instance for the Goldcrest API. Every failure rejects with an ApiError, whose
 * `cause` is the response body when the API answered.
 * @param {object} options
 * @param {() => string | null} options.getToken
 * @param {(token: string, revocationReason?: string) => Promise<void>} options.onTokenRejected
 */
export function createApiClient({
  baseUrl,
  httpAdapter,
  getToken,
  onTokenRejected,
}) {
  const apiClient = axios.create({
    baseURL: baseUrl,
    adapter: httpAdapter,
    timeout: TIMEOUT_MILLISECONDS,
    validateStatus: () => true,
  });

  function addToken(config) {
    const token = getToken();
    if (token) {
      config.headers.set('Authorization', formatAuthorization(token), false);
    }
    return config;
  }

  async function checkResponse(response) {
    if (isSuccess(response)) {
      return response;
    }
    const error = toApiError(response);
    const token = getToken();
    const hasUsedCurrentToken =
      response.config.headers.Authorization === formatAuthorization(token);
    if (error.code === 'unauthenticated' && hasUsedCurrentToken) {
      await onTokenRejected(token, response.data.revocationReason);
    }
    throw error;
  }

  // Synchronous, so a request carries the token of the session in which it was made.
  apiClient.interceptors.request.use(addToken, null, { synchronous: true });
  apiClient.interceptors.response.use(checkResponse, error => {
    if (error.response) {
      return checkResponse(error.response);
    }
    throw createNetworkError({ cause: error });
  });
  return apiClient;
}
