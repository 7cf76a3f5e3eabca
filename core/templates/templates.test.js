import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { assertFamilyInvariants } from '../testing/invariants.js';
import { TestFamily } from '../testing/testFamily.js';

const getBuiltIn = (templateId, language = 'en') =>
  core.findTemplate(core.EMPTY_SNAPSHOT, { templateId, language });
const DAILY_HABITS = getBuiltIn('daily-habits');

const listTagNames = (family) => core.listTagNodes(family.snapshot).map(({ tag }) => tag.name);
const listGiftNames = (family) =>
  core.listGifts(family.snapshot, family.memberId).map(({ name }) => name);
const listTemplateNames = (family) =>
  core.listOwnTemplates(family.snapshot).map(({ name }) => name);

function buildApplication(family, template, fields) {
  const draft = {
    memberIds: [family.memberId],
    startDate: family.today,
    includesGifts: true,
    ...fields,
  };
  return { template, draft, weekStart: 1, region: 'CN', isPlus: family.isPlus };
}

const applyTemplate = (family, template = DAILY_HABITS, fields = {}) =>
  family.runAction(core.applyTemplate, buildApplication(family, template, fields));

function undoTemplate(family, changes) {
  const undoChanges = family.runAction(core.undoTemplate, core.getAppliedRefs(changes));
  assertFamilyInvariants(family.snapshot);
  return undoChanges;
}

function buildDraft({ name = 'Music', repeat, ...fields } = {}) {
  const blankItem = core.createTemplateItemDraft();
  const item = {
    ...blankItem,
    title: 'Piano',
    ...fields,
    repeat: { ...blankItem.repeat, ...repeat },
  };
  return { ...core.createTemplateDraft(), name, items: [item] };
}

const addTemplate = (family, fields) =>
  family.runAction(core.createTemplate, { draft: buildDraft(fields) }).templates[0];

const EXPECTED_TOTALS = {
  'first-week-of-school': { planCount: 17, points: 31 },
  'daily-habits': { planCount: 140, points: 140 },
  'homework-list': { planCount: 64, points: 112 },
  'reading-check-in': { planCount: 36, points: 72 },
  'chores-helper': { planCount: 68, points: 116 },
};

for (const [templateId, expected] of Object.entries(EXPECTED_TOTALS)) {
  for (const language of ['en', 'zh']) {
    test(`${templateId} in ${language} creates ${expected.planCount} valid plans`, () => {
      const family = new TestFamily();
      const { plans } = applyTemplate(family, getBuiltIn(templateId, language));
      assert.deepEqual(
        { planCount: plans.length, points: core.sumBy(plans, ({ points }) => points) },
        expected,
      );
      assertFamilyInvariants(family.snapshot);
    });
  }
}

test('28 days applied on 13 January end on 9 February', () => {
  const { plans } = applyTemplate(new TestFamily(), DAILY_HABITS, { startDate: '2027-01-13' });
  assert.deepEqual([plans[0].date, plans.at(-1).date], ['2027-01-13', '2027-02-09']);
});

test('a repeat starts on the day of its item', () => {
  const family = new TestFamily({ today: '2027-01-11' });
  const template = addTemplate(family, {
    dayNumber: '3',
    repeat: { kind: 'daily', dayCount: '2' },
  });
  const dates = applyTemplate(family, template).plans.map(({ date }) => date);
  assert.deepEqual(dates, ['2027-01-13', '2027-01-14']);
});

test('the preview counts what several members get', () => {
  const family = new TestFamily();
  const memberIds = [family.memberId, family.addMember('Mia').id];
  const preview = core.previewTemplate(
    family.snapshot,
    buildApplication(family, DAILY_HABITS, { memberIds }),
  );
  const { plans, gifts } = applyTemplate(family, DAILY_HABITS, { memberIds });
  assert.deepEqual([preview.planCount, preview.giftCounts.new], [280, 4]);
  assert.deepEqual([plans.length, gifts.length], [280, 4]);
});

test('a start date from which no day matches is refused', () => {
  const family = new TestFamily({ today: '2027-02-01' });
  const template = addTemplate(family, { repeat: { kind: 'monthDays', monthDays: [31] } });
  const { refusal } = family.tryAction(core.applyTemplate, buildApplication(family, template));
  assert.equal(refusal.code, 'templateMakesNoPlans');
});

test('with four gifts and two offered, the free tier creates one and reports the other', () => {
  const family = new TestFamily();
  ['A', 'B', 'C', 'D'].forEach((name) => family.addGift({ name }));
  const { giftCounts } = core.previewTemplate(
    family.snapshot,
    buildApplication(family, DAILY_HABITS),
  );
  applyTemplate(family);
  assert.deepEqual(giftCounts, { new: 1, owned: 0, overLimit: 1 });
  assert.deepEqual(listGiftNames(family), ['A', 'B', 'C', 'D', 'Extra story']);
});

