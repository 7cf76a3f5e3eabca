import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import { HttpError } from '../shared/HttpError.js';

/**
 * Signed-in requests count per account, so families behind one address do not share a limit.
 * All others count per client address, so inventing tokens does not evade it.
 */
export async function registerRateLimit(server, requestsPerMinute) {
  await server.register(fastifyRateLimit, {
    max: requestsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.session?.accountId ?? normalizeIP(request.ip),
    errorResponseBuilder: () =>
      new HttpError(429, 'rateLimited', `Exceeded ${requestsPerMinute} requests a minute`),
  });
}
