import * as core from '@plumjar/core';
import { TestFamily, expect, test } from './support/fixtures.js';

const createFamily = () => new TestFamily({ today: '2027-01-14' });

function createFamilyWithTemplates(names) {
  const family = createFamily();
  const draft = core.createTemplateDraft(core.listBuiltInTemplates('en')[0]);
  names.forEach((name) => family.runAction(core.createTemplate, { draft: { ...draft, name } }));
  return family;
}

async function applyFromNextMonday(app) {
  await app.open('/templates', { family: createFamily() });
  await app.pressButton('Apply Daily habits');
  await app.getByRole('radio', 'Next Monday').click();
  await expect(app.getText('140 plans, 18 Jan – 14 Feb')).toBeVisible();
  await app.pressButton('Apply');
}

async function openNextWeek(app) {
  await app.goTo('/week');
  await app.pressButton('Next week');
}

test('a template applied from next Monday creates plans that can be edited', async ({ app }) => {
  await applyFromNextMonday(app);
  await app.pressButton('Edit Tidy up');
  await app.getField('Title').fill('Put toys away');
  await app.pressButton('Save');
  await app
    .getDialog()
    .getByRole('button', { name: /future/i })
    .click();
  await expect(app.getButton('Edit Put toys away')).toBeVisible();
  await openNextWeek(app);
  await expect(app.getByRole('checkbox', 'Put toys away')).toHaveCount(7);
});

test('the Undo toast removes an applied template', async ({ app }) => {
  await applyFromNextMonday(app);
  await app.pressButton('Undo');
  await expect(app.getButton('Apply')).toBeVisible();
  await openNextWeek(app);
  await expect(app.getText('A free day. Add a plan?')).toHaveCount(7);
});

test('an empty week offers a template, which fills it', async ({ app }) => {
  await app.open('/week', { family: createFamily() });
  await expect(app.getButton('Fill this week from a template')).toBeInViewport();
  await app.pressButton('Fill this week from a template');
  await app.pressButton('Apply Reading check-in');
  await app.pressButton('Apply');
  await app.pressButton('Done');
  await expect(app.getByRole('checkbox', 'Read 15 minutes')).toHaveCount(4);
});

test('a gift over the free limit is left out, with the reason', async ({ app }) => {
  const family = createFamily();
  ['Kite', 'Zoo', 'Cake', 'Comic'].forEach((name) => family.addGift({ name }));
  await app.open('/templates/daily-habits/apply', { family });
  await app.pressButton('Apply');
  await expect(app.getButton('Edit Extra story')).toBeVisible();
  await expect(app.getButton('Edit Choose the film')).toBeHidden();
  await expect(
    app.getText('1 gift is left out: the free version holds 5 for each member.'),
  ).toBeVisible();
});

test("a family's own template can be created and applied", async ({ app }) => {
  await app.open('/templates', { family: createFamily() });
  await app.pressButton('New template');
  await app.getField('Name').fill('Music');
  await app.getField('Title').fill('Scales');
  await app.getByRole('radio', 'Daily').click();
  await app.getField('From day').fill('2');
  await app.getField('Length in days').fill('3');
  await app.pressButton('Add a gift');
  await app.getField('Gift').fill('Concert');
  await app.pressButton('Save');
  await app.pressButton('Apply Music');
  await app.pressButton('Apply');
  await expect(app.getButton('Edit Scales')).toContainText('3 times, 15 – 17 January');
  await app.pressButton('Edit Concert');
  await expect(app.getField('Cost')).toHaveValue('20');
});

test('a copy of a built-in template can be changed', async ({ app }) => {
  await app.open('/templates', { family: createFamily() });
  await app.pressButton('Copy Reading check-in');
  await app.pressButton('Choose a book');
  await app.pressButton('Remove Choose a book');
  await expect(app.getButton('Retell the story')).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getText('Read 15 minutes · Retell the story')).toBeVisible();
});

test('own templates keep a new order after a reload', async ({ app, page }) => {
  await app.open('/templates', { family: createFamilyWithTemplates(['Music', 'Sport']) });
  await app.pressButton('Move Sport up');
  await expect(app.getButton('Move Sport up')).toBeDisabled();
  await page.reload();
  await expect(app.getButton('Move Sport up')).toBeDisabled();
});

test('an own template can be deleted', async ({ app }) => {
  await app.open('/templates', { family: createFamilyWithTemplates(['Music', 'Sport']) });
  await app.pressButton('Edit Music');
  await app.pressButton('Delete');
  await app.pressButton('Confirm');
  await expect(app.getButton('Edit Sport')).toBeVisible();
  await expect(app.getButton('Edit Music')).toBeHidden();
});
