import { createSpecialPlan, createSpecialPlanDraft, setGoalItemDone } from '@plumjar/core';
import { TestFamily, expect, test } from './support/fixtures.js';

const ITEM_TEXTS = ['Balance', 'Pedal', 'Brake'];

/** A 20-point special plan whose first `doneCount` items are ticked. */
function createFamilyWithSpecialPlan({ itemTexts = ITEM_TEXTS, doneCount = 0 }) {
  const family = new TestFamily();
  const items = itemTexts.map((text) => ({ text }));
  const draft = { ...createSpecialPlanDraft(family.today), title: 'Ride', points: 20, items };
  const { specialPlans, goalItems } = family.runAction(createSpecialPlan, {
    memberId: family.memberId,
    draft,
  });
  for (const { id } of goalItems.slice(0, doneCount)) {
    family.runAction(setGoalItemDone, { itemId: id, done: true });
  }
  return { family, detailPath: `/special-plans/${specialPlans[0].id}` };
}

test('ticking every step pays the points, and unticking one takes them back', async ({
  app,
  page,
}) => {
  await app.open('/special-plans', { family: new TestFamily() });
  await app.pressButton('New special plan');
  await app.getField('Title').fill('Ride');
  await app.getField('Points').fill('20');
  for (const [index, text] of ITEM_TEXTS.entries()) {
    await app.getField(`Step ${index + 1}`).fill(text);
    await app.pressButton('Add a step');
  }
  await app.pressButton('Save');

  await app.pressButton('Open Ride, 0/3 steps');
  for (const text of ITEM_TEXTS) await app.getByRole('checkbox', text).click();
  await expect(app.getText('Achieved')).toBeVisible();
  await expect(app.getText('+20')).toBeVisible();

  await page.reload();
  await app.getByRole('checkbox', 'Pedal').click();
  await expect(app.getText('−20')).toBeVisible();
  await app.goTo('/week');
  await expect(app.getButton('Open Ride, 2/3 steps')).toBeInViewport();
  await expect(app.getButton('Lee, 0 points')).toBeVisible();
});

test('reordered and removed steps are saved, and a tick stays with its step', async ({
  app,
  page,
}) => {
  const { family, detailPath } = createFamilyWithSpecialPlan({ doneCount: 1 });
  await app.open(detailPath, { family });
  await app.pressButton('Edit');
  await app.pressButton('Remove step 2');
  await app.pressButton('Reorder');
  await app.pressButton('Move Brake up');
  await app.pressButton('Save');
  await expect(page).toHaveURL(app.origin + detailPath);
  await page.reload();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Brake');
  await expect(app.getByRole('checkbox', 'Balance')).toBeChecked();
});

test('deleting an achieved plan warns, then takes its points back', async ({ app }) => {
  const { family, detailPath } = createFamilyWithSpecialPlan({ doneCount: 3 });
  await app.open(detailPath, { family });
  await app.pressButton('Delete');
  await expect(app.getDialog()).toContainText('The 20 points it earned will be taken back.');
  await app.pressButton('Confirm');
  await expect(app.getButton('Lee, 0 points')).toBeVisible();
});

test('a step of the maximum length is shown in full on a small phone with large text', async ({
  app,
  page,
}) => {
  const text = 'Ride all the way round the park and back home without putting a foot down at all';
  const { family } = createFamilyWithSpecialPlan({ itemTexts: [text] });
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/week', { family, settings: { fontScale: 1.3 } });
  await app.pressButton('Open Ride, 0/1 step');
  await app.getText(text).scrollIntoViewIfNeeded();
  await expect(app.getText(text)).toBeInViewport({ ratio: 1 });
  const isClipped = (element) =>
    element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight;
  expect(await app.getText(text).evaluate(isClipped)).toBe(false);
  await expect(app.getByRole('checkbox', text)).toBeInViewport({ ratio: 1 });
});
