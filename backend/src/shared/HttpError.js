/** An expected failure. Its code and message are sent to the client. */
export class HttpError extends Error {
  /** @param {{ cause?: unknown }} [options] */
  constructor(statusCode, code, message, options) {
    super(message, options);
    this.name = 'HttpError';
    this.statusCode = statusCode;
    this.code = code;
  }
}

export const createInvalidSessionError = () =>
  new HttpError(401, 'invalidSession', 'The session token is missing, expired or revoked');
