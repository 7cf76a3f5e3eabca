// Builds the demo family by running three weeks of real actions that end today.
import * as core from '@plumjar/core';
import { DEMO_MEMBERS, DEMO_TAGS } from './demoContent.js';

const PAST_DAY_COUNT = 21;
const FUTURE_DAY_COUNT = 35;
const MISSED_PLAN_INTERVAL = 13;

function createActionRunner({ startDate, createId }) {
  const runner = {
    snapshot: core.EMPTY_SNAPSHOT,
    time: core.toInstant(startDate, '06:00'),
    createId,
  };
  runner.runAction = (action, input) => {
    runner.time = new Date(runner.time.getTime() + 1);
    const now = runner.time.toISOString();
    const context = { now, today: core.toLocalDate(now), createId, isPlus: true, isLocked: false };
    const result = core.executeAction(runner.snapshot, action, input, context);
    runner.snapshot = result.snapshot;
    return result.changes;
  };
  return runner;
}

function addTags({ runAction }) {
  const tagIdsByName = {};
  for (const { parentName, ...fields } of DEMO_TAGS) {
    const draft = { ...fields, parentId: tagIdsByName[parentName] };
    tagIdsByName[fields.name] = runAction(core.createTag, { draft }).tags[0].id;
  }
  return tagIdsByName;
}

function addRoutine({ runAction }, memberId, { weekdays, ...fields }, { startDate, endDate }) {
  const draft = core.createPlanDraft({ memberId, date: startDate, weekStart: 1 });
  const repeat = {
    ...draft.repeat,
    endDate,
    ...(weekdays ? { kind: 'weekdays', weekdays } : { kind: 'daily' }),
  };
  runAction(core.createPlans, { draft: { ...draft, ...fields, repeat } });
}

function addGoal({ runAction }, memberId, { steps, doneCount, ...fields }, period) {
  const draft = { ...fields, ...period, items: steps.map((text) => ({ text })) };
  const { goalItems } = runAction(core.createSpecialPlan, { memberId, draft });
  goalItems
    .slice(0, doneCount)
    .forEach(({ id }) => runAction(core.setGoalItemDone, { itemId: id, done: true }));
}

/** Ticks what was due before `currentTime`, misses a plan now and then, and redeems on Sundays. */
function simulateHistory(runner, { memberId, giftId, startDate, currentTime }) {
  const range = { memberId, from: startDate, to: core.toLocalDate(currentTime) };
  const duePlans = core
    .listPlanViews(runner.snapshot, range)
    .map(({ plan }) => plan)
    .filter(({ date, time }) => core.toInstant(date, time) < currentTime);

  duePlans.forEach((planRef, index) => {
    runner.time = core.toInstant(planRef.date, planRef.time);
    const isMissed =
      index % MISSED_PLAN_INTERVAL === 0 && planRef.date < core.addDays(range.to, -2);
    runner.runAction(isMissed ? core.markPlanNotDone : core.completePlan, { planRef });
    const endsSunday =
      core.getWeekday(planRef.date) === 0 && duePlans[index + 1]?.date > planRef.date;
    if (endsSunday) runner.runAction(core.redeemGift, { giftId, redemptionId: runner.createId() });
  });
}

/** @returns {object} A fully loaded snapshot. */
export function createDemoFamily({ getCurrentTime, createId }) {
  const currentTime = getCurrentTime();
  const today = core.toLocalDate(currentTime);
  const startDate = core.addDays(today, -PAST_DAY_COUNT);
  const period = { startDate, endDate: core.addDays(today, FUTURE_DAY_COUNT) };
  const runner = createActionRunner({ startDate, createId });
  const tagIdsByName = addTags(runner);

  const histories = DEMO_MEMBERS.map(({ routines, gifts, goals, ...fields }) => {
    const draft = { ...fields, avatarType: 'emoji', color: '#7C3AED' };
    const memberId = runner.runAction(core.createMember, { draft }).members[0].id;
    for (const { tagName, ...routine } of routines) {
      addRoutine(runner, memberId, { ...routine, tagId: tagIdsByName[tagName] }, period);
    }
    goals.forEach((goal) => addGoal(runner, memberId, goal, period));
    const [weeklyGift, savedGift] = gifts.flatMap(
      (gift) =>
        runner.runAction(core.createGifts, { draft: { ...gift, memberIds: [memberId] } }).gifts,
    );
    runner.runAction(core.setGiftPinned, { giftId: savedGift.id, isPinned: true });
    return { memberId, giftId: weeklyGift.id, startDate, currentTime };
  });

  histories.forEach((history) => simulateHistory(runner, history));
  return runner.snapshot;
}
