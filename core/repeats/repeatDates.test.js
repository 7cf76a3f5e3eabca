import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';

const listMonthDays = (rule) => core.repeatDates(rule).map((date) => date.slice(5));
const previewRule = (repeat) => core.previewRepeat({ repeat, memberIds: ['lee'] });
const YEAR_2027 = { startDate: '2027-01-01', endDate: '2027-12-31' };

test('Mondays and Wednesdays of March 2025 are nine days, because the end date is inclusive', () => {
  const rule = {
    kind: 'weekdays',
    weekdays: [1, 3],
    startDate: '2025-03-01',
    endDate: '2025-03-31',
  };
  const days = core.repeatDates(rule).map((date) => Number(date.slice(8)));
  assert.deepEqual(days, [3, 5, 10, 12, 17, 19, 24, 26, 31]);
});

test('a month day is skipped in months that lack it', () => {
  const countDates = (day) =>
    core.repeatDates({ kind: 'monthDays', monthDays: [day], ...YEAR_2027 }).length;
  assert.deepEqual([29, 30, 31].map(countDates), [11, 11, 7]);
});

test('the last day of the month follows each month', () => {
  const rule = {
    kind: 'monthDays',
    monthDays: [],
    includesLastDay: true,
    startDate: '2028-01-01',
    endDate: '2028-04-30',
  };
  assert.deepEqual(listMonthDays(rule), ['01-31', '02-29', '03-31', '04-30']);
});

test('every third day counts from the anchor', () => {
  const rule = {
    kind: 'daily',
    interval: 3,
    anchorDate: '2027-01-01',
    startDate: '2027-01-02',
    endDate: '2027-01-10',
  };
  assert.deepEqual(listMonthDays(rule), ['01-04', '01-07', '01-10']);
});

test('every second week follows the week start', () => {
  const rule = {
    kind: 'weekdays',
    weekdays: [0, 1],
    interval: 2,
    startDate: '2027-01-04',
    endDate: '2027-01-19',
  };
  assert.deepEqual(listMonthDays({ ...rule, weekStart: 1 }), ['01-04', '01-10', '01-18']);
  assert.deepEqual(listMonthDays({ ...rule, weekStart: 0 }), ['01-04', '01-17', '01-18']);
});

test('school days skip holidays and include adjusted working days', () => {
  const rule = { kind: 'schoolDays', region: 'CN', startDate: '2027-09-25', endDate: '2027-10-10' };
  assert.deepEqual(listMonthDays(rule), [
    '09-26',
    '09-27',
    '09-28',
    '09-29',
    '09-30',
    '10-08',
    '10-09',
  ]);
});

test('the preview reports school days past the holiday table', () => {
  const rule = { kind: 'schoolDays', region: 'CN', ...YEAR_2027 };
  assert.equal(previewRule(rule).isOutsideHolidayTable, false);
  assert.equal(
    previewRule({ ...rule, startDate: '2098-12-01', endDate: '2099-01-31' }).isOutsideHolidayTable,
    true,
  );
});

test('the cap counts occurrences, not days', () => {
  const rule = { kind: 'weekdays', weekdays: [1], startDate: '2027-01-04', endDate: '2040-01-01' };
  const { planCount, lastDate, isCapped } = previewRule(rule);
  assert.deepEqual(
    { planCount, lastDate, isCapped },
    { planCount: 366, lastDate: '2034-01-02', isCapped: true },
  );
});

test('turns by week give each member whole weeks', () => {
  const repeat = {
    kind: 'weekdays',
    weekdays: [1, 5],
    startDate: '2027-01-04',
    endDate: '2027-01-22',
  };
  const { schedules } = core.previewRepeat({ repeat, memberIds: ['lee', 'mia'], turnUnit: 'week' });
  assert.deepEqual(schedules, [
    { memberId: 'lee', dates: ['2027-01-04', '2027-01-08', '2027-01-18', '2027-01-22'] },
    { memberId: 'mia', dates: ['2027-01-11', '2027-01-15'] },
  ]);
});
