import { Refusal, parseDraft } from '../actions/Refusal.js';
import { getMonthKey } from '../dates/localDate.js';
import { dateField } from '../records/fields.js';
import { concatRecordSets } from '../records/recordSet.js';
import { createRecord, reviseIfChanged, reviseRecord } from '../records/revisions.js';
import { hasSamePattern, listMemberRules } from '../repeats/repeatDraft.js';
import { findPlanDraft, pickPlanContent, planDraftSchema } from './planDraft.js';
import { requirePlanView } from './planQueries.js';
import {
  convertToSeries,
  createSeries,
  reviseSeries,
  reviseSeriesContent,
  truncateSeries,
} from './seriesChanges.js';
import { findAttachedSeries, getOccurrenceDate, isScheduledDate } from './seriesQueries.js';

/** A moved occurrence keeps its id and home month, and is detached from its series. */
function reviseOnePlan(plan, fields, context) {
  const leavesSeries = plan.seriesId && fields.date !== plan.date;
  const detachment = leavesSeries
    ? { detached: true, occurrenceDate: getOccurrenceDate(plan) }
    : {};
  return { plans: reviseIfChanged(plan, { ...fields, ...detachment }, context) };
}

/** Each member in `draft.memberIds` gets a separate plan or series. */
export function createPlans(snapshot, { draft }, context) {
  const values = parseDraft(planDraftSchema, draft);
  const { memberIds, turnUnit, date, repeat } = values;
  const content = pickPlanContent(values);

  if (repeat.kind === 'none') {
    const fields = { homeMonth: getMonthKey(date), date, ...content };
    return { plans: memberIds.map((memberId) => createRecord({ memberId, ...fields }, context)) };
  }
  return concatRecordSets(
    listMemberRules(repeat, memberIds, turnUnit).map(({ memberId, rule }) =>
      createSeries({ memberId, rule, content }, context),
    ),
  );
}

/** @param {{ planRef: object, draft: object, scope: 'one' | 'future' }} input */
export function updatePlan(snapshot, { planRef, draft, scope = 'one' }, context) {
  const { plan } = requirePlanView(snapshot, planRef);
  const series = findAttachedSeries(snapshot, plan);
  const values = parseDraft(planDraftSchema, draft);
  const content = pickPlanContent(values);
  const rule = values.repeat;

  if (rule.kind === 'none') {
    const fields = { ...content, date: values.date };
    if (!series || scope === 'one') return reviseOnePlan(plan, fields, context);
    const singlePlan = { ...fields, detached: true, occurrenceDate: plan.date };
    return concatRecordSets([
      { plans: [reviseRecord(plan, singlePlan, context)] },
      truncateSeries(snapshot, series, plan, context),
    ]);
  }
  if (!series) {
    // Only a stored series has an anchor: the plan has left that series since the editor opened.
    if (rule.anchorDate) throw new Refusal('seriesChanged');
    return convertToSeries({ plan, rule, content }, context);
  }
  if (scope === 'one') return reviseOnePlan(plan, { ...content, date: rule.startDate }, context);
  const revision = { series, rule, content, fromDate: plan.date, editedPlanId: plan.id };
  const storedRepeat = findPlanDraft(snapshot, { planRef }).repeat;
  const keepsSchedule = rule.startDate === plan.date && hasSamePattern(storedRepeat, draft.repeat);
  return keepsSchedule
    ? reviseSeriesContent(snapshot, revision, context)
    : reviseSeries(snapshot, revision, context);
}

/** An occurrence that returns to its scheduled date rejoins its series, so a move can be undone. */
export function movePlan(snapshot, { planRef, date }, context) {
  const { plan } = requirePlanView(snapshot, planRef);
  if (plan.detached && isScheduledDate(snapshot, plan, date)) {
    return {
      plans: [reviseRecord(plan, { date, detached: false, occurrenceDate: null }, context)],
    };
  }
  return reviseOnePlan(plan, { date: parseDraft(dateField, date) }, context);
}

/** @param {{ planRef: object, scope: 'one' | 'future' }} input */
export function deletePlan(snapshot, { planRef, scope = 'one' }, context) {
  const { plan } = requirePlanView(snapshot, planRef);
  const deletion = {
    plans: [reviseRecord(plan, { deleted: true, droppedByRule: false }, context)],
  };
  const series = scope === 'future' ? findAttachedSeries(snapshot, plan) : null;
  if (!series) return deletion;
  return concatRecordSets([deletion, truncateSeries(snapshot, series, plan, context)]);
}
