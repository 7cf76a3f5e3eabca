import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

const createReply = (fields) => ({
  cursor: '1',
  changes: {},
  hasMore: false,
  rejected: [],
  ...fields,
});

test('an empty page returns the same snapshot and sync state', () => {
  const state = { snapshot: new TestFamily().snapshot, syncState: { cursor: '1' } };
  const { snapshot, syncState } = core.applySyncReply(state, {}, createReply());
  assert.equal(snapshot, state.snapshot);
  assert.equal(syncState, state.syncState);
});

test('an unknown collection is noted by name and not stored', () => {
  const { members } = core.getAllRecords(new TestFamily().snapshot);
  const reply = createReply({ changes: { members, stickers: [{ id: 'star' }] } });
  const state = core.applySyncReply({ snapshot: core.EMPTY_SNAPSHOT, syncState: {} }, {}, reply);
  assert.deepEqual(core.getAllRecords(state.snapshot), { members });
  assert.deepEqual(state.syncState, { cursor: '1', ignoredCollections: ['stickers'] });
});

test('a rejection does not apply to a revision made since the request', () => {
  const family = new TestFamily();
  const sentRecords = core.getAllRecords(family.snapshot);
  family.runAction(core.archiveMember, { memberId: family.memberId });
  const reply = createReply({ rejected: [{ id: family.memberId, reason: 'name: is missing' }] });
  const state = core.applySyncReply(
    { snapshot: family.snapshot, syncState: {} },
    sentRecords,
    reply,
  );
  assert.deepEqual(core.getSyncCounts(state.snapshot), { unsentCount: 1, rejectedCount: 0 });
});
