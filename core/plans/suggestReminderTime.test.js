import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestReminderTime } from '../index.js';

test('the first reminder is at the time of the plan', () => {
  assert.equal(suggestReminderTime('07:30', []), '07:30');
});

test('a further reminder skips the times in use', () => {
  assert.equal(suggestReminderTime(null, ['19:00', '18:00']), '20:00');
});

test('a suggestion after 23:00 is a valid time', () => {
  assert.equal(suggestReminderTime('23:15', ['23:15']), '00:15');
});
