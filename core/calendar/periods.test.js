import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_DATE, MIN_DATE } from '../dates/localDate.js';
import { PERIOD_UNITS, findShiftedDate, getPeriodPage, listPeriodWeeks } from './periods.js';

const createPeriod = (unit, date, weekStart = 1) => ({ unit, date, weekStart });

const listWeekStarts = (period) => listPeriodWeeks(period).map(([firstDate]) => firstDate);

test('October 2027 has five weeks from Monday', () => {
  assert.deepEqual(listWeekStarts(createPeriod('month', '2027-10-04', 1)), [
    '2027-09-27',
    '2027-10-04',
    '2027-10-11',
    '2027-10-18',
    '2027-10-25',
  ]);
});

test('October 2027 has six weeks from Sunday', () => {
  const dates = listPeriodWeeks(createPeriod('month', '2027-10-04', 0)).flat();
  assert.deepEqual([dates[0], dates.at(-1), dates.length], ['2027-09-26', '2027-11-06', 42]);
});

test('the month after 31 January is February', () => {
  assert.equal(findShiftedDate(createPeriod('month', '2027-01-31'), 1), '2027-02-28');
});

test('the partly supported first and last weeks can be reached', () => {
  assert.equal(findShiftedDate(createPeriod('week', '1901-01-07'), -1), MIN_DATE);
  assert.equal(findShiftedDate(createPeriod('week', '2099-12-27'), 1), MAX_DATE);
});

for (const unit of PERIOD_UNITS) {
  test(`there is no ${unit} beyond the supported dates`, () => {
    assert.equal(findShiftedDate(createPeriod(unit, MIN_DATE), -1), null);
    assert.equal(findShiftedDate(createPeriod(unit, MAX_DATE), 1), null);
  });

  test(`the ${unit} picker ends at the supported dates`, () => {
    const firstPage = getPeriodPage(createPeriod(unit, MIN_DATE));
    const lastPage = getPeriodPage(createPeriod(unit, MAX_DATE));
    assert.deepEqual([firstPage.dates[0], firstPage.previousDate], [MIN_DATE, null]);
    assert.deepEqual([lastPage.dates.at(-1).slice(0, 4), lastPage.nextDate], ['2099', null]);
  });
}

test('the pages of the year picker list every supported year once', () => {
  const dates = [];
  let date = MIN_DATE;
  while (date) {
    const page = getPeriodPage(createPeriod('year', date));
    dates.push(...page.dates);
    date = page.nextDate;
  }
  assert.deepEqual(
    dates,
    Array.from({ length: 199 }, (_, index) => `${1901 + index}-01-01`),
  );
});
