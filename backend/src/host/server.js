// The host: builds one Fastify instance from the shared plugins and the modules.
import { constants as zlibConstants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import createFastify from 'fastify';
import { addSessionLookup, authModule } from '../modules/auth/index.js';
import { syncModule } from '../modules/sync/index.js';
import { createDatabase } from './database.js';
import { handleError, handleNotFound } from './errorHandler.js';
import { createLoggerOptions } from './logging.js';
import { migrateDatabase } from './migrateDatabase.js';
import { registerRateLimit } from './rateLimit.js';

/**
 * @typedef {object} ServerOptions
 * @property {string} databaseUrl
 * @property {Record<string, { issuers: string[], audiences: string[], jwksUrl: string }>} providers
 * @property {number} [rateLimit] The most requests a minute from one account or client address.
 * @property {(string | RegExp)[]} [corsOrigins] Origins whose pages may call the server.
 * @property {string[]} [trustedProxies] Addresses or CIDR ranges that may set X-Forwarded-For.
 * @property {number} [quotaMegabytes] The stored size from which an account's pushes are rejected.
 * @property {number} [poolSize] The most database connections.
 * @property {string} [logLevel]
 */

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

// At these levels a full page shrinks about eightfold in under 2 ms, which is less than a stream
// spends on its trips to the thread pool.
const COMPRESSION_OPTIONS = {
  encodings: ['br', 'gzip'],
  brotliOptions: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
  zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
  syncThreshold: 512 * 1024,
  globalDecompression: false,
};

/** Routes call parseJsonBody themselves, so that a queued request holds only its bytes. */
function acceptRawJson(server) {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body, done) =>
    done(null, body),
  );
}

/** Otherwise close() waits for the keep-alive timeout of each connection that was busy. */
function disableKeepAliveOnClose(server) {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}

/**
 * @param {ServerOptions} options
 * @returns {Promise<import('fastify').FastifyInstance>} Migrated, and not yet listening.
 */
export async function createServer({
  databaseUrl,
  providers,
  rateLimit = 1200,
  corsOrigins = [],
  trustedProxies = [],
  quotaMegabytes = 500,
  poolSize = 10,
  logLevel = 'warn',
}) {
  const server = createFastify({
    logger: createLoggerOptions(logLevel),
    trustProxy: trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
  });
  await migrateDatabase({ databaseUrl, log: server.log });
  const database = createDatabase({ databaseUrl, poolSize, log: server.log });
  server.addHook('onClose', () => database.close());

  acceptRawJson(server);
  disableKeepAliveOnClose(server);
  server.setErrorHandler(handleError);
  await server.register(helmet);
  await server.register(cors, {
    origin: corsOrigins,
    methods: ['GET', 'POST', 'DELETE'],
    allowedHeaders: ['Authorization', 'Content-Type'],
    exposedHeaders: ['Retry-After'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await server.register(compress, COMPRESSION_OPTIONS);
  addSessionLookup(server, database);
  await registerRateLimit(server, rateLimit);
  server.setNotFoundHandler({ preHandler: server.rateLimit() }, handleNotFound);

  // A route with its own rateLimit config has its own counters, so other traffic cannot fail it.
  server.get('/health', { config: { rateLimit: {} } }, async () => {
    await database.query('SELECT 1');
    return { status: 'ok' };
  });
  await server.register(authModule, { database, providers });
  await server.register(syncModule, { database, quotaMegabytes });
  return server;
}
