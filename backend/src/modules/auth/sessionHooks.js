// A request passes three steps before its body is read: session lookup, the rate limit, which
// needs the account, and then requireSession.
import { createInvalidSessionError } from '../../shared/HttpError.js';
import { resumeSession } from './sessionRepository.js';

const BEARER_PATTERN = /^Bearer ([\w-]+)$/i;

/** Sets `request.session` on every request that carries a valid bearer token. */
export function addSessionLookup(server, database) {
  server.decorateRequest('session', null);
  server.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    if (token) request.session = await resumeSession(database, token);
  });
}

/** A preParsing hook for routes that need `request.session`. */
export async function requireSession(request) {
  if (!request.session) throw createInvalidSessionError();
}
