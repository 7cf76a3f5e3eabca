import { getMonthKey } from '../dates/localDate.js';
import { repeatDates, startRuleOn } from '../repeats/repeatDates.js';
import { findLiveRecord, getShards, listMemberShardKeys } from '../snapshot/readSnapshot.js';
import { getMonthShardKey, listRecords } from '../snapshot/shard.js';
import { getPlanStatus } from './planView.js';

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
  return repeatDates(startRuleOn(rule, date), 1).includes(date);
}
