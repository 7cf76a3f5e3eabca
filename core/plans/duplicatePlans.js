// Templates and extensions generate plans in bulk. Neither may repeat a plan that a member has.
import { getNameKey } from '../records/names.js';
import { groupBy } from '../utils/collections.js';
import { listPlanViews } from './planQueries.js';

const getDuplicateKey = ({ date, time, title }) =>
  JSON.stringify([date, time ?? null, getNameKey({ name: title })]);

/**
 * @param {{ memberId: string, date: string, time?: string, title: string }[]} candidates
 * @returns {object[]} The candidates whose member has another plan of that date, time and title.
 */
export function listDuplicatePlans(snapshot, candidates) {
  const candidateIds = new Set(candidates.map(({ id }) => id));
  const candidatesByMember = groupBy(candidates, ({ memberId }) => memberId);
  return [...candidatesByMember].flatMap(([memberId, memberCandidates]) => {
    const dates = memberCandidates.map(({ date }) => date).sort();
    const existingKeys = new Set(
      listPlanViews(snapshot, { memberId, from: dates[0], to: dates.at(-1) })
        .filter(({ plan }) => !candidateIds.has(plan.id))
        .map(({ plan }) => getDuplicateKey(plan)),
    );
    return memberCandidates.filter((candidate) => existingKeys.has(getDuplicateKey(candidate)));
  });
}

/** Turns the duplicates among `plans` into tombstones, so that a series never recreates them. */
export function suppressDuplicatePlans(snapshot, plans) {
  const livePlans = plans.filter(({ deleted }) => !deleted);
  const duplicates = new Set(listDuplicatePlans(snapshot, livePlans));
  return plans.map((plan) => (duplicates.has(plan) ? { ...plan, deleted: true } : plan));
}
