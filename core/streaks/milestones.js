// Milestones are derived from shard summaries and the small collections, and never stored.
import { listMemberSummaries } from '../snapshot/readSnapshot.js';
import { listSpecialPlanViews } from '../specialPlans/specialPlanQueries.js';
import { sumBy } from '../utils/collections.js';
import { getStreak } from './streaks.js';

const MILESTONES = [
  { id: 'firstPlan', emoji: '🌱', metric: 'donePlans', target: 1 },
  { id: 'threeDays', emoji: '🔥', metric: 'streakDays', target: 3 },
  { id: 'firstGift', emoji: '🎁', metric: 'redeemedGifts', target: 1 },
  { id: 'sevenDays', emoji: '🌈', metric: 'streakDays', target: 7 },
  { id: 'hundredPoints', emoji: '⭐', metric: 'earnedPoints', target: 100 },
  { id: 'firstSpecialPlan', emoji: '🎯', metric: 'achievedSpecialPlans', target: 1 },
  { id: 'hundredPlans', emoji: '🐝', metric: 'donePlans', target: 100 },
  { id: 'thirtyDays', emoji: '🚀', metric: 'streakDays', target: 30 },
  { id: 'thousandPoints', emoji: '💎', metric: 'earnedPoints', target: 1000 },
  { id: 'thousandPlans', emoji: '🏆', metric: 'donePlans', target: 1000 },
];

// Penalties, redemptions and manual adjustments are excluded, so they never revoke a milestone.
const EARNING_TYPES = ['planDone', 'planUndo', 'specialAchieved', 'specialUndo'];

function sumEarnedPoints({ entryTotals }) {
  const sumEarningTypes = (totals) => sumBy(EARNING_TYPES, (type) => totals[type] ?? 0);
  return sumBy(Object.values(entryTotals), sumEarningTypes);
}

const countRedemptions = ({ redeemedCounts }) =>
  sumBy(Object.values(redeemedCounts), (count) => count);

function getMetrics(snapshot, params) {
  const summaries = listMemberSummaries(snapshot, params.memberId);
  const specialPlanViews = listSpecialPlanViews(snapshot, params);
  return {
    donePlans: sumBy(summaries, ({ doneCount }) => doneCount),
    streakDays: getStreak(snapshot, params).longestLength,
    earnedPoints: Math.max(0, sumBy(summaries, sumEarnedPoints)),
    redeemedGifts: sumBy(summaries, countRedemptions),
    achievedSpecialPlans: specialPlanViews.filter(({ status }) => status === 'achieved').length,
  };
}

/**
 * @param {{ memberId: string, today: string }} params
 * @returns {{ id, emoji, metric, target, value: number, isReached: boolean }[]} `value` is capped
 *   at `target`.
 */
export function listMilestones(snapshot, params) {
  const metrics = getMetrics(snapshot, params);
  return MILESTONES.map((milestone) => {
    const value = Math.min(metrics[milestone.metric], milestone.target);
    return { ...milestone, value, isReached: value === milestone.target };
  });
}
