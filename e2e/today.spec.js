import { TestFamily, expect, test } from './support/fixtures.js';
import { LOCKED_SETTINGS, typePin } from './support/parentLock.js';

const getMemberCard = (app, name) => app.getByRole('group', name);

test("a sibling's plan stays in view after its tick", async ({ app }) => {
  const family = new TestFamily();
  family.addPlan({ title: 'Piano', points: 5, memberId: family.addMember('Mia').id });
  await app.open('/week', { family });
  await app.pressButton('Family today');
  await app.getByRole('checkbox', 'Piano').click();
  await expect(getMemberCard(app, 'Mia')).toContainText('★ 5 · 🔥 1 day');
  await expect(app.getByRole('checkbox', 'Piano')).toBeChecked();
});

test("yesterday's leftover needs the PIN while locked", async ({ app }) => {
  const family = new TestFamily({ today: '2027-01-11' });
  family.addPlan({ title: 'Piano', date: '2027-01-10' });
  await app.open('/today', { family, settings: LOCKED_SETTINGS });
  await app.pressButton('Left from yesterday');
  await app.getByRole('checkbox', 'Piano').click();
  await typePin(app);
  await expect(app.getByRole('checkbox', 'Piano')).toBeChecked();
});

test("a child's ticks pay only when a parent approves them", async ({ app }) => {
  const family = new TestFamily();
  const titles = ['Piano', 'Dishes', 'Reading'];
  titles.forEach((title) => family.addPlan({ title, points: 5, needsApproval: true }));
  await app.open('/today', { family, settings: LOCKED_SETTINGS });
  for (const title of titles) await app.getByRole('checkbox', title).click();
  await expect(app.getButton('3 ticks wait for your OK')).toBeVisible();
  await expect(app.getByRole('img', '0 points')).toBeVisible();

  await app.pressButton('3 ticks wait for your OK');
  await app.pressButton('Send back Dishes to Lee');
  await typePin(app);
  await app.pressButton('Approve all');
  await expect(app.getByRole('img', '10 points')).toBeVisible();
  await expect(app.getByRole('checkbox', 'Dishes')).toHaveAttribute('aria-checked', 'false');
});

test('an excused member shows the reason instead of pending plans', async ({ app }) => {
  const family = new TestFamily();
  family.addPlan({ title: 'Piano' });
  await app.open('/today', { family });
  await app.pressButton('Excuse days');
  await app.getByRole('radio', 'Unwell').click();
  await app.pressButton('Save');
  await expect(getMemberCard(app, 'Lee')).toContainText('Excused today: Unwell');
  await expect(app.getByRole('checkbox', 'Piano')).toHaveCount(0);
});

test('removing an excuse makes its plans count again', async ({ app }) => {
  const family = new TestFamily();
  family.addPlan();
  family.addExcuse();
  await app.open('/excuses', { family });
  await app.pressButton('Remove for Lee, 11 Jan 2027');
  await expect(app.getText('No excused days')).toBeVisible();
  await app.goTo('/week');
  await expect(app.getText('0% · 1 pending')).toBeVisible();
});

test('a member with picture tiles ticks a plan by its picture', async ({ app }) => {
  const family = new TestFamily();
  family.addPlan({ title: 'Piano', emoji: '🎹', points: 5 });
  await app.open(`/members/${family.memberId}`, { family });
  await app.getByRole('switch', 'Picture tiles').click();
  await app.pressButton('Save');
  await app.getByRole('checkbox', 'Piano').getByText('🎹').click();
  await expect(app.getButton('Lee, 5 points')).toBeVisible();
});

test('three finished days reach a milestone', async ({ app }) => {
  const family = new TestFamily({ today: '2027-01-11' });
  const dates = ['2027-01-07', '2027-01-08', '2027-01-10'];
  dates.forEach((date) => family.completePlan(family.addPlan({ date })));
  await app.open('/milestones', { family, settings: LOCKED_SETTINGS });
  await expect(app.getByRole('group', 'Warming up')).toContainText('Got it');
  await expect(app.getByRole('group', 'A whole week')).toContainText('3/7');
});
