import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { concatRecordSets } from '@plumjar/core';
import {
  blockCommits,
  buildCompletedPlan,
  createScratchDatabase,
  listRecordIds,
  signInClient,
  startServerProcess,
  startTokenIssuer,
  waitUntil,
} from '../../testing/index.js';
import { createServer } from './server.js';

const database = await createScratchDatabase();
const issuer = await startTokenIssuer();
after(() => Promise.all([database.drop(), issuer.close()]));

async function startInstance(context) {
  const instance = await startServerProcess({
    databaseUrl: database.url,
    providers: issuer.providers,
    logLevel: 'debug',
  });
  context.after(() => instance.stop('SIGKILL'));
  return instance;
}

test('invalid settings end the process with one line', () => {
  const mainPath = fileURLToPath(new URL('main.js', import.meta.url));
  const { status, stderr } = spawnSync(process.execPath, [mainPath], { env: {}, encoding: 'utf8' });
  assert.deepEqual([status, stderr], [1, 'The backend cannot start: DATABASE_URL: is missing\n']);
});

test('instances that start together run each migration once', async (context) => {
  const emptyDatabase = await createScratchDatabase();
  context.after(() => emptyDatabase.drop());
  const options = { databaseUrl: emptyDatabase.url, providers: {} };
  const servers = await Promise.all(Array.from({ length: 4 }, () => createServer(options)));
  await Promise.all(servers.map((server) => server.close()));

  const rows = await emptyDatabase.query('SELECT name FROM migrations ORDER BY name');
  assert.deepEqual(
    rows.map(({ name }) => `${name}.sql`),
    readdirSync(new URL('../../migrations', import.meta.url)),
  );
});

test('SIGTERM lets an open push finish before the process exits', async (context) => {
  const instance = await startInstance(context);
  const client = await signInClient(instance.url, issuer, randomUUID());
  const commitBlock = await blockCommits(database.url);
  const replyPromise = client.sync(buildCompletedPlan());
  await commitBlock.waitForBlockedQueries(1);

  const exitCodePromise = instance.stop('SIGTERM');
  await waitUntil(() => instance.getOutput().includes('Draining'));
  await commitBlock.release();
  assert.deepEqual((await replyPromise).rejected, []);
  assert.equal(await exitCodePromise, 0);
});

test('SIGKILL during a push loses nothing acknowledged and doubles nothing', async (context) => {
  const [instance, otherInstance] = await Promise.all([
    startInstance(context),
    startInstance(context),
  ]);
  const client = await signInClient(instance.url, issuer, randomUUID());
  const [acknowledgedChanges, interruptedChanges] = [buildCompletedPlan(), buildCompletedPlan()];
  await client.sync(acknowledgedChanges);

  const commitBlock = await blockCommits(database.url);
  const failurePromise = assert.rejects(client.sync(interruptedChanges), /fetch failed/);
  await commitBlock.waitForBlockedQueries(1);
  await instance.stop('SIGKILL');
  await Promise.all([commitBlock.release(), failurePromise]);

  client.serverUrl = otherInstance.url;
  assert.deepEqual(await client.fetchAllRecords(), acknowledgedChanges);
  await client.sync(interruptedChanges);
  assert.deepEqual(
    listRecordIds(await client.fetchAllRecords()),
    listRecordIds(concatRecordSets([acknowledgedChanges, interruptedChanges])),
  );
});

test('the log holds no token or family data, even after a database error', async (context) => {
  const instance = await startInstance(context);
  const client = await signInClient(instance.url, issuer, 'private-subject');
  await database.query("ALTER TABLE records ADD CHECK (body NOT LIKE '%private-title%')");
  const changes = buildCompletedPlan({ title: 'private-title' });
  await client.sendRequest('POST', '/sync?private-query', { body: { changes } });
  await client.sendRequest('POST', '/sync', { rawBody: 'private-text' });
  await client.sendRequest('GET', '/private-path');
  await instance.stop();

  const output = instance.getOutput();
  assert.match(output, /violates check constraint/);
  assert.doesNotMatch(output, /private-/);
  // Every JWT starts with eyJ.
  for (const secret of [client.token, changes.plans[0].id, 'eyJ'])
    assert.ok(!output.includes(secret));
});
