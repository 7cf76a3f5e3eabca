import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../dates/localDate.js';
import { getHolidayYears, holidayOn } from './holidays.js';

test('China has days off and adjusted working days', () => {
  const kinds = ['2027-10-07', '2027-10-08', '2027-10-09'].map(
    (date) => holidayOn(date, 'CN')?.kind,
  );
  assert.deepEqual(kinds, ['holiday', undefined, 'workday']);
});

test('each region has its own holidays', () => {
  assert.equal(holidayOn('2027-05-31', 'US').name, 'Memorial Day');
  assert.equal(holidayOn('2027-05-31', 'GB-ENG').name, 'Spring bank holiday');
});

test('the year after a table ends has no holidays', () => {
  const newYearsDay = addDays(`${getHolidayYears('CN').lastYear}-12-31`, 1);
  assert.equal(holidayOn(newYearsDay, 'CN'), undefined);
});

test('a null region has no holidays', () => {
  assert.equal(holidayOn('2027-10-01', null), undefined);
});
