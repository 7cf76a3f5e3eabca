import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOLIDAY_REGIONS, getHolidayYears, holidayOn, listDates } from '@plumjar/core';
import englishNames from '../../i18n/locales/en/holidays.json' with { type: 'json' };
import chineseNames from '../../i18n/locales/zh/holidays.json' with { type: 'json' };

const LANGUAGES = [
  { language: 'English', translations: englishNames, maxShortLength: 8 },
  { language: 'Chinese', translations: chineseNames, maxShortLength: 4 },
];

function listHolidayNames(region) {
  const { firstYear, lastYear } = getHolidayYears(region);
  const dates = listDates({ from: `${firstYear}-01-01`, to: `${lastYear}-12-31` });
  return dates.flatMap((date) => holidayOn(date, region)?.name ?? []);
}

const holidayNames = [...new Set(HOLIDAY_REGIONS.flatMap(listHolidayNames))].sort();

for (const { language, translations, maxShortLength } of LANGUAGES) {
  test(`every holiday has a long and a short ${language} name`, () => {
    const translatedNames = Object.keys(translations).filter(
      (name) => translations[name].long && translations[name].short,
    );
    assert.deepEqual(translatedNames.sort(), holidayNames);
  });

  test(`a short ${language} name has at most ${maxShortLength} characters`, () => {
    const overlongNames = Object.values(translations).filter(
      ({ short }) => short.length > maxShortLength,
    );
    assert.deepEqual(overlongNames, []);
  });
}
