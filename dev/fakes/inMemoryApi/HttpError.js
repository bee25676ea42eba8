/** Thrown by a route handler to answer with the API's error body. */
export class HttpError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.body = { error: { code, message, fields } };
  }
}
