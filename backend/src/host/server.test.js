import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createScratchDatabase, startTokenIssuer } from '../../testing/index.js';
import { createServer } from './server.js';

const APP_ORIGIN = 'https://app.example.com';

const database = await createScratchDatabase();
const issuer = await startTokenIssuer();
after(() => Promise.all([database.drop(), issuer.close()]));

async function createInstance(context, options) {
  const { providers } = issuer;
  const server = await createServer({ databaseUrl: database.url, providers, ...options });
  context.after(() => server.close());
  return server;
}

async function createSessionHeaders(server) {
  const body = await issuer.createCredentials(randomUUID());
  const response = await server.inject({ method: 'POST', url: '/auth/session', body });
  return { authorization: `Bearer ${response.json().token}` };
}

const postSync = (server, headers) =>
  server.inject({ method: 'POST', url: '/sync', headers, body: {} });

/** Sends one request for each item of `headerSets`, in order. */
async function listSyncStatuses(server, headerSets) {
  const statuses = [];
  for (const headers of headerSets) statuses.push((await postSync(server, headers)).statusCode);
  return statuses;
}

const toForwardedHeaders = (addresses) => ({ 'x-forwarded-for': addresses });

test('replies carry security headers', async (context) => {
  const { headers } = await (await createInstance(context)).inject('/health');
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.match(headers['strict-transport-security'], /max-age/);
});

test('an unknown path gets 404 in the common error format', async (context) => {
  const response = await (await createInstance(context)).inject('/unknown');
  assert.deepEqual([response.statusCode, response.json().code], [404, 'notFound']);
});

test('a preflight allows listed origins only', async (context) => {
  const server = await createInstance(context, { corsOrigins: [APP_ORIGIN] });
  async function getAllowedOrigin(origin) {
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    const response = await server.inject({ method: 'OPTIONS', url: '/account', headers });
    return response.headers['access-control-allow-origin'];
  }
  assert.equal(await getAllowedOrigin(APP_ORIGIN), APP_ORIGIN);
  assert.equal(await getAllowedOrigin('https://other.example.com'), undefined);
});

test('a 429 carries a Retry-After that a browser can read', async (context) => {
  const server = await createInstance(context, { rateLimit: 1, corsOrigins: [APP_ORIGIN] });
  await postSync(server);
  const { statusCode, headers } = await postSync(server, { origin: APP_ORIGIN });
  assert.equal(statusCode, 429);
  assert.ok(Number(headers['retry-after']) > 0);
  assert.equal(headers['access-control-allow-origin'], APP_ORIGIN);
  assert.equal(headers['access-control-expose-headers'], 'Retry-After');
});

test('accounts behind one address have separate rate limits', async (context) => {
  const server = await createInstance(context, { rateLimit: 2 });
  const [first, second] = [await createSessionHeaders(server), await createSessionHeaders(server)];
  assert.deepEqual(
    await listSyncStatuses(server, [first, first, first, second]),
    [200, 200, 429, 200],
  );
});

test('unknown tokens share the rate limit of their address', async (context) => {
  const server = await createInstance(context, { rateLimit: 1 });
  const headerSets = [{ authorization: 'Bearer first' }, { authorization: 'Bearer second' }];
  assert.deepEqual(await listSyncStatuses(server, headerSets), [401, 429]);
});

test('X-Forwarded-For is ignored by default', async (context) => {
  const server = await createInstance(context, { rateLimit: 1 });
  const headerSets = ['192.0.2.1', '192.0.2.2'].map(toForwardedHeaders);
  assert.deepEqual(await listSyncStatuses(server, headerSets), [401, 429]);
});

test('behind a trusted proxy, the address that it appended is limited', async (context) => {
  const server = await createInstance(context, { rateLimit: 1, trustedProxies: ['127.0.0.1'] });
  const headerSets = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'].map(toForwardedHeaders);
  assert.deepEqual(await listSyncStatuses(server, headerSets), [401, 401, 429]);
});

test('the health check passes while other routes are rate limited', async (context) => {
  const server = await createInstance(context, { rateLimit: 1 });
  assert.deepEqual(await listSyncStatuses(server, [{}, {}]), [401, 429]);
  assert.deepEqual((await server.inject('/health')).json(), { status: 'ok' });
});
