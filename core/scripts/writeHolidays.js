// Writes calendar/holidays/<region>.json. Run it each year, after China publishes its schedule:
// upgrade chinese-days or add the year to CHINA_NOTICES, and raise the last years below.
import { writeFileSync } from 'node:fs';
import chineseDays from 'chinese-days';
import Holidays from 'date-holidays';
import { listDates } from '../dates/localDate.js';
import { compareStrings } from '../records/ordering.js';
import { indexBy } from '../utils/collections.js';

const FIRST_YEAR = 2020;
const LAST_CHINA_YEAR = 2027;
const LAST_RULE_BASED_YEAR = 2030;

/** Years that chinese-days lacks. 2027 is State Council notice 国办发明电〔2026〕10号. */
const CHINA_NOTICES = [
  { name: "New Year's Day", from: '2027-01-01', to: '2027-01-03', workdays: [] },
  {
    name: 'Spring Festival',
    from: '2027-02-05',
    to: '2027-02-13',
    workdays: ['2027-01-31', '2027-02-14'],
  },
  { name: 'Tomb-sweeping Day', from: '2027-04-03', to: '2027-04-05', workdays: [] },
  { name: 'Labour Day', from: '2027-05-01', to: '2027-05-05', workdays: ['2027-05-08'] },
  { name: 'Dragon Boat Festival', from: '2027-06-09', to: '2027-06-09', workdays: [] },
  { name: 'Mid-autumn Festival', from: '2027-09-15', to: '2027-09-15', workdays: [] },
  {
    name: 'National Day',
    from: '2027-10-01',
    to: '2027-10-07',
    workdays: ['2027-09-26', '2027-10-09'],
  },
];

function listChinaRows() {
  const libraryRows = listDates({ from: `${FIRST_YEAR}-01-01`, to: `${LAST_CHINA_YEAR}-12-31` })
    .map((date) => ({ ...chineseDays.getDayDetail(date), date }))
    // A holiday's name is "English,Chinese,day count"; an ordinary day's is its weekday.
    .filter(({ name }) => name.includes(','))
    .map(({ date, name, work }) => ({
      date,
      name: name.split(',')[0],
      kind: work ? 'workday' : 'holiday',
    }));
  const noticeRows = CHINA_NOTICES.flatMap(({ name, workdays, ...range }) => [
    ...listDates(range).map((date) => ({ date, name, kind: 'holiday' })),
    ...workdays.map((date) => ({ date, name, kind: 'workday' })),
  ]);
  return [...libraryRows, ...noticeRows];
}

function listRuleBasedRows({ country, state, language }) {
  const calendar = new Holidays(country, state);
  const years = Array.from(
    { length: LAST_RULE_BASED_YEAR - FIRST_YEAR + 1 },
    (_, index) => FIRST_YEAR + index,
  );
  return years
    .flatMap((year) => calendar.getHolidays(year, language))
    .filter(({ type }) => type === 'public' || type === 'bank')
    .map(({ date, name }) => ({
      date: date.slice(0, 10),
      // A name is also a translation key, in which a full stop would be a separator.
      name: name.replace(' (substitute day)', '').replaceAll('’', "'").replaceAll('.', ''),
      kind: 'holiday',
    }));
}

function writeRegion(region, rows) {
  const lines = [...indexBy(rows, ({ date }) => date).values()]
    .sort((left, right) => compareStrings(left.date, right.date))
    .map((row) => `  ${JSON.stringify(row)}`);
  writeFileSync(
    new URL(`../calendar/holidays/${region}.json`, import.meta.url),
    `[\n${lines.join(',\n')}\n]\n`,
  );
}

writeRegion('CN', listChinaRows());
writeRegion('US', listRuleBasedRows({ country: 'US', language: 'en-us' }));
writeRegion('GB-ENG', listRuleBasedRows({ country: 'GB', state: 'ENG', language: 'en' }));
