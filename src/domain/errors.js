/** An error whose `message` is written for the family and may be shown as it is. */
export class UserFacingError extends Error {
  /**
   * @param {string} message
   * @param {{code?: string, fields?: Record<string, string>, cause?: unknown}} [details]
   */
  constructor(message, { code, fields, cause } = {}) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.cause = cause;
  }
}

/** Returns text that is safe to show for any thrown value. */
export function getErrorMessage(error) {
  return error instanceof UserFacingError
    ? error.message
    : 'Something went wrong. Please try again.';
}
