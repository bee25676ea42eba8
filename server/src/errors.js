/**
 * The status and default message of each error code, and the input `field` that the message belongs
 * beside, if any. The app shows the messages as they are.
 */
export const API_ERRORS = {
  unauthenticated: { status: 401, message: 'Please sign in again.' },
  not_a_member: { status: 403, message: 'You are not on this child’s team.' },
  owner_only: { status: 403, message: 'Only the owner can do this.' },
  not_found: { status: 404, message: 'This could not be found.' },
  id_conflict: {
    status: 409,
    message: 'This could not be saved. Please enter it again.',
  },
  record_deleted: {
    status: 409,
    message: 'This entry was deleted, so your change was not saved.',
  },
  edit_conflict: { status: 409, message: 'Updated by another caregiver.' },
  database_restored: {
    status: 409,
    message: 'Goldcrest was restored from a backup. Please try again.',
  },
  already_member: {
    status: 409,
    field: 'email',
    message: 'Already on the team.',
  },
  invitation_expired: {
    status: 409,
    message: 'This invitation has expired. Ask for a new one.',
  },
  invitation_not_pending: {
    status: 409,
    message: 'This invitation is no longer open.',
  },
  transfer_required: {
    status: 409,
    message: 'Make another caregiver the owner first.',
  },
  consent_required: {
    status: 409,
    message:
      'Nothing was deleted, because your teams have changed. Check them and try again.',
  },
  payload_too_large: { status: 413, message: 'This is too large to save.' },
  invalid_input: { status: 422, message: 'The request could not be read.' },
  quota_exceeded: {
    status: 422,
    message: 'There is no room for more of these.',
  },
  invalid_code: {
    status: 422,
    field: 'code',
    message:
      'That code is wrong or has expired. Check it, or ask for a new one.',
  },
  passkey_rejected: {
    status: 422,
    message: 'That passkey did not work. Try again, or use an e-mailed code.',
  },
  update_required: { status: 426, message: 'Please update Goldcrest.' },
  rate_limited: {
    status: 429,
    message: 'Too many tries. Please wait a while and try again.',
  },
  internal_error: {
    status: 500,
    message: 'Something went wrong. Please try again.',
  },
  service_unavailable: {
    status: 503,
    message: 'Goldcrest is not available right now. Please try again soon.',
  },
};

/** An error with a documented `code`. `details` adds top-level properties to the response body. */
export class ApiError extends Error {
  constructor(code, { message, fields, details, headers } = {}) {
    const definition = API_ERRORS[code];
    super(message ?? definition.message);
    this.name = 'ApiError';
    this.code = code;
    this.status = definition.status;
    this.fields = definition.field
      ? { [definition.field]: this.message }
      : fields;
    this.details = details;
    this.headers = headers;
  }
}

/** An error that the operator must fix. Commands print its message without a stack trace. */
export class SetupError extends Error {
  name = 'SetupError';
}
