import { addDays } from '../dates/localDate.js';
import { findMember } from '../members/memberQueries.js';
import { listSubjectEntries } from '../points/ledgerQueries.js';
import { findPlanView } from './planQueries.js';
import { canExtendSeries } from './seriesExtension.js';
import { findAttachedSeries } from './seriesQueries.js';

/**
 * @returns {null | { planView: object, member: object, series: object | null, canExtend: boolean,
 *   postponedDate: string, entries: object[] }} `postponedDate` is tomorrow or, for a future plan,
 *   the day after its date.
 */
export function findPlanDetail(snapshot, { planRef, today }) {
  const planView = findPlanView(snapshot, planRef);
  if (!planView) return null;
  const { plan } = planView;
  const series = findAttachedSeries(snapshot, plan);
  return {
    planView,
    member: findMember(snapshot, plan.memberId),
    series,
    canExtend: series !== null && canExtendSeries(snapshot, series, today),
    postponedDate: addDays(plan.date > today ? plan.date : today, 1),
    entries: listSubjectEntries(snapshot, planRef),
  };
}
