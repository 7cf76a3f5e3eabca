// Random user actions for property tests. A step is plain data that fast-check can shrink; it is
// resolved against whichever records exist when it runs.
import fc from 'fast-check';
import * as core from '../index.js';
import { buildPlanDraft, createMemberDraft } from './testFamily.js';

/** Every generated date falls in this range, which crosses a month boundary. */
export const RANDOM_DATES = core.listDates({ from: '2027-01-29', to: '2027-02-03' });

const ALL_DATES = { from: core.MIN_DATE, to: core.MAX_DATE };

const pickItem = (items, index) => items[index % items.length];

const forAllMembers = (listForMember) => (snapshot) =>
  core.listMembers(snapshot).flatMap(({ id }) => listForMember(snapshot, id));

const listPlans = forAllMembers((snapshot, memberId) =>
  core.listPlanViews(snapshot, { memberId, ...ALL_DATES }).map(({ plan }) => plan),
);
const listOccurrences = (snapshot) => listPlans(snapshot).filter(({ seriesId }) => seriesId);
const listGiftViews = forAllMembers(core.listGiftViews);
const listRedemptions = forAllMembers(
  (snapshot, memberId) => core.getRedemptionPage(snapshot, { memberId }).redemptions,
);
const listSpecialPlanViews = forAllMembers((snapshot, memberId) =>
  core.listSpecialPlanViews(snapshot, { memberId, today: RANDOM_DATES[0] }),
);
const listGoalItems = (snapshot) => listSpecialPlanViews(snapshot).flatMap(({ items }) => items);
const listExcuses = forAllMembers(core.listExcuses);
const listTags = (snapshot) => core.listTagNodes(snapshot).map(({ tag }) => tag);

const getScope = ({ flag }) => (flag ? 'future' : 'one');

function createRepeat({ amount, date }) {
  return { kind: 'daily', interval: 1 + (amount % 2), startDate: RANDOM_DATES[0], endDate: date };
}

function createPlanEdit(plan, step, snapshot, repeat) {
  const draft = core.findPlanDraft(snapshot, { planRef: plan, weekStart: 1, region: 'CN' });
  const editedDraft = { ...draft, points: step.amount, repeat: { ...draft.repeat, ...repeat } };
  return { planRef: plan, draft: editedDraft, scope: getScope(step) };
}

function createSpecialPlanEdit({ specialPlan, items }, { flag, amount }) {
  const draftItems = items.map(({ id, text }) => ({ itemId: id, text }));
  const points = core.areAllItemsDone(items) ? specialPlan.points : amount;
  return {
    specialPlanId: specialPlan.id,
    draft: {
      ...specialPlan,
      points,
      items: flag ? [...draftItems, { text: 'Step' }] : draftItems.slice(1),
    },
    removedItemIds: flag ? [] : items.slice(0, 1).map(({ id }) => id),
  };
}

/** A built-in template, cut down to a single plan and a two-day series. */
function createTemplateApplication({ id }, { amount, flag }) {
  const template = pickItem(core.listBuiltInTemplates(flag ? 'en' : 'zh'), amount);
  const [startDate, endDate] = RANDOM_DATES.slice(amount % 4);
  const items = [
    { ...template.items[0], repeat: null },
    { ...template.items[1], repeat: { kind: 'daily', startDate, endDate } },
  ];
  const draft = { memberIds: [id], startDate, includesGifts: true };
  return { template: { ...template, items }, draft, weekStart: 1, region: 'CN' };
}

/** Among these steps, only a template gives a plan a tag. */
const listAppliedRefs = forAllMembers((snapshot, memberId) => {
  const plans = listPlans(snapshot).filter((plan) => plan.memberId === memberId && plan.tagId);
  const gifts = core.listGifts(snapshot, memberId).filter(({ templateId }) => templateId);
  return plans.length > 0 ? [core.getAppliedRefs({ plans, gifts })] : [];
});

