import { HTTPException } from 'hono/http-exception';
import { ConnectionError } from 'sequelize';
import { describeError } from '../config/logger.js';
import { ApiError } from '../errors.js';

// SQLSTATE 08 is a connection failure, 53 a lack of resources, 55 a lock timeout or a standby, 57 a
// shutdown or statement timeout, and 25006 a read-only database. The others are socket errors.
const UNAVAILABLE_ERROR_CODE = /^(08|53|55|57|25006|ECONN|EPIPE|ETIMEDOUT)/;

// node-postgres gives these errors no code.
const UNAVAILABLE_ERROR_MESSAGE =
  /^(Query read timeout|Connection terminated|Client .* not queryable)/;

function isDatabaseUnavailable(error) {
  return (
    error instanceof ConnectionError ||
    UNAVAILABLE_ERROR_CODE.test(describeError(error).errorCode) ||
    UNAVAILABLE_ERROR_MESSAGE.test(error.message)
  );
}

function toApiError(error, { dependencies, requestId }) {
  if (error instanceof ApiError) {
    return error;
  }
  // Hono's validator throws 400 for malformed JSON and 415 for another content type.
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalid_input', {
      message: 'The request could not be read, because it is not valid JSON.',
    });
  }
  dependencies.logger.error('Request failed', {
    requestId,
    ...describeError(error),
  });
  return new ApiError(
    isDatabaseUnavailable(error) ? 'service_unavailable' : 'internal_error',
  );
}

/** Converts any error to the API's error response, and logs the unexpected ones. */
export function handleError(error, context) {
  const { code, message, fields, details, status, headers } = toApiError(
    error,
    context.var,
  );
  const requestId = status >= 500 ? context.var.requestId : undefined;
  return context.json(
    { error: { code, message, fields, requestId }, ...details },
    status,
    headers,
  );
}
