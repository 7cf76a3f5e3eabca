// A subject is anything that is owed points: a plan, a special plan or a redemption.
import { flattenRecordSet } from '../records/recordSet.js';
import { areAllItemsDone } from '../specialPlans/specialPlanQueries.js';

const SUBJECT_ID_FIELDS = {
  plans: 'id',
  planStates: 'planId',
  planSkips: 'planId',
  approvalRequests: 'planId',
  specialPlans: 'id',
  goalItems: 'specialPlanId',
  redemptions: 'id',
  ledgerEntries: 'refId',
};

/**
 * @typedef {object} Subject
 * @property {'plan' | 'specialPlan' | 'redemption'} kind
 * @property {string} memberId
 * @property {string} homeMonth
 * @property {string} title
 * @property {number} owedPoints What the subject's ledger entries must add up to.
 */

/** Undefined for a record that belongs to no subject, such as a tag or a manual entry. */
export function getSubjectId(collection, record) {
  const fieldName = SUBJECT_ID_FIELDS[collection];
  const isManualEntry = collection === 'ledgerEntries' && record.type === 'manual';
  return fieldName && !isManualEntry ? (record[fieldName] ?? undefined) : undefined;
}

/** @returns {Set<string>} */
export function collectSubjectIds(recordSet) {
  const subjectIds = new Set(
    flattenRecordSet(recordSet).map(({ collection, record }) => getSubjectId(collection, record)),
  );
  subjectIds.delete(undefined);
  return subjectIds;
}

/** A penalty outlives its plan. A reward does so only when a repeat rule dropped the plan. */
function getPlanOwedPoints(plan, state) {
  if (!state || state.deleted || state.status === 'pending') return 0;
  const isDeletedByHand = plan?.deleted && !plan.droppedByRule;
  return state.status === 'done' && isDeletedByHand ? 0 : state.amount;
}

function createSubject(kind, { memberId, homeMonth }, title, owedPoints) {
  return { kind, memberId, homeMonth, title, owedPoints };
}

/**
 * @param {import('../records/recordSet.js').RecordSet} records The records of one subject.
 * @returns {Subject | undefined} Undefined while only its entries or items have arrived.
 */
export function describeSubject(records) {
  const [plan] = records.plans ?? [];
  const [state] = records.planStates ?? [];
  const [specialPlan] = records.specialPlans ?? [];
  const [redemption] = records.redemptions ?? [];

  if (plan || state) {
    return createSubject('plan', plan ?? state, plan?.title ?? '', getPlanOwedPoints(plan, state));
  }
  if (specialPlan) {
    const items = (records.goalItems ?? []).filter(({ deleted }) => !deleted);
    const owedPoints = !specialPlan.deleted && areAllItemsDone(items) ? specialPlan.points : 0;
    return createSubject('specialPlan', specialPlan, specialPlan.title, owedPoints);
  }
  if (redemption) {
    const owedPoints = !redemption.deleted && redemption.status === 'active' ? -redemption.cost : 0;
    return createSubject('redemption', redemption, redemption.giftName, owedPoints);
  }
  return undefined;
}
