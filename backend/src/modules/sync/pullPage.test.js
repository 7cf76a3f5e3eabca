import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS, MAX_SYNC_RECORDS, MAX_SYNC_RECORD_BYTES, concatRecordSets } from '@plumjar/core';
import {
  buildCompletion,
  buildImage,
  buildPlan,
  buildPlans,
  buildRevision,
  listRecordIds,
  startTestServer,
} from '../../../testing/index.js';
import { PAGE_BYTES } from './pullPage.js';

const server = await startTestServer();
after(() => server.close());

/** The ids in `replies` and in all pages after them. */
async function listPulledIds(client, replies) {
  const pages = [...replies.map(({ changes }) => changes), await client.pullAll()];
  return listRecordIds(concatRecordSets(pages));
}

test('a page holds at most 1,000 records, and later pages hold the rest', async () => {
  const [phone, tablet] = await server.signInDevices(2);
  const plans = buildPlans(1200);
  await phone.sync({ plans: plans.slice(0, 600) });
  await phone.sync({ plans: plans.slice(600) });

  const reply = await tablet.sync();
  assert.deepEqual([reply.changes.plans.length, reply.hasMore], [1000, true]);
  assert.deepEqual(await listPulledIds(tablet, [reply]), listRecordIds({ plans }));
});

test('a page is capped in bytes, and later pages hold the rest', async () => {
  const [phone, tablet] = await server.signInDevices(2);
  const batches = Array.from({ length: 30 }, () => ({
    images: [buildImage(LIMITS.imageBytes)],
    plans: [buildPlan()],
  }));
  for (const batch of batches) await phone.sync(batch);

  const reply = await tablet.sync();
  assert.ok(JSON.stringify(reply).length < PAGE_BYTES + MAX_SYNC_RECORD_BYTES);
  assert.deepEqual(await listPulledIds(tablet, [reply]), listRecordIds(concatRecordSets(batches)));
});

test('a pull continues past a page whose records were all revised', async () => {
  const client = await server.signIn();
  const plans = buildPlans(MAX_SYNC_RECORDS);
  await client.sync({ plans });
  await client.sync({ plans: plans.map((plan) => buildRevision(plan, { title: 'Violin' })) });
  assert.deepEqual(listRecordIds(await client.fetchAllRecords()), listRecordIds({ plans }));
});

test('altered records that overflow the page follow in the next one', async () => {
  const [phone, tablet] = await server.signInDevices(2);
  const plans = buildPlans(1200).map((plan) => ({ ...plan, homeMonth: null }));
  await phone.sync({ plans: plans.slice(0, 600) });

  const reply = await tablet.sync({ plans: plans.slice(600) });
  assert.equal(reply.changes.plans.length, MAX_SYNC_RECORDS);
  assert.deepEqual(await listPulledIds(tablet, [reply]), listRecordIds({ plans }));
});

test('a device that pushes while pages behind misses no record or correction', async () => {
  const [phone, tablet] = await server.signInDevices(2);
  const plans = buildPlans(MAX_SYNC_RECORDS);
  await phone.sync({ plans });
  await phone.sync(buildCompletion(plans[0]));

  const reply = await tablet.sync(buildCompletion(plans[0]));
  assert.deepEqual(
    await listPulledIds(tablet, [reply]),
    listRecordIds(await phone.fetchAllRecords()),
  );
});

test('a device that pulls during concurrent pushes receives each record once', async () => {
  const [reader, ...writers] = await server.signInDevices(7);
  const plans = [];
  const replies = [];
  for (let round = 0; round < 20; round += 1) {
    const pushPromises = writers.map((writer) => {
      plans.push(buildPlan());
      return writer.sync({ plans: plans.slice(-1) });
    });
    await Promise.race(pushPromises);
    replies.push(await reader.sync());
    await Promise.all(pushPromises);
  }
  assert.deepEqual(await listPulledIds(reader, replies), listRecordIds({ plans }));
});
