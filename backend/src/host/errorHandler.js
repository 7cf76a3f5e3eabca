// Every failure is answered as { code, message }.
import { HttpError } from '../shared/HttpError.js';

const UNAVAILABLE_RETRY_SECONDS = 5;

function toHttpError(error, request) {
  if (error instanceof HttpError) return error;
  if (error.statusCode === 413) {
    const message = `body: expected at most ${request.routeOptions.bodyLimit} bytes`;
    return new HttpError(413, 'requestTooLarge', message);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalidRequest', error.message);
  }
  return new HttpError(500, 'internalError', 'Internal server error');
}

export function handleError(error, request, reply) {
  const { statusCode, code, message } = toHttpError(error, request);
  if (statusCode >= 500) request.log.error({ err: error.cause ?? error }, message);
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
  // Fastify would close the connection, and a client still uploading would miss the reply.
  if (statusCode === 413) reply.removeHeader('connection');
  if (statusCode === 503) reply.header('retry-after', UNAVAILABLE_RETRY_SECONDS);
  return reply.code(statusCode).send({ code, message });
}

export function handleNotFound() {
  throw new HttpError(404, 'notFound', 'No route matches this method and path');
}
