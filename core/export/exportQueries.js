// What the spreadsheets and the printed week hold.
import { MAX_DATE, listDates, toLocalDate } from '../dates/localDate.js';
import { listArchivedMembers, listMembers } from '../members/memberQueries.js';
import { getDayView, listPlanViews } from '../plans/planQueries.js';
import { getBalance, listLedgerEntries } from '../points/ledgerQueries.js';
import { findTag } from '../tags/tagTree.js';
import { sumBy } from '../utils/collections.js';

const listExportedMembers = (snapshot) => [
  ...listMembers(snapshot),
  ...listArchivedMembers(snapshot),
];

function listMemberLedgerRows(snapshot, member, { from, to }) {
  const entries = listLedgerEntries(snapshot, {
    memberId: member.id,
    from,
    to: MAX_DATE,
  }).reverse();
  let balance = getBalance(snapshot, member.id) - sumBy(entries, ({ delta }) => delta);
  const rows = [];
  for (const entry of entries.filter(({ at }) => toLocalDate(at) <= to)) {
    balance += entry.delta;
    rows.push({ member, entry, balance });
  }
  return rows;
}

/**
 * By member, then oldest first. A balance also counts the entries before `range`.
 * @returns {{ member: object, entry: object, balance: number }[]}
 */
export function listLedgerExportRows(snapshot, range) {
  return listExportedMembers(snapshot).flatMap((member) =>
    listMemberLedgerRows(snapshot, member, range),
  );
}

/** @returns {{ member: object, view: object, tag: object | null }[]} By member, then by date. */
export function listPlanExportRows(snapshot, range) {
  return listExportedMembers(snapshot).flatMap((member) =>
    listPlanViews(snapshot, { memberId: member.id, ...range }).map((view) => ({
      member,
      view,
      tag: findTag(snapshot, view.plan.tagId),
    })),
  );
}

/**
 * @param {{ memberId: string | null, from: string, to: string }} filter Null selects every member.
 * @returns {{ member: object, days: object[], availablePoints: number }[]} `days` are day views.
 */
export function listMemberWeeks(snapshot, { memberId, from, to }) {
  return listMembers(snapshot)
    .filter(({ id }) => memberId === null || id === memberId)
    .map((member) => {
      const days = listDates({ from, to }).map((date) =>
        getDayView(snapshot, { memberId: member.id, date }),
      );
      const dueViews = days.flatMap(({ planViews }) => planViews).filter((view) => !view.isExcused);
      return { member, days, availablePoints: sumBy(dueViews, ({ plan }) => plan.points) };
    });
}
