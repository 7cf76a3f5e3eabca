import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  blockCommits,
  buildCompletedPlan,
  createScratchDatabase,
  sendRequest,
  signInClient,
  startDatabaseProxy,
  startTokenIssuer,
} from '../../testing/index.js';
import { createServer } from './server.js';

const database = await createScratchDatabase();
const proxy = await startDatabaseProxy(database.url);
const issuer = await startTokenIssuer();
const server = await createServer({
  databaseUrl: proxy.url,
  providers: issuer.providers,
  logLevel: 'silent',
});
const url = await server.listen({ host: '127.0.0.1', port: 0 });
after(async () => {
  await server.close();
  await Promise.all([proxy.stop(), issuer.close()]);
  await database.drop();
});

test('every call gets 503 with Retry-After while the database is down', async (context) => {
  const client = await signInClient(url, issuer, randomUUID());
  await proxy.stop();
  context.after(() => proxy.restart());

  const responses = [
    await sendRequest(url, 'GET', '/health'),
    await sendRequest(url, 'POST', '/auth/session', {
      body: await issuer.createCredentials('subject'),
    }),
    await client.sendRequest('POST', '/sync', { body: {} }),
    await client.sendRequest('DELETE', '/account'),
  ];
  for (const { status, headers } of responses) {
    assert.deepEqual([status, headers.get('retry-after')], [503, '5']);
  }
});

test('a push that an outage cut off succeeds once the database is back', async () => {
  const client = await signInClient(url, issuer, randomUUID());
  const changes = buildCompletedPlan();
  const commitBlock = await blockCommits(database.url);
  const responsePromise = client.sendRequest('POST', '/sync', { body: { changes } });
  await commitBlock.waitForBlockedQueries(1);
  await proxy.stop();
  await commitBlock.release();
  assert.equal((await responsePromise).status, 503);

  await proxy.restart();
  await client.sync(changes);
  assert.deepEqual(await client.fetchAllRecords(), changes);
});
