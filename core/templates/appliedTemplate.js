// What one application of a template created: listing it for editing, and undoing it.
import { deleteGift } from '../gifts/giftActions.js';
import { findGiftView } from '../gifts/giftQueries.js';
import { cancelRedemption } from '../gifts/redemptionActions.js';
import { findMember, listMembers } from '../members/memberQueries.js';
import { getPlanRef } from '../plans/planView.js';
import { listOccurrences } from '../plans/seriesQueries.js';
import { getPlanStateId } from '../records/ids.js';
import { compareStrings } from '../records/ordering.js';
import { concatRecordSets } from '../records/recordSet.js';
import { deleteRecord, reviseIfChanged, reviseRecord } from '../records/revisions.js';
import { findLiveRecord, findRecord, listMemberShards } from '../snapshot/readSnapshot.js';
import { listRecords } from '../snapshot/shard.js';
import { isBuiltInTag } from '../tags/builtInTags.js';
import { findTag } from '../tags/tagTree.js';
import { groupBy, indexBy } from '../utils/collections.js';

/** @typedef {{ planRefs: object[], giftIds: string[], tagIds: string[] }} AppliedRefs */

/**
 * Omits the built-in tags, which another device may be using. listTagNodes() hides an unused one.
 * @param {import('../records/recordSet.js').RecordSet} changes The result of applyTemplate.
 * @returns {AppliedRefs}
 */
export function getAppliedRefs({ plans, gifts = [], tags = [] }) {
  return {
    planRefs: plans.filter(({ deleted }) => !deleted).map(getPlanRef),
    giftIds: gifts.map(({ id }) => id),
    tagIds: tags.filter((tag) => !isBuiltInTag(tag)).map(({ id }) => id),
  };
}

/** Includes tombstones, and the occurrences that edits have added since. */
function collectPlanRecords(snapshot, planRefs) {
  const createdPlans = planRefs
    .filter(({ memberId }) => findMember(snapshot, memberId))
    .flatMap((planRef) => findRecord(snapshot, 'plans', planRef) ?? []);
  const seriesIds = new Set(createdPlans.flatMap(({ seriesId }) => seriesId ?? []));
  const series = [...seriesIds].flatMap((id) => findLiveRecord(snapshot, 'series', { id }) ?? []);
  const occurrences = series
    .flatMap((record) => listOccurrences(snapshot, record, record.rule.startDate))
    .map(({ plan }) => plan);
  const plansById = indexBy([...createdPlans, ...occurrences], ({ id }) => id);
  return { series, plans: [...plansById.values()] };
}

const listLiveGifts = (snapshot, giftIds) =>
  giftIds.flatMap((giftId) => findGiftView(snapshot, giftId)?.gift ?? []);

function summarizePlanGroup(plans) {
  const sortedPlans = [...plans].sort((left, right) => compareStrings(left.date, right.date));
  return { firstPlan: sortedPlans[0], dates: sortedPlans.map(({ date }) => date) };
}

/**
 * The records as they are now. A plan group is a single plan or the occurrences of one series.
 * @param {AppliedRefs} appliedRefs
 * @returns {{ member: object, planGroups: { firstPlan: object, dates: string[] }[],
 *   gifts: object[] }[]}
 */
export function listAppliedRecords(snapshot, { planRefs, giftIds }) {
  const plans = collectPlanRecords(snapshot, planRefs).plans.filter(({ deleted }) => !deleted);
  const plansByGroup = groupBy(plans, ({ id, seriesId, detached }) =>
    seriesId && !detached ? seriesId : id,
  );
  const planGroups = Array.from(plansByGroup.values(), summarizePlanGroup);
  const gifts = listLiveGifts(snapshot, giftIds);
  return listMembers(snapshot)
    .map((member) => ({
      member,
      planGroups: planGroups.filter(({ firstPlan }) => firstPlan.memberId === member.id),
      gifts: gifts.filter(({ memberId }) => memberId === member.id),
    }))
    .filter((records) => records.planGroups.length + records.gifts.length > 0);
}

/** Deleting a plan reverses its reward but keeps its penalty, so a not-done mark is undone too. */
function removePlan(snapshot, plan, context) {
  const stateRef = { ...getPlanRef(plan), id: getPlanStateId(plan.id) };
  const state = findLiveRecord(snapshot, 'planStates', stateRef);
  const isNotDone = state?.status === 'notDone';
  return {
    plans: reviseIfChanged(plan, { deleted: true, droppedByRule: false }, context),
    planStates: isNotDone ? [reviseRecord(state, { status: 'pending', amount: 0 }, context)] : [],
  };
}

/** Also refunds the gift's redemptions. */
function removeGift(snapshot, gift, context) {
  const hasRedemptions = ({ redeemedCounts }) => redeemedCounts[gift.id] > 0;
  const refunds = listMemberShards(snapshot, gift.memberId, hasRedemptions)
    .flatMap((shard) => listRecords(shard, 'redemptions'))
    .filter(({ giftId, status }) => giftId === gift.id && status === 'active')
    .map((redemptionRef) => cancelRedemption(snapshot, { redemptionRef }, context));
  return concatRecordSets([deleteGift(snapshot, { giftId: gift.id }, context), ...refunds]);
}

/** @param {AppliedRefs} appliedRefs */
export function undoTemplate(snapshot, { planRefs, giftIds, tagIds }, context) {
  const { series, plans } = collectPlanRecords(snapshot, planRefs);
  const tags = tagIds.flatMap((tagId) => findTag(snapshot, tagId) ?? []);
  return concatRecordSets([
    { tags: tags.map((tag) => deleteRecord(tag, context)) },
    { series: series.map((record) => deleteRecord(record, context)) },
    ...plans.map((plan) => removePlan(snapshot, plan, context)),
    ...listLiveGifts(snapshot, giftIds).map((gift) => removeGift(snapshot, gift, context)),
  ]);
}
