import { UserFacingError } from '../domain/errors';

const NETWORK_ERROR_CODE = 'network_unavailable';

/** A failed request. `code` is the server's, or `network_unavailable` if the API did not answer. */
export class ApiError extends UserFacingError {
  constructor(message, { status, ...details }) {
    super(message, details);
    this.status = status;
  }
}

/** Returns the error for a timeout, a lost connection, or a response that is not this API's. */
export function createNetworkError({ status, cause } = {}) {
  return new ApiError(
    status >= 500
      ? 'Goldcrest is not available right now. Please try again soon.'
      : 'Can’t reach Goldcrest. Check your connection and try again.',
    { code: NETWORK_ERROR_CODE, status, cause },
  );
}

/** Tells whether the request got no answer from this API. */
function isNetworkError(error) {
  return error.code === NETWORK_ERROR_CODE;
}

/** Tells whether the API denied access to the patient because the user is not on the team. */
export function isMembershipError(error) {
  return error.status === 403 && error.code === 'not_a_member';
}

/** Tells whether the API refused the request itself, so that a retry would fail too. */
export function isRefusal(error) {
  return (
    error instanceof ApiError &&
    !isNetworkError(error) &&
    error.status >= 400 &&
    error.status < 500 &&
    ![401, 408, 426, 429].includes(error.status) &&
    error.code !== 'database_restored'
  );
}
