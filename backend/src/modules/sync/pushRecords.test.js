import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  buildCompletedPlan,
  buildCompletion,
  buildMember,
  buildPlan,
  buildRevision,
  startTestServer,
  sumLedger,
} from '../../../testing/index.js';

const server = await startTestServer();
after(() => server.close());

test('records pushed by one device reach the other unchanged', async () => {
  const [phone, tablet] = await server.signInDevices(2);
  const changes = buildCompletedPlan({ notes: '钢琴 🎹\n"a\\b", {NULL} \'$1\'', newField: [1] });
  await phone.sync(changes);
  assert.deepEqual(await tablet.pullAll(), changes);
});

test('records stored unchanged are not sent back', async () => {
  const client = await server.signIn();
  assert.deepEqual((await client.sync(buildCompletedPlan())).changes, {});
  assert.deepEqual(await client.pullAll(), {});
});

test('a record is sent back with the homeMonth that the server filled in', async () => {
  const client = await server.signIn();
  const plan = buildPlan({ date: '2027-03-05', homeMonth: null });
  const { changes } = await client.sync({ plans: [plan, buildPlan()] });
  assert.deepEqual(changes, { plans: [{ ...plan, homeMonth: '2027-03' }] });
});

test('a record is sent back after the server trimmed its title', async () => {
  const client = await server.signIn();
  const { changes } = await client.sync({ plans: [buildPlan({ title: ' Piano ' })] });
  assert.equal(changes.plans[0].title, 'Piano');
});

test('the later revision wins in either order of arrival', async () => {
  const plan = buildPlan();
  const revision = buildRevision(plan, { title: 'Violin' });
  for (const [first, second] of [
    [plan, revision],
    [revision, plan],
  ]) {
    const client = await server.signIn();
    await client.sync({ plans: [first] });
    await client.sync({ plans: [second] });
    assert.deepEqual(await client.fetchAllRecords(), { plans: [revision] });
  }
});

test('the later of two revisions in one request wins', async () => {
  const client = await server.signIn();
  const plan = buildPlan();
  const revision = buildRevision(plan, { title: 'Violin' });
  await client.sync({ plans: [revision, plan] });
  assert.deepEqual(await client.fetchAllRecords(), { plans: [revision] });
});

test('a push repeated after a lost reply changes nothing', async () => {
  const client = await server.signIn();
  const changes = buildCompletedPlan();
  const lostReply = await client.sync(changes);
  client.cursor = null;
  assert.equal((await client.sync(changes)).cursor, lostReply.cursor);
  assert.deepEqual(await client.fetchAllRecords(), changes);
});

test('a ledger entry is never replaced', async () => {
  const client = await server.signIn();
  const changes = buildCompletedPlan();
  await client.sync(changes);
  await client.sync({ ledgerEntries: [buildRevision(changes.ledgerEntries[0], { delta: 500 })] });
  assert.deepEqual(await client.fetchAllRecords(), changes);
});

test('the second tick of a plan is corrected in its own reply', async () => {
  const client = await server.signIn();
  const plan = buildPlan({ points: 5 });
  await client.sync({ plans: [plan], ...buildCompletion(plan) });
  const { changes } = await client.sync(buildCompletion(plan));
  assert.deepEqual(
    changes.ledgerEntries.map(({ delta, isCorrection }) => ({ delta, isCorrection })),
    [{ delta: -5, isCorrection: true }],
  );
});

test('a plan ticked on eight devices at once is paid once', async () => {
  const clients = await server.signInDevices(8);
  const plan = buildPlan({ points: 5 });
  await clients[0].sync({ plans: [plan] });
  await Promise.all(clients.map((client) => client.sync(buildCompletion(plan))));
  assert.equal(sumLedger(await clients[0].fetchAllRecords()), 5);
});

test('a tick of a plan that another device deleted is reversed', async () => {
  const [phone, tablet] = await server.signInDevices(2);
  const plan = buildPlan();
  await phone.sync({ plans: [buildRevision(plan, { deleted: true })] });
  await tablet.sync(buildCompletion(plan));
  assert.equal(sumLedger(await phone.fetchAllRecords()), 0);
});

test("a deleted member's ledger is not corrected", async () => {
  const client = await server.signIn();
  const member = buildMember({ deleted: true });
  const plan = buildPlan({ memberId: member.id });
  await client.sync({ members: [member], plans: [plan], ...buildCompletion(plan) });
  assert.deepEqual((await client.sync(buildCompletion(plan))).changes, {});
});

const ARRIVAL_ORDERS = [
  ['plans', 'planStates', 'ledgerEntries'],
  ['plans', 'ledgerEntries', 'planStates'],
  ['planStates', 'plans', 'ledgerEntries'],
  ['planStates', 'ledgerEntries', 'plans'],
  ['ledgerEntries', 'plans', 'planStates'],
  ['ledgerEntries', 'planStates', 'plans'],
];

for (const collections of ARRIVAL_ORDERS) {
  test(`a plan is paid once when separate requests bring ${collections.join(', ')}`, async () => {
    const client = await server.signIn();
    // Dated in another month than its tick, so that each record suggests a different homeMonth.
    const changes = buildCompletedPlan({ points: 5, date: '2026-12-31', homeMonth: undefined });
    for (const collection of collections) {
      assert.deepEqual((await client.sync({ [collection]: changes[collection] })).rejected, []);
    }
    assert.equal(sumLedger(await client.fetchAllRecords()), 5);
  });
}

test('a changed memberId is rejected', async () => {
  const client = await server.signIn();
  const plan = buildPlan();
  await client.sync({ plans: [plan] });
  const { rejected } = await client.sync({
    plans: [buildRevision(plan, { memberId: randomUUID() })],
  });
  assert.deepEqual(rejected, [{ id: plan.id, reason: 'memberId: cannot change' }]);
});

test('two accounts keep separate records under the same id', async () => {
  const [client, otherClient] = [await server.signIn(), await server.signIn()];
  const plan = buildPlan();
  const otherPlan = buildRevision(plan, { title: 'Violin' });
  await client.sync({ plans: [plan] });
  await otherClient.sync({ plans: [otherPlan] });
  assert.deepEqual(await client.fetchAllRecords(), { plans: [plan] });
  assert.deepEqual(await otherClient.fetchAllRecords(), { plans: [otherPlan] });
});
