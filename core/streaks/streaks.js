// A streak counts consecutive days on which every plan was done. It reads only shard summaries.
import { getMonthKey, isInRange } from '../dates/localDate.js';
import { listExcuses } from '../excuses/excuses.js';
import { compareStrings } from '../records/ordering.js';
import { getFamilyCollection, listMemberSummaries } from '../snapshot/readSnapshot.js';
import { DAY_FLAGS } from '../snapshot/shardSummary.js';
import { memoizeByIdentity } from '../utils/collections.js';

/** @typedef {{ currentLength: number, longestLength: number }} Streak In days. */

/** @typedef {[month: string, dayFlags: string]} MonthEntry As in ShardSummary.planDays. */

const EMPTY_STREAK = { currentLength: 0, longestLength: 0 };

/** One cache, by member id, for each revision of the excuses collection. */
const getHistoryCache = memoizeByIdentity(() => new Map());

const mergeDayFlags = (left, right) =>
  Array.from(left, (digit, index) => Number(digit) | Number(right[index])).join('');

/**
 * A moved plan stays in its original shard, so several shards can describe one month.
 * @returns {MonthEntry[]} Unordered.
 */
function listMonthEntries(snapshot, memberId) {
  const flagsByMonth = new Map();
  for (const { planDays } of listMemberSummaries(snapshot, memberId)) {
    for (const [month, dayFlags] of Object.entries(planDays)) {
      const otherFlags = flagsByMonth.get(month);
      flagsByMonth.set(month, otherFlags ? mergeDayFlags(otherFlags, dayFlags) : dayFlags);
    }
  }
  return [...flagsByMonth];
}

/** @returns {'complete' | 'neutral' | 'missed'} */
function classifyDay(flags, month, dayIndex, { excuses, today }) {
  if (flags === 0) return 'neutral';
  if (flags === DAY_FLAGS.done) return 'complete';

  const date = `${month}-${String(dayIndex + 1).padStart(2, '0')}`;
  if (excuses.some((excuse) => isInRange(date, excuse))) {
    return flags === (DAY_FLAGS.done | DAY_FLAGS.pending) ? 'complete' : 'neutral';
  }
  return date === today ? 'neutral' : 'missed';
}

/** Continues `streak` through the days of one month. */
function advanceStreak(streak, [month, dayFlags], { excuses, today }) {
  const overlapsMonth = ({ from, to }) => getMonthKey(from) <= month && month <= getMonthKey(to);
  const monthContext = { excuses: excuses.filter(overlapsMonth), today };
  let { currentLength, longestLength } = streak;
  for (let dayIndex = 0; dayIndex < dayFlags.length; dayIndex++) {
    const outcome = classifyDay(Number(dayFlags[dayIndex]), month, dayIndex, monthContext);
    if (outcome === 'missed') currentLength = 0;
    if (outcome === 'complete') currentLength += 1;
    longestLength = Math.max(longestLength, currentLength);
  }
  return { currentLength, longestLength };
}

/** The streak at the end of `pastEntries`. It is cached, so a tick recomputes only one month. */
function getPastStreak(snapshot, memberId, pastEntries, context) {
  const cache = getHistoryCache(getFamilyCollection(snapshot, 'excuses'));
  const cacheKey = pastEntries.join();
  if (cache.get(memberId)?.cacheKey !== cacheKey) {
    const streak = [...pastEntries]
      .sort(([leftMonth], [rightMonth]) => compareStrings(leftMonth, rightMonth))
      .reduce((result, entry) => advanceStreak(result, entry, context), EMPTY_STREAK);
    cache.set(memberId, { cacheKey, streak });
  }
  return cache.get(memberId).streak;
}

/**
 * A day without plans, an excused day and an unfinished today do not break a streak.
 * @returns {Streak}
 */
export function getStreak(snapshot, { memberId, today }) {
  const context = { excuses: listExcuses(snapshot, memberId), today };
  const currentMonth = getMonthKey(today);
  const entries = listMonthEntries(snapshot, memberId);
  const pastEntries = entries.filter(([month]) => month < currentMonth);
  const pastStreak = getPastStreak(snapshot, memberId, pastEntries, context);

  const [, dayFlags = ''] = entries.find(([month]) => month === currentMonth) ?? [];
  const dayOfMonth = Number(today.slice(8));
  return advanceStreak(pastStreak, [currentMonth, dayFlags.slice(0, dayOfMonth)], context);
}
