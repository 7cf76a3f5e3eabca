import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { concatRecordSets } from '@plumjar/core';
import fc from 'fast-check';
import {
  buildCompletion,
  buildPlan,
  buildPlans,
  listRecordIds,
  startTestServer,
  sumLedger,
} from '../../../testing/index.js';

const TABLE_NAMES = ['accounts', 'sessions', 'commits', 'records'];

const server = await startTestServer();
after(() => server.close());

/** Copies every table. Resolves to a function that puts the copies back. */
async function createBackup() {
  const runPerTable = (buildSql) => server.database.query(TABLE_NAMES.map(buildSql).join(';'));
  await runPerTable((name) => `CREATE TABLE ${name}_backup AS TABLE ${name}`);
  return () =>
    runPerTable(
      (name) =>
        `DELETE FROM ${name}; INSERT INTO ${name} TABLE ${name}_backup; DROP TABLE ${name}_backup`,
    );
}

test('no cursor that the server issued causes a reset', async () => {
  const client = await server.signIn();
  const cursors = [null];
  for (const planCount of [0, 1, 2]) {
    cursors.push((await client.sync({ plans: buildPlans(planCount) })).cursor);
  }
  for (const cursor of cursors) {
    client.cursor = cursor;
    assert.equal((await client.sync()).reset, undefined);
  }
});

test('after a restore, the push is stored and the pull restarts', async () => {
  const client = await server.signIn();
  const [keptPlan, lostPlan, newPlan] = buildPlans(3);
  await client.sync({ plans: [keptPlan] });
  const restoreBackup = await createBackup();
  await client.sync({ plans: [lostPlan] });
  await restoreBackup();

  const { reset, changes } = await client.sync({ plans: [newPlan] });
  assert.deepEqual({ reset, changes }, { reset: true, changes: { plans: [keptPlan] } });
  assert.deepEqual(
    listRecordIds(await client.fetchAllRecords()),
    listRecordIds({ plans: [keptPlan, newPlan] }),
  );
});

test('a restore is reported once, even after another device raised the counter', async () => {
  const [phone, tablet] = await server.signInDevices(2);
  const restoreBackup = await createBackup();
  await phone.sync({ plans: buildPlans(1) });
  await restoreBackup();
  await tablet.sync({ plans: buildPlans(1) });
  await tablet.sync({ plans: buildPlans(5) });

  assert.equal((await phone.sync()).reset, true);
  assert.equal((await phone.sync()).reset, undefined);
});

test('a lost push is detected although the pull had not passed the backup', async () => {
  const [phone, tablet] = await server.signInDevices(2);
  await phone.sync({ plans: buildPlans(1000) });
  await phone.sync({ plans: buildPlans(1) });
  const restoreBackup = await createBackup();
  assert.equal((await tablet.sync({ plans: buildPlans(1) })).hasMore, true);
  await restoreBackup();

  assert.equal((await tablet.sync()).reset, true);
});

test("another account's cursor restarts the pull of the caller's own account", async () => {
  const [client, otherClient] = [await server.signIn(), await server.signIn()];
  const plans = buildPlans(1);
  await client.sync({ plans });
  client.cursor = (await otherClient.sync({ plans: buildPlans(1) })).cursor;

  const { reset, changes } = await client.sync();
  assert.deepEqual({ reset, changes }, { reset: true, changes: { plans } });
});

test('a plan stays paid once as lost ticks and corrections return in any order', async () => {
  const plan = buildPlan({ points: 5 });
  const recordSetsOfDevices = [];
  for (const client of await server.signInDevices(3)) {
    const changes = { plans: [plan], ...buildCompletion(plan) };
    recordSetsOfDevices.push(concatRecordSets([changes, (await client.sync(changes)).changes]));
  }
  // A fourth device ticked offline and has seen none of the others' entries.
  recordSetsOfDevices.push({ plans: [plan], ...buildCompletion(plan) });

  const resendOrders = fc.shuffledSubarray(recordSetsOfDevices, { minLength: 2 });
  const property = fc.asyncProperty(resendOrders, async (recordSets) => {
    const emptyAccount = await server.signIn();
    for (const recordSet of recordSets) {
      await emptyAccount.sync(recordSet);
      assert.equal(sumLedger(await emptyAccount.fetchAllRecords()), 5);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});
