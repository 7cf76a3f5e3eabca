import assert from 'node:assert/strict';
import { pbkdf2Sync } from 'node:crypto';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

const NOW = '2027-01-11T12:00:00.000Z';
const LOCK = core.createParentLock({ pin: '0248', salt: 'salt' });

function createFailedLock(failureCount) {
  let lock = LOCK;
  while (lock.failureCount < failureCount) lock = core.recordFailedAttempt(lock, NOW);
  return lock;
}

test('the stored hash is the salted PBKDF2 of the PIN', () => {
  const expected = pbkdf2Sync('0248', 'salt', LOCK.iterationCount, 32, 'sha256').toString('hex');
  assert.equal(LOCK.hash, expected);
});

test('only the chosen PIN is correct', () => {
  assert.equal(core.verifyPin(LOCK, '0248', NOW), 'correct');
  assert.equal(core.verifyPin(LOCK, '2480', NOW), 'incorrect');
});

test('typed text is reduced to four ASCII digits', () => {
  assert.equal(core.normalizePin('０2 a4８9'), '0248');
});

test('the retry delay grows from the fifth wrong attempt up to 15 minutes', () => {
  const getDelay = (failureCount) => core.getRetryDelaySeconds(createFailedLock(failureCount), NOW);
  assert.deepEqual([4, 5, 6, 7, 8, 50].map(getDelay), [0, 30, 60, 300, 900, 900]);
});

test('the correct PIN is throttled until the retry delay ends', () => {
  const lock = createFailedLock(5);
  assert.equal(core.verifyPin(lock, '0248', '2027-01-11T12:00:29.000Z'), 'throttled');
  assert.equal(core.verifyPin(lock, '0248', '2027-01-11T12:00:30.000Z'), 'correct');
});

test('a clock that is set back by a year does not block the PIN', () => {
  assert.equal(core.verifyPin(createFailedLock(8), '0248', '2026-01-11T12:00:00.000Z'), 'correct');
});

test('a reset is due 24 hours after its request', () => {
  const lock = core.schedulePinReset(LOCK, NOW);
  assert.equal(core.isPinResetDue(lock, '2027-01-12T11:59:59.000Z'), false);
  assert.equal(core.isPinResetDue(lock, '2027-01-12T12:00:00.000Z'), true);
});

test('an unlock clears wrong attempts and a scheduled reset', () => {
  assert.deepEqual(core.recordUnlock(core.schedulePinReset(createFailedLock(6), NOW)), LOCK);
});

test('a gift created on this device is detected', () => {
  const family = new TestFamily();
  const previousSnapshot = family.snapshot;
  family.addGift();
  assert.equal(core.hasNewLocalGift(previousSnapshot, family.snapshot), true);
});

test('a gift pulled from the server is not detected as local', () => {
  const family = new TestFamily();
  const previousSnapshot = family.snapshot;
  const pulledSnapshot = core.updateShardsOfRecords(
    previousSnapshot,
    { gifts: [family.addGift()] },
    (shard, entries) => core.putRecords(shard, entries, { isUnsent: false }),
  );
  assert.equal(core.hasNewLocalGift(previousSnapshot, pulledSnapshot), false);
});
