import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildImage, buildPlan, buildRevision, startTestServer } from '../../../testing/index.js';

const QUOTA_BYTES = 50_000;

const server = await startTestServer({ quotaMegabytes: QUOTA_BYTES / 1e6 });
after(() => server.close());

test('an account at its quota has its records rejected', async () => {
  const client = await server.signIn();
  await client.sync({ images: [buildImage(QUOTA_BYTES)] });
  const plan = buildPlan();
  const { rejected } = await client.sync({ plans: [plan] });
  assert.deepEqual(rejected, [{ id: plan.id, reason: 'account: has reached its storage quota' }]);
});

test('a rejected push still pulls', async () => {
  const [phone, tablet] = await server.signInDevices(2);
  const images = [buildImage(QUOTA_BYTES)];
  await phone.sync({ images });
  assert.deepEqual((await tablet.sync({ plans: [buildPlan()] })).changes, { images });
});

test('a replaced revision no longer counts', async () => {
  const client = await server.signIn();
  const image = buildImage(QUOTA_BYTES / 2);
  await client.sync({ images: [image] });
  await client.sync({ images: [buildRevision(image, {})] });
  assert.deepEqual((await client.sync({ plans: [buildPlan()] })).rejected, []);
});
