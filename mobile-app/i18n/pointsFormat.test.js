import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPoints, formatSignedPoints } from './pointsFormat.js';

test('a change of points has a plus or a typographic minus, except for zero', () => {
  assert.deepEqual([5, -3, 0, -0].map(formatSignedPoints), ['+5', '\u22123', '0', '0']);
});

test('a total has a sign only when it is negative', () => {
  assert.deepEqual([42, -3].map(formatPoints), ['42', '\u22123']);
});
