import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPickerValue, parsePickerValue } from './pickerValue.js';

const convertRoundTrip = (value, mode) => formatPickerValue(parsePickerValue(value, mode), mode);

for (const timeZone of ['America/Los_Angeles', 'America/Santiago', 'Pacific/Kiritimati']) {
  test(`a date is unchanged by the picker conversion in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    for (const date of ['2027-01-01', '2027-03-14', '2027-09-05', '2028-02-29']) {
      assert.equal(convertRoundTrip(date, 'date'), date);
    }
  });

  test(`a time is unchanged by the picker conversion in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    for (const time of ['00:00', '02:30', '23:59']) {
      assert.equal(convertRoundTrip(time, 'time'), time);
    }
  });
}
