import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getLunarLabel, lunarDate } from './lunarDate.js';

test('the lunar year 2027 begins on 6 February', () => {
  assert.deepEqual(lunarDate('2027-02-06'), { year: 2027, month: 1, day: 1, isLeap: false });
});

test("only a lunar month's first day is labelled with the month", () => {
  assert.deepEqual(['2027-09-30', '2027-10-01'].map(getLunarLabel), ['九月', '初二']);
});

test('a leap month is labelled as such', () => {
  assert.equal(getLunarLabel('2025-07-25'), '闰六月');
});
