import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeRepeatKind, createRepeatDraft, moveRepeatStart } from '../index.js';

const MONDAY_DRAFT = createRepeatDraft({ date: '2027-01-11', weekStart: 1, region: 'CN' });

const moveToFriday = (fields, isEndDateFixed = false) =>
  moveRepeatStart({ ...MONDAY_DRAFT, ...fields }, '2027-01-22', { isEndDateFixed });

test('the default days follow the date of a single plan', () => {
  const { weekdays, monthDays } = moveToFriday({ kind: 'none' });
  assert.deepEqual({ weekdays, monthDays }, { weekdays: [5], monthDays: [22] });
});

test('the chosen days of a repeat do not follow its start date', () => {
  assert.deepEqual(moveToFriday({ kind: 'weekdays' }).weekdays, [1]);
});

test('the default end date follows the start date', () => {
  assert.equal(moveToFriday({ kind: 'daily' }).endDate, '2027-02-18');
});

test('a fixed end date does not follow the start date', () => {
  assert.equal(moveToFriday({ kind: 'daily' }, true).endDate, '2027-02-07');
});

test('a stored rule keeps its end date', () => {
  assert.equal(moveToFriday({ kind: 'daily', anchorDate: '2027-01-04' }).endDate, '2027-02-07');
});

for (const startDate of [null, '0020-01-22']) {
  test(`the incomplete start date ${startDate} changes no other field`, () => {
    const repeat = moveRepeatStart(MONDAY_DRAFT, startDate, { isEndDateFixed: false });
    assert.deepEqual(repeat, { ...MONDAY_DRAFT, startDate });
  });
}

test('a monthly repeat runs for six months by default', () => {
  const repeat = changeRepeatKind(MONDAY_DRAFT, 'monthDays', { isEndDateFixed: false });
  assert.equal(repeat.endDate, '2027-07-10');
});

test('an interval in days does not become an interval in weeks', () => {
  const dailyDraft = { ...MONDAY_DRAFT, kind: 'daily', interval: '3' };
  assert.equal(changeRepeatKind(dailyDraft, 'weekdays', { isEndDateFixed: false }).interval, '1');
});
