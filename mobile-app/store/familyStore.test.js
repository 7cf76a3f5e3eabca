import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import * as core from '@plumjar/core';
import { buildPlanDraft, createMemberDraft } from '@plumjar/core/testing/testFamily.js';
import { createMemoryStorage } from '../testing/memoryStorage.js';
import { NewerFormatError } from './indexStorage.js';
import { openStores } from './openStores.js';

const TODAY = '2027-01-11';
const INDEX_KEY = 'records/index';
const THREE_YEARS_MONTHLY = { kind: 'monthDays', monthDays: [11], endDate: '2029-12-31' };

const rejectCall = () => Promise.reject(new Error('Storage failed'));

async function openStore(storage) {
  const getCurrentTime = () => core.toInstant(TODAY);
  return (await openStores({ storage, getCurrentTime, createId: randomUUID })).familyStore;
}

/** Lee has 20 points and one pending 5-point plan. */
async function createFixture() {
  const storage = createMemoryStorage();
  const store = await openStore(storage);
  const { changes } = await store.dispatch(core.createMember, { draft: createMemberDraft('Lee') });
  const memberId = changes.members[0].id;
  const addPlans = (fields) =>
    store.dispatch(core.createPlans, {
      draft: buildPlanDraft({ memberId, date: TODAY, ...fields }),
    });
  await store.dispatch(core.adjustPoints, { memberId, draft: { delta: 20, note: 'Start' } });
  const [planRef] = (await addPlans({ points: 5 })).changes.plans;
  return { storage, store, memberId, planRef, addPlans };
}

function readStatusAndBalance(store, planRef) {
  return store.runQuery((snapshot) => [
    core.findPlanView(snapshot, planRef).status,
    core.getBalance(snapshot, planRef.memberId),
  ]);
}

const readAllPlans = (store) =>
  store.runQuery((snapshot) => core.getAllRecords(snapshot).plans, { isBulk: true });

test('a tick survives a restart', async () => {
  const { storage, store, planRef } = await createFixture();
  await store.dispatch(core.completePlan, { planRef });
  assert.deepEqual(await readStatusAndBalance(await openStore(storage), planRef), ['done', 25]);
});

test('a tick is one write of one shard and the index', async (t) => {
  const { storage, store, planRef } = await createFixture();
  const setMany = t.mock.method(storage, 'setMany');
  await store.dispatch(core.completePlan, { planRef });
  assert.deepEqual(
    setMany.mock.calls.map((call) => Object.keys(call.arguments[0]).length),
    [2],
  );
});

test('six taps during one slow write pay once', async () => {
  const { storage, store, planRef } = await createFixture();
  const { setMany } = storage;
  let releaseWrite;
  const writeGate = new Promise((resolve) => (releaseWrite = resolve));
  storage.setMany = (entries) => writeGate.then(() => setMany(entries));

  const taps = Array.from({ length: 6 }, () => store.dispatch(core.completePlan, { planRef }));
  await setImmediate();
  releaseWrite();
  await Promise.all(taps);

  assert.deepEqual(await readStatusAndBalance(store, planRef), ['done', 25]);
  assert.equal(core.listSubjectEntries(store.getState().snapshot, planRef).length, 1);
});

test('a failed write changes nothing, in memory or after a restart', async (t) => {
  const { storage, store, planRef } = await createFixture();
  t.mock.method(storage, 'setMany', rejectCall, { times: 1 });
  await assert.rejects(store.dispatch(core.completePlan, { planRef }), /Storage failed/);
  assert.deepEqual(await readStatusAndBalance(store, planRef), ['pending', 20]);
  assert.deepEqual(await readStatusAndBalance(await openStore(storage), planRef), ['pending', 20]);
});

test('a failed read at start-up rejects and overwrites nothing', async () => {
  const { storage } = await createFixture();
  const valuesBefore = new Map(storage.values);
  await assert.rejects(openStore({ ...storage, getMany: rejectCall }), /Storage failed/);
  assert.deepEqual(storage.values, valuesBefore);
});

test('shards without an index are not taken for a fresh install', async () => {
  const { storage } = await createFixture();
  storage.values.delete(INDEX_KEY);
  await assert.rejects(openStore(storage), /Missing storage key/);
});

