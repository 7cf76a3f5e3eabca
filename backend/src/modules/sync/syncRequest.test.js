import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_SYNC_RECORD_BYTES, MAX_SYNC_REQUEST_BYTES } from '@plumjar/core';
import { buildMember, buildPlan, buildPlans, startTestServer } from '../../../testing/index.js';

const server = await startTestServer();
after(() => server.close());

const buildNestedJson = (depth) => '['.repeat(depth) + ']'.repeat(depth);

const MALFORMED_BODIES = [
  ['truncated JSON', '{"cursor":', /^body: invalid JSON/],
  ['an empty body', '', /^body: invalid JSON/],
  ['no body', undefined, /^body: is missing/],
  ['invalid UTF-8', Buffer.from([0x22, 0xff, 0x22]), /^body: invalid UTF-8/],
  ['an array as the body', '[]', /^body: expected Object/],
  ['a malformed cursor', '{"cursor":"abc"}', /^cursor: expected null or the cursor/],
  ['a numeric cursor', '{"cursor":7}', /^cursor: expected null or the cursor/],
  ['an array as changes', '{"changes":[]}', /^changes: expected Object/],
  ['an object as a collection', '{"changes":{"plans":{}}}', /^changes.plans: expected Array/],
  ['deep nesting', `{"changes":{"plans":${buildNestedJson(100_000)}}}`, /deeper than 32 levels/],
];

for (const [description, rawBody, expectedMessage] of MALFORMED_BODIES) {
  test(`a request with ${description} gets 400 with the cause`, async () => {
    const client = await server.signIn();
    const { status, body } = await client.sendRequest('POST', '/sync', { rawBody });
    assert.equal(status, 400);
    assert.match(body.message, expectedMessage);
  });
}

test('another content type gets 415', async () => {
  const client = await server.signIn();
  const options = { rawBody: '{}', headers: { 'content-type': 'text/plain' } };
  assert.equal((await client.sendRequest('POST', '/sync', options)).status, 415);
});

test('a body over the size limit gets 413 with the limit', async () => {
  const client = await server.signIn();
  for (const byteCount of [MAX_SYNC_REQUEST_BYTES + 1, MAX_SYNC_REQUEST_BYTES * 10]) {
    const { status, body } = await client.sendRequest('POST', '/sync', {
      rawBody: Buffer.alloc(byteCount),
    });
    assert.deepEqual([status, body.message], [413, 'body: expected at most 2097152 bytes']);
  }
});

test('a request with 1,001 records gets 413 and stores none', async () => {
  const client = await server.signIn();
  const changes = { members: [buildMember()], plans: buildPlans(1000) };
  const { status, body } = await client.sendRequest('POST', '/sync', { body: { changes } });
  assert.deepEqual([status, body.code], [413, 'tooManyRecords']);
  assert.deepEqual(await client.fetchAllRecords(), {});
});

const INVALID_PLAN_FIELDS = [
  ['a value out of range', { points: 1000 }, /^points: expected an integer from 0 to 999/],
  ['a NUL character', { title: 'a\0b' }, /^title: contains a NUL/],
  ['half a surrogate pair', { notes: '\ud83d' }, /^notes: .* unpaired surrogate/],
  ['a malformed id', { id: 'plan-1' }, /^id: expected a UUID/],
  ['deep nesting', { newField: JSON.parse(buildNestedJson(10)) }, /deeper than 8 levels/],
  ['too many bytes', { newField: 'x'.repeat(MAX_SYNC_RECORD_BYTES) }, /larger than 131072 bytes/],
];

for (const [description, fields, expectedReason] of INVALID_PLAN_FIELDS) {
  test(`a record with ${description} is rejected by id, and the rest are stored`, async () => {
    const client = await server.signIn();
    const [invalidPlan, validPlan] = [buildPlan(fields), buildPlan()];
    const { rejected } = await client.sync({ plans: [invalidPlan, validPlan] });
    assert.deepEqual(
      rejected.map(({ id }) => id),
      [invalidPlan.id],
    );
    assert.match(rejected[0].reason, expectedReason);
    assert.deepEqual(await client.fetchAllRecords(), { plans: [validPlan] });
  });
}

test('a record that is not an object is rejected with a null id', async () => {
  const client = await server.signIn();
  const { rejected } = await client.sync({ plans: [null, buildPlan()] });
  assert.deepEqual(rejected, [{ id: null, reason: 'record: expected Object' }]);
});

test('a record of an unknown collection is rejected by id', async () => {
  const client = await server.signIn();
  const { rejected } = await client.sync({ pets: [{ id: 'pet-1' }] });
  assert.deepEqual(rejected, [{ id: 'pet-1', reason: 'collection: is unknown' }]);
});

test('a null collection counts as empty', async () => {
  const client = await server.signIn();
  const plans = buildPlans(1);
  await client.sync({ members: null, plans });
  assert.deepEqual(await client.fetchAllRecords(), { plans });
});
