import { indexBy } from '../utils/collections.js';
import chinaRows from './holidays/CN.json' with { type: 'json' };
import englandRows from './holidays/GB-ENG.json' with { type: 'json' };
import unitedStatesRows from './holidays/US.json' with { type: 'json' };

const getYear = (date) => date.slice(0, 4);

function createTable(rows) {
  const years = rows.map(({ date }) => getYear(date));
  return { rowsByDate: indexBy(rows, ({ date }) => date), years: new Set(years) };
}

const TABLES = new Map([
  ['CN', createTable(chinaRows)],
  ['US', createTable(unitedStatesRows)],
  ['GB-ENG', createTable(englandRows)],
]);

export const HOLIDAY_REGIONS = [...TABLES.keys()];

/** @returns {{ date: string, name: string, kind: 'holiday' | 'workday' } | undefined} */
export const holidayOn = (date, region) => TABLES.get(region)?.rowsByDate.get(date);

export const isHolidayYearKnown = (date, region) =>
  TABLES.get(region)?.years.has(getYear(date)) ?? false;

/** @returns {{ firstYear: string, lastYear: string }} The years that the region's table covers. */
export function getHolidayYears(region) {
  const years = [...TABLES.get(region).years];
  return { firstYear: years[0], lastYear: years.at(-1) };
}
