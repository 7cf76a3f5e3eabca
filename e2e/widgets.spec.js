import { TestFamily, expect, test } from './support/fixtures.js';

test("the previews show the active member's day and balance", async ({ app }) => {
  const family = new TestFamily({ isPlus: true });
  family.completePlan(family.addPlan());
  family.addPlan({ title: 'Reading' });
  await app.open('/settings/widgets', { family });

  await expect(app.getText('Reading')).toBeVisible();
  await expect(app.getText('★ 5')).toBeVisible();
});

test('without Plus, the page leads to the paywall', async ({ app, page }) => {
  await app.open('/settings/widgets', { family: new TestFamily() });
  await app.pressButton('Widgets come with Plumjar Plus');
  await expect(page).toHaveURL(/\/plus\?feature=widgets/);
});
