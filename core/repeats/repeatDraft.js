// A repeat rule as a form holds it, and what saving it would create.
import * as v from 'valibot';
import { isHolidayYearKnown } from '../calendar/holidays.js';
import { addDays, addMonths, getWeekday, isValidDate } from '../dates/localDate.js';
import {
  LIMITS,
  createDateOrderCheck,
  createTypedIntegerField,
  encodeIssue,
} from '../records/fields.js';
import { REPEAT_KINDS, repeatRuleFields } from '../records/schemas.js';
import { repeatDates } from './repeatDates.js';

export const DEFAULT_REPEAT_DAY_COUNT = 28;
const DEFAULT_REPEAT_MONTH_COUNT = 6;

const hasWeekdays = (rule) => rule.kind !== 'weekdays' || rule.weekdays.length > 0;

const hasMonthDays = (rule) =>
  rule.kind !== 'monthDays' || rule.monthDays.length > 0 || Boolean(rule.includesLastDay);

export const CHOSEN_DAY_CHECKS = [
  v.forward(v.check(hasWeekdays, encodeIssue('chooseDay')), ['weekdays']),
  v.forward(v.check(hasMonthDays, encodeIssue('chooseDay')), ['monthDays']),
];

// A rule can be expanded only once all of its fields are valid.
const matchingDayCheck = v.rawCheck(({ dataset, addIssue }) => {
  if (!dataset.issues && repeatDates(dataset.value, 1).length === 0) {
    addIssue({ message: encodeIssue('noMatchingDay') });
  }
});

const repeatingRuleSchema = v.pipe(
  v.looseObject({
    ...repeatRuleFields,
    kind: v.picklist(REPEAT_KINDS.filter((kind) => kind !== 'none')),
    interval: v.nullish(createTypedIntegerField(1, LIMITS.repeatInterval)),
  }),
  createDateOrderCheck('startDate', 'endDate'),
  ...CHOSEN_DAY_CHECKS,
  v.forward(matchingDayCheck, ['endDate']),
);

/** With kind 'none' the other fields are hidden in the form, so they are dropped unchecked. */
export const repeatDraftSchema = v.variant('kind', [
  v.object({ kind: v.literal('none') }),
  repeatingRuleSchema,
]);

function getDefaultDays(date) {
  return { weekdays: [getWeekday(date)], monthDays: [Number(date.slice(8))] };
}

function getDefaultEndDate(kind, startDate) {
  return kind === 'monthDays'
    ? addDays(addMonths(startDate, DEFAULT_REPEAT_MONTH_COUNT), -1)
    : addDays(startDate, DEFAULT_REPEAT_DAY_COUNT - 1);
}

/** Starts as 'none', with values ready for whichever kind is chosen next. */
export function createRepeatDraft({ date, weekStart, region }) {
  return {
    kind: 'none',
    ...getDefaultDays(date),
    includesLastDay: false,
    interval: '1',
    startDate: date,
    endDate: getDefaultEndDate('none', date),
    weekStart,
    region,
  };
}

/** A stored rule, which has an anchor, keeps its end date, and so does one that the user set. */
function applyDefaultEndDate(repeat, { isEndDateFixed }) {
  if (isEndDateFixed || repeat.anchorDate || !isValidDate(repeat.startDate)) return repeat;
  return { ...repeat, endDate: getDefaultEndDate(repeat.kind, repeat.startDate) };
}

/** A single plan's default days follow `startDate`, and so does an anchor that no turns share. */
export function moveRepeatStart(repeat, startDate, { isEndDateFixed }) {
  const isSinglePlan = repeat.kind === 'none' && !repeat.anchorDate;
  const days = isSinglePlan && isValidDate(startDate) ? getDefaultDays(startDate) : {};
  const anchor =
    repeat.anchorDate && !repeat.turn && isValidDate(startDate) ? { anchorDate: startDate } : {};
  return applyDefaultEndDate({ ...repeat, ...days, ...anchor, startDate }, { isEndDateFixed });
}

/** Resets the interval, whose unit depends on `kind`. */
export function changeRepeatKind(repeat, kind, { isEndDateFixed }) {
  return applyDefaultEndDate({ ...repeat, kind, interval: '1' }, { isEndDateFixed });
}

function serializePattern({ kind, weekdays, monthDays, includesLastDay, interval, endDate }) {
  const days = [[...weekdays].sort(), [...monthDays].sort(), Boolean(includesLastDay)];
  return JSON.stringify([kind, days, interval, endDate]);
}

/** Whether two repeat drafts differ in no editable field but `startDate`. */
export const hasSamePattern = (left, right) => serializePattern(left) === serializePattern(right);

/**
 * One rule for each member. Turns share an anchor, so each series can be edited separately.
 * @param {'occurrence' | 'week' | null} turnUnit Null gives every member every date.
 */
export function listMemberRules(rule, memberIds, turnUnit) {
  const takesTurns = turnUnit != null && memberIds.length > 1;
  return memberIds.map((memberId, index) => {
    if (!takesTurns) return { memberId, rule };
    return {
      memberId,
      rule: { ...rule, turn: { unit: turnUnit, index, count: memberIds.length } },
    };
  });
}

/**
 * @returns {null | { schedules: { memberId: string, dates: string[] }[], planCount: number,
 *   lastDate: string, isCapped: boolean, isOutsideHolidayTable: boolean }} Null unless the draft
 *   repeats and is valid.
 */
export function previewRepeat({ repeat, memberIds, turnUnit }) {
  const { success, output: rule } = v.safeParse(repeatingRuleSchema, repeat);
  if (!success || memberIds.length === 0) return null;

  const expansions = listMemberRules(rule, memberIds, turnUnit).map((memberRule) => ({
    memberId: memberRule.memberId,
    dates: repeatDates(memberRule.rule, LIMITS.occurrenceCount + 1),
  }));
  const schedules = expansions.map(({ memberId, dates }) => ({
    memberId,
    dates: dates.slice(0, LIMITS.occurrenceCount),
  }));
  const allDates = schedules.flatMap(({ dates }) => dates).sort();
  const usesHolidays = rule.kind === 'schoolDays' && rule.region != null;
  return {
    schedules,
    planCount: allDates.length,
    lastDate: allDates.at(-1),
    isCapped: expansions.some(({ dates }) => dates.length > LIMITS.occurrenceCount),
    isOutsideHolidayTable:
      usesHolidays && !allDates.every((date) => isHolidayYearKnown(date, rule.region)),
  };
}
