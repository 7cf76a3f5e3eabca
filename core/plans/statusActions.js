// Ticks, marks, approvals and skips. None writes the plan itself, so an edit cannot erase one.
// Each names its target status, so a repeated tap changes nothing.
import { Refusal } from '../actions/Refusal.js';
import { getApprovalRequestId, getPlanSkipId, getPlanStateId } from '../records/ids.js';
import { concatRecordSets } from '../records/recordSet.js';
import { upsertRecord } from '../records/revisions.js';
import { findLiveRecord, findRecord } from '../snapshot/readSnapshot.js';
import { findPlanView, requirePlanView } from './planQueries.js';

const CHILD_ID_GETTERS = {
  planStates: getPlanStateId,
  planSkips: getPlanSkipId,
  approvalRequests: getApprovalRequestId,
};

function getChildRef(collection, { id, memberId, homeMonth }) {
  return { id: CHILD_ID_GETTERS[collection](id), planId: id, memberId, homeMonth };
}

function upsertChild(snapshot, collection, plan, fields, context) {
  const ref = getChildRef(collection, plan);
  const record = findRecord(snapshot, collection, ref);
  return { [collection]: [upsertRecord(record, { ...ref, ...fields }, context)] };
}

/** A skip or a request is a marker: it applies while its record is live. */
function setMarker(snapshot, collection, plan, isSet, context) {
  const wasSet = findLiveRecord(snapshot, collection, getChildRef(collection, plan)) !== null;
  return wasSet === isSet
    ? {}
    : upsertChild(snapshot, collection, plan, { deleted: !isSet }, context);
}

function setStatus(snapshot, { plan, status: currentStatus }, status, context) {
  const closedRequest = setMarker(snapshot, 'approvalRequests', plan, false, context);
  if (status === currentStatus) return closedRequest;

  const state = {
    deleted: false,
    status,
    amount: { pending: 0, done: plan.points, notDone: 0 - plan.penalty }[status],
    completedAt: status === 'done' ? context.now : null,
  };
  return { ...closedRequest, ...upsertChild(snapshot, 'planStates', plan, state, context) };
}

/** Requests that another device has settled meanwhile are left as they are. */
function settleRequests(snapshot, planRefs, status, context) {
  const views = planRefs.map((planRef) => findPlanView(snapshot, planRef));
  const waitingViews = views.filter((view) => view?.isWaiting);
  return concatRecordSets(waitingViews.map((view) => setStatus(snapshot, view, status, context)));
}

/** While the parent lock is engaged, a plan that needs approval gets a request instead. */
export function completePlan(snapshot, { planRef }, context) {
  const view = requirePlanView(snapshot, planRef);
  if (context.isLocked && view.plan.needsApproval && view.status === 'pending') {
    return setMarker(snapshot, 'approvalRequests', view.plan, true, context);
  }
  return setStatus(snapshot, view, 'done', context);
}

/** Undoes a tick or a not-done mark, or withdraws a request for approval. */
export function reopenPlan(snapshot, { planRef }, context) {
  return setStatus(snapshot, requirePlanView(snapshot, planRef), 'pending', context);
}

export function markPlanNotDone(snapshot, { planRef }, context) {
  return setStatus(snapshot, requirePlanView(snapshot, planRef), 'notDone', context);
}

export function approvePlans(snapshot, { planRefs }, context) {
  return settleRequests(snapshot, planRefs, 'done', context);
}

export function declinePlans(snapshot, { planRefs }, context) {
  return settleRequests(snapshot, planRefs, 'pending', context);
}

export function setPlanSkipped(snapshot, { planRef, isSkipped }, context) {
  const { plan, status } = requirePlanView(snapshot, planRef);
  if (!isSkipped) return setMarker(snapshot, 'planSkips', plan, false, context);
  if (status !== 'pending') throw new Refusal('planFinished');
  return {
    ...setMarker(snapshot, 'approvalRequests', plan, false, context),
    ...setMarker(snapshot, 'planSkips', plan, true, context),
  };
}