test('applying a template again does not duplicate its gifts', () => {
  const family = new TestFamily();
  applyTemplate(family);
  applyTemplate(family, DAILY_HABITS, { startDate: '2027-03-01' });
  assert.deepEqual(listGiftNames(family), ['Extra story', 'Choose the film']);
});

test('applying a template again in its last week doubles no day', () => {
  const family = new TestFamily({ today: '2027-01-11' });
  applyTemplate(family);
  applyTemplate(family, DAILY_HABITS, { startDate: '2027-02-01' });
  assert.equal(family.listPlanViews().length, 5 * 49);
});

test('the preview counts only the duplicates of the member who has them', () => {
  const family = new TestFamily({ today: '2027-01-11' });
  applyTemplate(family);
  const fields = {
    memberIds: [family.memberId, family.addMember('Mia').id],
    startDate: '2027-02-01',
  };
  const application = buildApplication(family, DAILY_HABITS, fields);
  assert.equal(core.countDuplicateTemplatePlans(family.snapshot, application), 5 * 7);
});

test('a template whose plans all exist is refused', () => {
  const family = new TestFamily();
  applyTemplate(family);
  const { refusal } = family.tryAction(core.applyTemplate, buildApplication(family, DAILY_HABITS));
  assert.equal(refusal.code, 'templateAlreadyApplied');
});

test('undoing an overlapping application keeps the earlier one whole', () => {
  const family = new TestFamily({ today: '2027-01-11' });
  applyTemplate(family);
  undoTemplate(family, applyTemplate(family, DAILY_HABITS, { startDate: '2027-02-01' }));
  assert.equal(family.listPlanViews().length, 140);
});

test('the gifts can be left out', () => {
  const family = new TestFamily();
  applyTemplate(family, DAILY_HABITS, { includesGifts: false });
  assert.deepEqual(listGiftNames(family), []);
});

test('a tag of the same name is reused, whatever its case', () => {
  const family = new TestFamily();
  const tag = family.addTag('HABITS');
  assert.equal(applyTemplate(family).plans[0].tagId, tag.id);
  assert.deepEqual(listTagNames(family), ['HABITS']);
});

test('a built-in tag has one id on every device and in every language', () => {
  const [englishTag] = applyTemplate(new TestFamily({ idSeed: 'phone' })).tags;
  const [chineseTag] = applyTemplate(
    new TestFamily({ idSeed: 'tablet' }),
    getBuiltIn('daily-habits', 'zh'),
  ).tags;
  assert.equal(chineseTag.id, englishTag.id);
});

test('a renamed built-in tag is reused and keeps its name', () => {
  const family = new TestFamily();
  const [tag] = applyTemplate(family).tags;
  family.runAction(core.updateTag, { tagId: tag.id, draft: { ...tag, name: 'Routine' } });
  const [plan] = applyTemplate(family, DAILY_HABITS, { startDate: '2027-03-01' }).plans;
  assert.equal(plan.tagId, tag.id);
  assert.deepEqual(listTagNames(family), ['Routine']);
});

test("a built-in tag created later is older than another device's rename", () => {
  const phone = new TestFamily({ today: '2027-01-11' });
  const [tag] = applyTemplate(phone).tags;
  const [renamedTag] = phone.runAction(core.updateTag, {
    tagId: tag.id,
    draft: { ...tag, name: 'Routine' },
  }).tags;
  const [tabletTag] = applyTemplate(new TestFamily({ today: '2027-02-01' })).tags;
  assert.ok(tabletTag.updatedAt < renamedTag.updatedAt);
});

test('plans of a deleted built-in tag stay untagged when the template is applied again', () => {
  const family = new TestFamily();
  const [oldPlan] = applyTemplate(family).plans;
  family.runAction(core.deleteTag, { tagId: oldPlan.tagId });
  const [newPlan] = applyTemplate(family, DAILY_HABITS, { startDate: '2027-03-01' }).plans;
  assert.equal(core.findTag(family.snapshot, oldPlan.tagId), null);
  assert.equal(core.findTag(family.snapshot, newPlan.tagId).name, 'Habits');
});

test('undo removes the created plans and gifts, and nothing else', () => {
  const family = new TestFamily();
  family.addPlan({ title: 'Swim' });
  family.addGift({ name: 'Kite' });
  undoTemplate(family, applyTemplate(family));
  assert.deepEqual(
    family.listPlanViews().map(({ plan }) => plan.title),
    ['Swim'],
  );
  assert.deepEqual(listGiftNames(family), ['Kite']);
});

test('undo removes a tag that the template created', () => {
  const family = new TestFamily();
  undoTemplate(family, applyTemplate(family, addTemplate(family, { tagName: 'Music' })));
  assert.deepEqual(listTagNames(family), []);
});

test('undo removes a built-in tag from the list', () => {
  const family = new TestFamily();
  undoTemplate(family, applyTemplate(family));
  assert.deepEqual(listTagNames(family), []);
});

