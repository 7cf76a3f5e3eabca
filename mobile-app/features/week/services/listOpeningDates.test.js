import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDates } from '@plumjar/core';
import { listOpeningDates } from './listOpeningDates.js';

const createWeek = (planCount) =>
  listDates({ from: '2027-01-11', to: '2027-01-17' }).map((date) => ({ date, planCount }));

test('a busy week opens with only the days that fill the window', () => {
  assert.deepEqual(listOpeningDates(createWeek(8), '2027-01-13', 12), ['2027-01-13', '2027-01-14']);
});

test('on the last day, earlier days fill the rest of the window', () => {
  assert.deepEqual(listOpeningDates(createWeek(8), '2027-01-17', 12), ['2027-01-17', '2027-01-16']);
});

test('a week with few plans opens whole', () => {
  assert.equal(listOpeningDates(createWeek(1), '2027-01-13', 12).length, 7);
});
