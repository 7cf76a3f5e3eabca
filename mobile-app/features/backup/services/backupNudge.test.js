import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isNudgeDue, scheduleNudge } from './backupNudge.js';

const nudge = scheduleNudge('2027-01-11');
const status = { today: '2027-02-11', isSignedOut: true, isLocked: false };

test('the nudge is due after a month', () => {
  assert.equal(isNudgeDue(nudge, status), true);
});

const NOT_DUE_CASES = {
  'on a fresh install': [null, status],
  'a day early': [nudge, { ...status, today: '2027-02-10' }],
  'while signed in': [nudge, { ...status, isSignedOut: false }],
  'while locked': [nudge, { ...status, isLocked: true }],
  'once dismissed': [
    { ...nudge, isDismissed: true },
    { ...status, today: '2028-01-01' },
  ],
};

for (const [description, parameters] of Object.entries(NOT_DUE_CASES)) {
  test(`the nudge is not due ${description}`, () => {
    assert.equal(isNudgeDue(...parameters), false);
  });
}