/** Each row is [weight, action, listTargets(snapshot), createInput(target, step, snapshot, createId)]. */
const STEP_TYPES = {
  addPlan: [
    3,
    core.createPlans,
    core.listMembers,
    ({ id }, { amount, date, flag }) => ({
      draft: buildPlanDraft({
        memberId: id,
        date,
        points: amount,
        penalty: amount % 4,
        needsApproval: flag,
      }),
    }),
  ],
  addSeries: [
    2,
    core.createPlans,
    core.listMembers,
    ({ id }, step) => ({
      draft: buildPlanDraft({
        memberId: id,
        date: step.date,
        penalty: 2,
        repeat: createRepeat(step),
      }),
    }),
  ],
  addTurns: [
    1,
    core.createPlans,
    core.listMembers,
    (member, step, snapshot) => ({
      draft: buildPlanDraft({
        memberIds: core.listMembers(snapshot).map(({ id }) => id),
        turnUnit: step.flag ? 'week' : 'occurrence',
        date: step.date,
        repeat: createRepeat(step),
      }),
    }),
  ],
  completePlan: [8, core.completePlan, listPlans, (planRef) => ({ planRef })],
  reopenPlan: [3, core.reopenPlan, listPlans, (planRef) => ({ planRef })],
  markPlanNotDone: [3, core.markPlanNotDone, listPlans, (planRef) => ({ planRef })],
  approvePlan: [
    2,
    core.approvePlans,
    core.listWaitingPlanViews,
    ({ plan }) => ({ planRefs: [plan] }),
  ],
  declinePlan: [
    1,
    core.declinePlans,
    core.listWaitingPlanViews,
    ({ plan }) => ({ planRefs: [plan] }),
  ],
  skipPlan: [
    1,
    core.setPlanSkipped,
    listPlans,
    (planRef, { flag }) => ({ planRef, isSkipped: flag }),
  ],
  movePlan: [2, core.movePlan, listPlans, (planRef, { date }) => ({ planRef, date })],
  editPlan: [
    3,
    core.updatePlan,
    listPlans,
    (plan, step, snapshot) => createPlanEdit(plan, step, snapshot),
  ],
  editRule: [
    3,
    core.updatePlan,
    listPlans,
    (plan, step, snapshot) =>
      createPlanEdit(plan, { ...step, flag: true }, snapshot, {
        ...createRepeat(step),
        startDate: plan.date,
      }),
  ],
  stopRepeating: [
    1,
    core.updatePlan,
    listOccurrences,
    (plan, step, snapshot) =>
      createPlanEdit(plan, { ...step, flag: true }, snapshot, { kind: 'none' }),
  ],
  extendSeries: [
    1,
    core.extendSeries,
    listOccurrences,
    ({ seriesId }) => ({ seriesIds: [seriesId] }),
  ],
  declineExtension: [
    1,
    core.declineExtension,
    listOccurrences,
    ({ seriesId }) => ({ seriesIds: [seriesId] }),
  ],
  deletePlan: [
    2,
    core.deletePlan,
    listPlans,
    (planRef, step) => ({ planRef, scope: getScope(step) }),
  ],
  addExcuse: [
    1,
    core.createExcuses,
    core.listMembers,
    ({ id }, { date }) => ({
      draft: { memberIds: [id], from: date, to: date },
    }),
  ],
  deleteExcuse: [1, core.deleteExcuses, listExcuses, ({ id }) => ({ excuseIds: [id] })],
  addSpecialPlan: [
    2,
    core.createSpecialPlan,
    core.listMembers,
    ({ id }, { amount, date }) => ({
      memberId: id,
      draft: {
        title: 'Goal',
        startDate: date,
        endDate: date,
        points: amount,
        items: [{ text: 'Step' }],
      },
    }),
  ],
  editSpecialPlan: [2, core.updateSpecialPlan, listSpecialPlanViews, createSpecialPlanEdit],
  toggleGoalItem: [
    4,
    core.setGoalItemDone,
    listGoalItems,
    ({ id, done }) => ({ itemId: id, done: !done }),
  ],
  deleteSpecialPlan: [
    1,
    core.deleteSpecialPlan,
    listSpecialPlanViews,
    ({ specialPlan }) => ({ specialPlanId: specialPlan.id }),
  ],
  addGift: [
    2,
    core.createGifts,
    core.listMembers,
    ({ id }, { amount, flag }) => ({
      draft: { memberIds: [id], name: 'Gift', cost: amount + 1, stockLeft: flag ? 1 : null },
    }),
  ],
  restockGift: [
    1,
    core.updateGift,
    listGiftViews,
    ({ gift, stockLeft }, { amount }) => ({
      giftId: gift.id,
      draft: { ...gift, memberIds: [gift.memberId], cost: amount + 1, stockLeft: amount % 3 },
      initialStockLeft: stockLeft,
    }),
  ],
  pinGift: [
    1,
    core.setGiftPinned,
    listGiftViews,
    ({ gift }, { flag }) => ({ giftId: gift.id, isPinned: flag }),
  ],
  deleteGift: [1, core.deleteGift, listGiftViews, ({ gift }) => ({ giftId: gift.id })],
  redeemGift: [
    4,
    core.redeemGift,
    listGiftViews,
    ({ gift }, step, snapshot, createId) => ({ giftId: gift.id, redemptionId: createId() }),
  ],
  cancelRedemption: [
    2,
    core.cancelRedemption,
    listRedemptions,
    (redemptionRef) => ({ redemptionRef }),
  ],
  handOverRedemption: [
    1,
    core.setRedemptionHandedOver,
    listRedemptions,
    (redemptionRef, { flag }) => ({ redemptionRef, isHandedOver: flag }),
  ],
  adjustPoints: [
    3,
    core.adjustPoints,
    core.listMembers,
    ({ id }, { amount }) => ({
      memberId: id,
      draft: { delta: amount * 3 - 5, note: 'Adjustment' },
    }),
  ],
  addTag: [
    1,
    core.createTag,
    core.listMembers,
    () => ({ draft: { name: 'Tag', color: '#3498DB' } }),
  ],
  moveTag: [
    1,
    core.updateTag,
    listTags,
    (tag, { amount }, snapshot) => ({
      tagId: tag.id,
      draft: { ...tag, parentId: pickItem(listTags(snapshot), amount).id },
    }),
  ],
  deleteTag: [1, core.deleteTag, listTags, ({ id }) => ({ tagId: id })],
  applyTemplate: [3, core.applyTemplate, core.listMembers, createTemplateApplication],
  undoTemplate: [2, core.undoTemplate, listAppliedRefs, (appliedRefs) => appliedRefs],
  addMember: [1, core.createMember, core.listMembers, () => ({ draft: createMemberDraft('Mia') })],
  deleteMember: [
    1,
    core.deleteMember,
    (snapshot) => core.listMembers(snapshot).slice(1),
    ({ id }) => ({ memberId: id }),
  ],
};

export const stepArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(STEP_TYPES).map(([type, [weight]]) => ({
      weight,
      arbitrary: fc.constant(type),
    })),
  ),
  targetIndex: fc.nat(7),
  amount: fc.nat(9),
  flag: fc.boolean(),
  date: fc.constantFrom(...RANDOM_DATES),
});

/**
 * `contextOverrides` makes some ticks a child's: locked, and on the plan's own day.
 * @returns {{ action: Function, input: object, contextOverrides: object } | null} Null when the
 *   family has nothing that the step could act on.
 */
export function resolveStep(snapshot, step, createId) {
  const [, action, listTargets, createInput] = STEP_TYPES[step.type];
  const targets = listTargets(snapshot);
  if (targets.length === 0) return null;
  const target = pickItem(targets, step.targetIndex);
  const isChildTick = action === core.completePlan && step.flag;
  return {
    action,
    input: createInput(target, step, snapshot, createId),
    contextOverrides: isChildTick ? { isLocked: true, today: target.date } : {},
  };
}
