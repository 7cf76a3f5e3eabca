// Random histories of three devices, as plain data that fast-check can shrink.
import { stepArbitrary } from '@plumjar/core/testing/randomActions.js';
import fc from 'fast-check';

const HOUR_MS = 3_600_000;

const createListArbitrary = (itemArbitrary, maxLength) =>
  fc.array(itemArbitrary, { maxLength, size: 'max' });

/** What happens to one request. `step` is an action of the user while it is under way. */
const requestArbitrary = fc.record({
  outcome: fc.constantFrom(
    'delivered',
    'delivered',
    'requestLost',
    'replyLost',
    'requestDelayed',
    'repeatedWithFirstReply',
    'repeatedWithSecondReply',
  ),
  step: fc.option(stepArbitrary, { freq: 2 }),
});

function createEventArbitrary(weight, type, fields = {}) {
  const commonFields = {
    type: fc.constant(type),
    deviceIndex: fc.nat(2),
    // Time often stands still, so that devices write equal timestamps.
    elapsedMs: fc.constantFrom(0, 0, 1, 60_000),
  };
  return { weight, arbitrary: fc.record({ ...commonFields, ...fields }) };
}

const eventArbitrary = fc.oneof(
  createEventArbitrary(40, 'action', { step: stepArbitrary }),
  createEventArbitrary(2, 'renameMember', { memberIndex: fc.nat(2) }),
  createEventArbitrary(10, 'sync', { requests: createListArbitrary(requestArbitrary, 3) }),
  createEventArbitrary(3, 'crash', { completedWriteCount: fc.nat(3) }),
  createEventArbitrary(1, 'backUpServer'),
  createEventArbitrary(1, 'restoreServer'),
);

const clockSkewArbitrary = fc.constantFrom(0, 0, 1, -90_000, HOUR_MS, -48 * HOUR_MS, 48 * HOUR_MS);

export const scenarioArbitrary = fc.record({
  pageSize: fc.constantFrom(3, 10, 1000),
  batchRecordCount: fc.constantFrom(3, 10, 1000),
  clockSkewsMs: fc.tuple(clockSkewArbitrary, clockSkewArbitrary, clockSkewArbitrary),
  // The third device starts with a Lee of its own, and merges on its first sync.
  hasLateDevice: fc.constantFrom(false, false, true),
  sharedSteps: createListArbitrary(stepArbitrary, 20),
  events: createListArbitrary(eventArbitrary, 70),
});
