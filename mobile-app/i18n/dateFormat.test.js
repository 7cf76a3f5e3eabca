import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDateFormat } from './dateFormat.js';

// West of UTC, a calendar day that is parsed as UTC midnight becomes the previous day.
process.env.TZ = 'America/Los_Angeles';

const CASES = [
  ['formatDate', ['2027-01-07'], '7 Jan 2027', '2027年1月7日'],
  ['formatDate', ['2027-01-07', 'weekdayDay'], 'Thu 7', '7日 周四'],
  ['formatDate', ['2027-10-04', 'weekdayDayMonth'], 'Mon 4 October', '10月4日 周一'],
  ['formatDate', ['2027-01-07', 'full'], 'Thursday 7 January', '1月7日 星期四'],
  ['formatDate', ['2027-10', 'monthYear'], 'October 2027', '2027年10月'],
  ['formatDateRange', ['2027-01-04', '2027-01-10'], '4 – 10 January', '1月4日 – 10日'],
  ['formatDateRange', ['2026-12-28', '2027-01-03'], '28 Dec – 3 Jan', '12月28日 – 1月3日'],
  ['formatDateRange', ['2027-01-04', '2027-01-04'], '4 Jan', '1月4日'],
  [
    'formatDateRange',
    ['2027-01-04', '2028-01-10'],
    '4 Jan 2027 – 10 Jan 2028',
    '2027年1月4日 – 2028年1月10日',
  ],
  ['formatTime', ['07:05'], '07:05', '07:05'],
  ['formatDateTime', ['2027-01-08T00:05:00.000Z'], '7 Jan 2027, 16:05', '2027年1月7日 16:05'],
  ['formatWeekday', [0], 'Sun', '周日'],
  ['formatWeekday', [1, 'narrow'], 'M', '一'],
];

for (const [functionName, parameters, expectedEnglish, expectedChinese] of CASES) {
  test(`${functionName}(${parameters.join(', ')}) gives "${expectedEnglish}"`, () => {
    assert.equal(createDateFormat('en')[functionName](...parameters), expectedEnglish);
    assert.equal(createDateFormat('zh')[functionName](...parameters), expectedChinese);
  });
}
