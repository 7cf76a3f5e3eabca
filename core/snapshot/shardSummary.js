// What the index knows about a shard without loading it. Derived in the same write as the shard.
import { getMonthKey } from '../dates/localDate.js';
import { listShardPlanViews } from '../plans/planView.js';
import { getBuiltInTagFlag } from '../tags/builtInTags.js';
import { sumBy } from '../utils/collections.js';
import { listRecords } from './shard.js';

/**
 * @typedef {object} ShardSummary
 * @property {number} pointTotal The sum of the shard's ledger entries.
 * @property {Record<string, Record<string, number>>} entryTotals By UTC month, then by entry type.
 * @property {Record<string, string>} planDays By month: 31 digits, each one day's DAY_FLAGS.
 * @property {number} doneCount
 * @property {number} waitingCount Plans that wait for a parent's approval.
 * @property {string} [lastReminderDate] The last date with a pending plan that has reminders.
 * @property {Record<string, number>} redeemedCounts Active redemptions by gift id; 0 if cancelled.
 * @property {number} [tagFlags] The built-in tags that its plans and special plans use, if any.
 * @property {number} unsentCount
 * @property {number} rejectedCount
 */

/** Which statuses a day's plans have. A skipped plan sets no flag. */
export const DAY_FLAGS = { done: 1, pending: 2, notDone: 4 };

function summarizePlanDays(planViews) {
  const flagsByMonth = {};
  for (const { plan, status, isSkipped } of planViews) {
    const month = getMonthKey(plan.date);
    flagsByMonth[month] ??= Array(31).fill(0);
    if (!isSkipped) flagsByMonth[month][Number(plan.date.slice(8)) - 1] |= DAY_FLAGS[status];
  }
  return Object.fromEntries(
    Object.entries(flagsByMonth).map(([month, flags]) => [month, flags.join('')]),
  );
}

function summarizeEntries(entries) {
  const totals = {};
  for (const { at, type, delta } of entries) {
    const month = getMonthKey(at);
    totals[month] ??= {};
    totals[month][type] = (totals[month][type] ?? 0) + delta;
  }
  return totals;
}

function countRedemptionsByGift(redemptions) {
  const counts = {};
  for (const { giftId, status } of redemptions.filter(({ deleted }) => !deleted)) {
    counts[giftId] = (counts[giftId] ?? 0) + (status === 'active' ? 1 : 0);
  }
  return counts;
}

function findLastReminderDate(planViews) {
  return planViews
    .filter(({ plan, status }) => status === 'pending' && plan.reminderTimes.length > 0)
    .map(({ plan }) => plan.date)
    .sort()
    .at(-1);
}

function combineTagFlags(shard, planViews) {
  const taggedRecords = [
    ...planViews.map(({ plan }) => plan),
    ...listRecords(shard, 'specialPlans').filter(({ deleted }) => !deleted),
  ];
  return taggedRecords.reduce((flags, { tagId }) => flags | getBuiltInTagFlag(tagId), 0);
}

/** @returns {ShardSummary} */
export function summarizeShard(shard) {
  const planViews = listShardPlanViews(shard);
  const entries = listRecords(shard, 'ledgerEntries');
  return {
    pointTotal: sumBy(entries, ({ delta }) => delta),
    entryTotals: summarizeEntries(entries),
    planDays: summarizePlanDays(planViews),
    doneCount: planViews.filter(({ status }) => status === 'done').length,
    waitingCount: planViews.filter(({ isWaiting }) => isWaiting).length,
    lastReminderDate: findLastReminderDate(planViews),
    redeemedCounts: countRedemptionsByGift(listRecords(shard, 'redemptions')),
    tagFlags: combineTagFlags(shard, planViews) || undefined,
    unsentCount: shard.unsentIds.size,
    rejectedCount: shard.rejections.size,
  };
}
