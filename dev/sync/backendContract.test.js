// What the sync engine relies on, checked against the fake and against the real client and server.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import * as core from '@plumjar/core';
import { TestFamily } from '@plumjar/core/testing/testFamily.js';
import { createTestBackend, startRealBackend } from './testing/testBackends.js';

const CONTEXT = { now: '2027-01-11T09:00:00.000Z', createId: randomUUID };
const UNAUTHORIZED = { code: 'unauthorized' };

const createTag = (fields) =>
  core.createRecord({ name: 'Music', color: '#3498DB', order: 0, ...fields }, CONTEXT);

const createTags = (count) => Array.from({ length: count }, () => createTag());

for (const [name, startBackend] of Object.entries({
  fake: createTestBackend,
  real: startRealBackend,
})) {
  describe(`the ${name} backend`, () => {
    let backend;
    before(async () => {
      backend = await startBackend();
    });
    after(() => backend.close?.());

    async function signIn(subject = randomUUID()) {
      const session = await backend.createSession(await backend.createCredentials(subject));
      return {
        ...session,
        subject,
        pushChanges: (changes, cursor = null) => backend.sync(session.token, { cursor, changes }),
        pullPage: (cursor = null) => backend.sync(session.token, { cursor, changes: {} }),
      };
    }

    test('gives two sign-ins of one person the same account', async () => {
      const client = await signIn();
      assert.equal((await signIn(client.subject)).accountId, client.accountId);
    });

    test('refuses credentials that were used before', async () => {
      const credentials = await backend.createCredentials(randomUUID());
      await backend.createSession(credentials);
      await assert.rejects(backend.createSession(credentials), UNAUTHORIZED);
    });

    test('delivers a record, unknown fields included, to another session', async () => {
      const client = await signIn();
      const tags = [createTag({ icon: { shape: 'star' } })];
      await client.pushChanges({ tags });
      assert.deepEqual((await (await signIn(client.subject)).pullPage()).changes, { tags });
    });

    test('keeps accounts apart', async () => {
      await (await signIn()).pushChanges({ tags: [createTag()] });
      assert.deepEqual((await (await signIn()).pullPage()).changes, {});
    });

    test('answers an idle poll with the same cursor and no changes', async () => {
      const client = await signIn();
      const { cursor } = await client.pushChanges({ tags: [createTag()] });
      const expectedReply = { cursor, changes: {}, hasMore: false, rejected: [] };
      assert.deepEqual(await client.pullPage(cursor), expectedReply);
    });

    test('replaces a record with a later revision', async () => {
      const client = await signIn();
      const tag = createTag();
      const revision = core.reviseRecord(tag, { name: 'Sport' }, CONTEXT);
      await client.pushChanges({ tags: [tag] });
      await client.pushChanges({ tags: [revision] });
      assert.deepEqual((await client.pullPage()).changes.tags, [revision]);
    });

    test('keeps the first of two revisions with equal timestamps', async () => {
      const client = await signIn();
      const tag = createTag();
      await client.pushChanges({ tags: [tag] });
      await client.pushChanges({ tags: [{ ...tag, name: 'Sport' }] });
      assert.deepEqual((await client.pullPage()).changes.tags, [tag]);
    });

    test('returns a correction in the reply to the push that caused it', async () => {
      const family = new TestFamily();
      const plan = family.addPlan({ points: 5 });
      const { planStates } = family.completePlan(plan);
      const { changes } = await (await signIn()).pushChanges({ plans: [plan], planStates });
      const corrections = changes.ledgerEntries.map((entry) => [entry.delta, entry.isCorrection]);
      assert.deepEqual(corrections, [[5, true]]);
    });

    test('rejects an invalid record by id and stores the rest', async () => {
      const client = await signIn();
      const [invalidTag, validTag] = [createTag({ name: '' }), createTag()];
      const { rejected } = await client.pushChanges({ tags: [invalidTag, validTag] });
      assert.deepEqual(rejected, [
        { id: invalidTag.id, reason: 'name: expected a non-empty string' },
      ]);
      assert.deepEqual((await client.pullPage()).changes.tags, [validTag]);
    });

    test('splits a long pull into pages', async () => {
      const client = await signIn();
      const lastTags = createTags(1);
      await client.pushChanges({ tags: createTags(core.MAX_SYNC_RECORDS) });
      await client.pushChanges({ tags: lastTags });
      const firstPage = await client.pullPage();
      const lastPage = await client.pullPage(firstPage.cursor);
      assert.deepEqual(
        [firstPage.changes.tags.length, firstPage.hasMore],
        [core.MAX_SYNC_RECORDS, true],
      );
      assert.deepEqual([lastPage.changes.tags, lastPage.hasMore], [lastTags, false]);
    });

    test('refuses a request with too many records', async () => {
      const tags = createTags(core.MAX_SYNC_RECORDS + 1);
      await assert.rejects((await signIn()).pushChanges({ tags }), { code: 'tooLarge' });
    });

    test('refuses a malformed cursor', async () => {
      await assert.rejects((await signIn()).pullPage('malformed'), { code: 'badRequest' });
    });

    test('restarts the pull, and stores the push, after losing history', async () => {
      const client = await signIn();
      const [keptTag, lostTag, newTag] = createTags(3);
      await client.pushChanges({ tags: [keptTag] });
      const backup = await backend.backUpAccount(client.accountId);
      const { cursor } = await client.pushChanges({ tags: [lostTag] });
      await backend.restoreAccount(client.accountId, backup);

      const { reset, changes } = await client.pushChanges({ tags: [newTag] }, cursor);
      assert.deepEqual([reset, changes.tags[0]], [true, keptTag]);
      assert.deepEqual((await client.pullPage()).changes.tags, [keptTag, newTag]);
    });

    test('revokes only the session that signs out', async () => {
      const client = await signIn();
      const otherClient = await signIn(client.subject);
      await backend.deleteSession(client.token);
      await assert.rejects(client.pullPage(), UNAUTHORIZED);
      await assert.doesNotReject(otherClient.pullPage());
    });

    test('ends every session of a deleted account', async () => {
      const client = await signIn();
      const otherClient = await signIn(client.subject);
      await backend.deleteAccount(client.token);
      await assert.rejects(otherClient.pullPage(), UNAUTHORIZED);
    });

    test('gives a new, empty account after a deletion', async () => {
      const client = await signIn();
      await client.pushChanges({ tags: [createTag()] });
      await backend.deleteAccount(client.token);
      const newClient = await signIn(client.subject);
      assert.notEqual(newClient.accountId, client.accountId);
      assert.deepEqual((await newClient.pullPage()).changes, {});
    });
  });
}