test('undo sends no change of a built-in tag to other devices', () => {
  const family = new TestFamily();
  const { tags = [] } = undoTemplate(family, applyTemplate(family));
  assert.deepEqual(tags, []);
});

test('undo keeps a built-in tag that another plan uses', () => {
  const family = new TestFamily();
  const changes = applyTemplate(family);
  family.addPlan({ date: '2025-06-01', tagId: changes.tags[0].id });
  undoTemplate(family, changes);
  assert.deepEqual(listTagNames(family), ['Habits']);
});

test('undo keeps a built-in tag that has a child', () => {
  const family = new TestFamily();
  const changes = applyTemplate(family);
  family.addTag('Teeth', changes.tags[0].id);
  undoTemplate(family, changes);
  assert.deepEqual(listTagNames(family), ['Habits', 'Teeth']);
});

test('a built-in tag returns when an undone template is applied again', () => {
  const family = new TestFamily();
  undoTemplate(family, applyTemplate(family));
  applyTemplate(family);
  assert.deepEqual(listTagNames(family), ['Habits']);
});

test("after an undo, the family's own tag of that name is preferred", () => {
  const family = new TestFamily();
  undoTemplate(family, applyTemplate(family));
  const tag = family.addTag('Habits');
  assert.equal(applyTemplate(family).plans[0].tagId, tag.id);
});

test('undo reverses the points earned meanwhile', () => {
  const family = new TestFamily();
  const changes = applyTemplate(family);
  family.completePlan(changes.plans[0]);
  undoTemplate(family, changes);
  assert.deepEqual(family.listLedger(), [
    ['planDone', 1],
    ['planUndo', -1],
  ]);
});

function chargePenalty(family, planRef) {
  family.editPlan(planRef, { penalty: 3 });
  family.runAction(core.markPlanNotDone, { planRef });
}

test('undo refunds a penalty that was added and charged meanwhile', () => {
  const family = new TestFamily();
  const changes = applyTemplate(family);
  chargePenalty(family, changes.plans[0]);
  undoTemplate(family, changes);
  assert.deepEqual(family.listLedger(), [
    ['planNotDone', -3],
    ['notDoneUndo', 3],
  ]);
});

test('undo refunds the penalty of a plan that was deleted meanwhile', () => {
  const family = new TestFamily();
  const changes = applyTemplate(family);
  chargePenalty(family, changes.plans[0]);
  family.runAction(core.deletePlan, { planRef: changes.plans[0] });
  undoTemplate(family, changes);
  assert.equal(family.getBalance(), 0);
});

test('undo refunds a created gift that was redeemed meanwhile', () => {
  const family = new TestFamily();
  family.addPoints(12);
  const changes = applyTemplate(family);
  family.redeemGift(changes.gifts[0]);
  undoTemplate(family, changes);
  assert.equal(family.getBalance(), 12);
});

test('undo removes the occurrences that an edit added meanwhile', () => {
  const family = new TestFamily();
  const changes = applyTemplate(family, addTemplate(family));
  family.editPlan(changes.plans[0], { repeat: { kind: 'daily', endDate: '2027-04-01' } });
  undoTemplate(family, changes);
  assert.deepEqual(family.listPlanViews(), []);
});

test('a second undo changes nothing', () => {
  const family = new TestFamily();
  const changes = applyTemplate(family);
  undoTemplate(family, changes);
  assert.deepEqual(undoTemplate(family, changes), {});
});

test('a copy of a built-in template schedules the same dates', () => {
  const family = new TestFamily();
  const getPreview = (template) =>
    core.previewTemplate(family.snapshot, buildApplication(family, template));
  for (const template of core.listBuiltInTemplates('en')) {
    const [copy] = family.runAction(core.createTemplate, {
      draft: core.createTemplateDraft(template),
    }).templates;
    assert.deepEqual(getPreview(copy), getPreview(template));
  }
});

test('a built-in template cannot be edited', () => {
  const input = { templateId: DAILY_HABITS.id, draft: buildDraft() };
  assert.equal(new TestFamily().tryAction(core.updateTemplate, input).refusal.code, 'notFound');
});

test('a template without items is refused', () => {
  const { refusal } = new TestFamily().tryAction(core.createTemplate, {
    draft: { ...buildDraft(), items: [] },
  });
  assert.equal(refusal.params.field, 'items');
});

test('own templates can be reordered', () => {
  const family = new TestFamily();
  const templateIds = ['Music', 'Sport'].map((name) => addTemplate(family, { name }).id).reverse();
  family.runAction(core.reorderTemplates, { templateIds });
  assert.deepEqual(listTemplateNames(family), ['Sport', 'Music']);
});

test('deleting a template keeps the plans created from it', () => {
  const family = new TestFamily();
  const template = addTemplate(family);
  applyTemplate(family, template);
  family.runAction(core.deleteTemplate, { templateId: template.id });
  assert.deepEqual(listTemplateNames(family), []);
  assert.equal(family.listPlanViews().length, 1);
});
