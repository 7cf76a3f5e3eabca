import { MAX_DATE, addDays, countDaysBetween, getMonthKey } from '../dates/localDate.js';
import { LIMITS } from '../records/fields.js';
import { repeatDates } from '../repeats/repeatDates.js';
import { DEFAULT_REPEAT_DAY_COUNT } from '../repeats/repeatDraft.js';
import { findLiveRecord, getShards, listMemberShardKeys } from '../snapshot/readSnapshot.js';
import { getMonthShardKey, listRecords } from '../snapshot/shard.js';
import { listPlanViews } from './planQueries.js';
import { getPlanStatus } from './planView.js';

const LAST_WEEK_DAY_COUNT = 7;

/** The date that the rule gave an occurrence, even after a move. */
export const getOccurrenceDate = (plan) => plan.occurrenceDate ?? plan.date;

/** Null for a single plan, and for an occurrence that was moved or that the rule has dropped. */
export function findAttachedSeries(snapshot, plan) {
  if (!plan.seriesId || plan.detached || plan.deleted) return null;
  return findLiveRecord(snapshot, 'series', { id: plan.seriesId });
}

/**
 * Includes tombstones, which may lie past the rule's end.
 * @returns {{ plan: object, status: string }[]} The occurrences from `fromDate` on.
 */
export function listOccurrences(snapshot, series, fromDate) {
  const { memberId } = series;
  const firstKey = getMonthShardKey({ memberId, homeMonth: getMonthKey(fromDate) });
  const originKey = getMonthShardKey({ memberId, homeMonth: series.originHomeMonth });
  const shardKeys = listMemberShardKeys(snapshot, memberId, () => true).filter(
    (shardKey) => shardKey >= firstKey || shardKey === originKey,
  );
  return getShards(snapshot, shardKeys).flatMap((shard) =>
    listRecords(shard, 'plans')
      .filter((plan) => plan.seriesId === series.id && getOccurrenceDate(plan) >= fromDate)
      .map((plan) => ({ plan, status: getPlanStatus(shard, plan) })),
  );
}

/** Whether `date` is the occurrence's original date, and its series' rule still generates it. */
export function isScheduledDate(snapshot, plan, date) {
  if (!plan.seriesId || date !== getOccurrenceDate(plan)) return false;
  const rule = findLiveRecord(snapshot, 'series', { id: plan.seriesId })?.rule;
  if (!rule) return false;
  const anchorDate = rule.anchorDate ?? rule.startDate;
  return repeatDates({ ...rule, anchorDate, startDate: date }, 1).includes(date);
}

/** The rule that continues a series for its own length again, between four weeks and a year. */
export function getExtensionRule({ rule }, today) {
  const seriesDayCount = countDaysBetween(rule.startDate, rule.endDate) + 1;
  const dayCount = Math.min(
    LIMITS.occurrenceCount,
    Math.max(DEFAULT_REPEAT_DAY_COUNT, seriesDayCount),
  );
  const startDate = [addDays(rule.endDate, 1), today].sort().at(-1);
  const openRule = {
    ...rule,
    anchorDate: rule.anchorDate ?? rule.startDate,
    startDate,
    endDate: MAX_DATE,
  };
  // A sparse rule runs on to its next match, so that extending always adds a plan.
  const endDate = [addDays(startDate, dayCount - 1), ...repeatDates(openRule, 1)].sort().at(-1);
  return { ...openRule, endDate: endDate > MAX_DATE ? MAX_DATE : endDate };
}

/** True from a series' last week on, unless a parent cut it short on purpose. */
export function canExtendSeries({ rule, truncated }, today) {
  return !truncated && rule.endDate < addDays(today, LAST_WEEK_DAY_COUNT);
}

/** The member's series that have plans left and end within a week. */
export function listEndingSeries(snapshot, { memberId, today }) {
  const lastWeekEnd = addDays(today, LAST_WEEK_DAY_COUNT - 1);
  const range = { from: today, to: addDays(lastWeekEnd, LAST_WEEK_DAY_COUNT) };
  const plans = listPlanViews(snapshot, { memberId, ...range }).map(({ plan }) => plan);
  const attachedPlans = plans.filter(({ seriesId, detached }) => seriesId && !detached);
  // A series with a plan in the week after cannot be ending, so its record need not be loaded.
  const lastPlansBySeries = new Map(attachedPlans.map((plan) => [plan.seriesId, plan]));
  return [...lastPlansBySeries.values()]
    .filter(({ date }) => date <= lastWeekEnd)
    .map((plan) => findAttachedSeries(snapshot, plan))
    .filter((series) => series !== null && canExtendSeries(series, today));
}
