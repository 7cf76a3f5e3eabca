import { addDays, getMonthKey, toInstant } from '../dates/localDate.js';
import { compareStrings } from '../records/ordering.js';
import { LEDGER_TYPES } from '../records/schemas.js';
import { getShard, listMemberShards, listMemberSummaries } from '../snapshot/readSnapshot.js';
import { getMonthShardKey, listRecords } from '../snapshot/shard.js';
import { groupBy, sumBy } from '../utils/collections.js';

/** The entry types that each filter shows. A type and its reversal share a filter. */
export const LEDGER_FILTERS = {
  all: LEDGER_TYPES,
  plans: ['planDone', 'planUndo'],
  gifts: ['redeem', 'redeemCancel'],
  penalties: ['planNotDone', 'notDoneUndo'],
  specialPlans: ['specialAchieved', 'specialUndo'],
  adjustments: ['manual'],
};

// The sort is stable, so entries of one millisecond keep the order in which they were written.
const sortNewestFirst = (entries) =>
  entries.sort((left, right) => compareStrings(left.at, right.at)).reverse();

/** @returns {{ month: string, total: number, types: string[] }[]} Newest first. */
function listLedgerMonths(snapshot, memberId) {
  const monthTotals = listMemberSummaries(snapshot, memberId).flatMap(({ entryTotals }) =>
    Object.entries(entryTotals),
  );
  return Array.from(
    groupBy(monthTotals, ([month]) => month),
    ([month, group]) => {
      const typeTotals = group.flatMap(([, totalsByType]) => Object.entries(totalsByType));
      const total = sumBy(typeTotals, ([, typeTotal]) => typeTotal);
      return { month, total, types: typeTotals.map(([type]) => type) };
    },
  ).sort((left, right) => compareStrings(right.month, left.month));
}

function listEntriesOfMonths(snapshot, memberId, firstMonth, lastMonth) {
  const isRelevantMonth = (month) => month >= firstMonth && month <= lastMonth;
  return listMemberShards(snapshot, memberId, ({ entryTotals }) =>
    Object.keys(entryTotals).some(isRelevantMonth),
  )
    .flatMap((shard) => listRecords(shard, 'ledgerEntries'))
    .filter(({ at }) => isRelevantMonth(getMonthKey(at)));
}

/** The sum of the member's ledger entries, read from the summaries. */
export function getBalance(snapshot, memberId) {
  return sumBy(listMemberSummaries(snapshot, memberId), ({ pointTotal }) => pointTotal);
}

/**
 * The newest `limit` entries. Each row's balance counts the entries that the filter hides too.
 * @param {{ memberId: string, types?: string[], limit?: number }} filter
 * @returns {{ rows: { entry: object, balance: number }[], hasMore: boolean }}
 */
export function getLedgerPage(snapshot, { memberId, types, limit = Infinity }) {
  const isShown = (type) => !types || types.includes(type);
  const rows = [];
  let balance = getBalance(snapshot, memberId);

  for (const { month, total, types: monthTypes } of listLedgerMonths(snapshot, memberId)) {
    if (!monthTypes.some(isShown)) {
      balance -= total;
      continue;
    }
    for (const entry of sortNewestFirst(listEntriesOfMonths(snapshot, memberId, month, month))) {
      if (isShown(entry.type)) {
        if (rows.length === limit) return { rows, hasMore: true };
        rows.push({ entry, balance });
      }
      balance -= entry.delta;
    }
  }
  return { rows, hasMore: false };
}

/** The entries made from the start of local day `from` to the end of `to`, newest first. */
export function listLedgerEntries(snapshot, { memberId, from, to }) {
  const start = toInstant(from, '00:00').toISOString();
  const end = toInstant(addDays(to, 1), '00:00').toISOString();
  const entries = listEntriesOfMonths(snapshot, memberId, getMonthKey(start), getMonthKey(end));
  return sortNewestFirst(entries.filter(({ at }) => at >= start && at < end));
}

/** The entries of one plan, special plan or redemption, newest first. */
export function listSubjectEntries(snapshot, subjectRef) {
  const entries = listRecords(getShard(snapshot, getMonthShardKey(subjectRef)), 'ledgerEntries');
  return sortNewestFirst(entries.filter(({ refId }) => refId === subjectRef.id));
}
