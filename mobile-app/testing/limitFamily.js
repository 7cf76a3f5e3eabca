// A family at every limit: five members, the longest texts and the largest numbers.
import * as core from '@plumjar/core';
import { TestFamily, createMemberDraft } from '@plumjar/core/testing/testFamily.js';

const { LIMITS } = core;
const MEMBER_NAMES = ['Maximiliana', 'Bartholomew', 'Wilhelmina', 'Christopher', 'Alexandrina'];
const FILLER_TEXT = ' and then put absolutely everything back where it belongs';

const padText = (text, length) => `${text.padEnd(length - 1, FILLER_TEXT)}s`;

function addMembers(family) {
  const [firstName, ...otherNames] = MEMBER_NAMES.map((name) =>
    name.padEnd(LIMITS.memberName, ' Montgomery'),
  );
  family.runAction(core.updateMember, {
    memberId: family.memberId,
    draft: createMemberDraft(firstName),
  });
  for (const [index, name] of otherNames.entries()) {
    const draft = { ...createMemberDraft(name), usesPictureTiles: index === 0 };
    const [{ id: memberId }] = family.runAction(core.createMember, { draft }).members;
    family.addPlan({ memberId, title: padText('Feed the fish', LIMITS.title), emoji: '🐟' });
  }
}

function addPlans(family, tagId) {
  const createFields = (title) => ({
    title: padText(title, LIMITS.title),
    emoji: '🎹',
    time: '16:00',
    tagId,
    quadrant: 'Q1',
    points: LIMITS.planPoints,
    penalty: LIMITS.planPoints,
    notes: padText('Bring the music', LIMITS.notes),
    needsApproval: true,
  });
  family.completePlan(family.addPlan(createFields('Make the bed')));
  family.runAction(core.markPlanNotDone, {
    planRef: family.addPlan(createFields('Set the table')),
  });
  const [waitingPlan] = family.addPlans({
    ...createFields('Practise the piano'),
    repeat: { kind: 'daily', endDate: core.addDays(family.today, 3) },
  });
  family.isLocked = true;
  family.completePlan(waitingPlan);
  family.isLocked = false;
  return waitingPlan;
}

function addSpecialPlan(family, tagId) {
  const draft = {
    title: padText('Learn to ride', LIMITS.title),
    startDate: family.today,
    endDate: core.addDays(family.today, 400),
    tagId,
    quadrant: 'Q2',
    points: LIMITS.points,
    items: ['Balance', 'Brake'].map((text) => ({ text: padText(text, LIMITS.goalItemText) })),
  };
  return family.runAction(core.createSpecialPlan, { memberId: family.memberId, draft })
    .specialPlans[0];
}

function addTemplate(family) {
  const [builtInTemplate] = core.listBuiltInTemplates('en');
  const draft = {
    ...core.createTemplateDraft(builtInTemplate),
    name: padText('Mornings', LIMITS.templateName),
  };
  return family.runAction(core.createTemplate, { draft }).templates[0];
}

/** @returns {{ family: TestFamily, routeParams: object }} With a value for every path parameter. */
export function createLimitFamily() {
  const family = new TestFamily({ isPlus: true });
  addMembers(family);
  const tagId = family.addTag(
    padText('Mathematics', LIMITS.tagName),
    family.addTag('School').id,
  ).id;
  const plan = addPlans(family, tagId);
  const gift = family.addGift({
    name: padText('A day at the zoo', LIMITS.giftName),
    cost: LIMITS.points,
    stockLeft: LIMITS.stock,
  });
  family.addPoints(LIMITS.points);
  family.redeemGift(gift);
  family.addPoints(LIMITS.points);

  const routeParams = {
    ...core.getPlanRef(plan),
    giftId: gift.id,
    specialPlanId: addSpecialPlan(family, tagId).id,
    tagId,
    templateId: addTemplate(family).id,
  };
  return { family, routeParams };
}

/** Turns a route's path, such as 'gifts/:giftId', into a URL path. */
export function fillRoutePath(path, routeParams) {
  return `/${path}`.replace(/:(\w+)/g, (match, name) => {
    if (!(name in routeParams)) throw new Error(`routeParams has no value for "${name}"`);
    return routeParams[name];
  });
}