test('a missing shard is not overwritten as if it were empty', async () => {
  const { storage, memberId } = await createFixture();
  storage.values.delete([...storage.values.keys()].find((key) => key.includes('month:')));
  const store = await openStore(storage);
  const input = { memberId, draft: { delta: 1, note: 'Bonus' } };
  await assert.rejects(store.dispatch(core.adjustPoints, input), /Missing storage key/);
});

test('data from a newer format is refused untouched', async () => {
  const values = { [INDEX_KEY]: '{"formatVersion":2}' };
  const storage = createMemoryStorage(values);
  await assert.rejects(openStore(storage), NewerFormatError);
  assert.deepEqual(Object.fromEntries(storage.values), values);
});

test('start-up knows the balance without loading any month', async () => {
  const { storage, memberId } = await createFixture();
  const { snapshot } = (await openStore(storage)).getState();
  assert.deepEqual(Object.keys(snapshot.shards), [core.FAMILY_SHARD_KEY]);
  assert.equal(core.getBalance(snapshot, memberId), 20);
});

test('a bulk query releases the shards that it loaded', async () => {
  const { storage } = await createFixture();
  const store = await openStore(storage);
  await readAllPlans(store);
  assert.deepEqual(Object.keys(store.getState().snapshot.shards), [core.FAMILY_SHARD_KEY]);
});

test('a large change that fails midway leaves the stored data as it was', async (t) => {
  const { storage, addPlans } = await createFixture();
  const valuesBefore = new Map(storage.values);
  t.mock.method(storage, 'setMany').mock.mockImplementationOnce(rejectCall, 2);
  await assert.rejects(addPlans({ repeat: THREE_YEARS_MONTHLY }), /Storage failed/);
  assert.deepEqual(storage.values, valuesBefore);
});

test('a large change survives a restart', async () => {
  const { storage, addPlans } = await createFixture();
  await addPlans({ repeat: THREE_YEARS_MONTHLY });
  assert.equal((await readAllPlans(await openStore(storage))).length, 1 + 36);
});

test('a tick writes no more with years of plans than with one month', async (t) => {
  async function measureTickWrite({ storage, store, planRef }) {
    const setMany = t.mock.method(storage, 'setMany');
    await store.dispatch(core.completePlan, { planRef });
    return Object.values(setMany.mock.calls[0].arguments[0]).join('').length;
  }
  const largeFixture = await createFixture();
  await largeFixture.addPlans({ repeat: { ...THREE_YEARS_MONTHLY, startDate: '2027-02-01' } });
  assert.ok(
    (await measureTickWrite(largeFixture)) <= (await measureTickWrite(await createFixture())),
  );
});

test('a tick in an archived month survives a restart', async () => {
  const { storage, store, planRef, addPlans } = await createFixture();
  await addPlans({ repeat: THREE_YEARS_MONTHLY });
  await store.dispatch(core.completePlan, { planRef });
  assert.deepEqual(await readStatusAndBalance(await openStore(storage), planRef), ['done', 25]);
});

test('a missing archive is not taken for an empty history', async () => {
  const { storage, addPlans } = await createFixture();
  await addPlans({ repeat: THREE_YEARS_MONTHLY });
  storage.values.delete('records/archive');
  await assert.rejects(openStore(storage), /Missing storage key/);
});

test('removed shards do not return from the archive', async () => {
  const { storage, store, addPlans } = await createFixture();
  const { snapshot } = store.getState();
  await addPlans({ repeat: THREE_YEARS_MONTHLY });
  await store.transact(() => ({ snapshot }));
  assert.equal((await readAllPlans(await openStore(storage))).length, 1);
});

test('a month over 2 MB is split into valid values under 2 MB and read back whole', async () => {
  const { storage, store, addPlans } = await createFixture();
  for (let count = 0; count < 60; count += 1) {
    await addPlans({ notes: '🎹'.repeat(500), repeat: { kind: 'daily', endDate: '2027-01-31' } });
  }
  for (const value of storage.values.values()) {
    assert.ok(Buffer.byteLength(value) < 2_000_000 && value.isWellFormed());
  }
  assert.deepEqual(await readAllPlans(await openStore(storage)), await readAllPlans(store));
});
