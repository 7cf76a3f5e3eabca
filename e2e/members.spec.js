import { TestFamily, expect, test } from './support/fixtures.js';

function createFamilyOfTwo() {
  const family = new TestFamily();
  family.addPlan({ memberId: family.addMember('Mia').id, title: 'Feed fish' });
  return family;
}

test('first run adds a member, who is still there after a reload', async ({ app, page }) => {
  await app.open('/');
  await expect(app.getText('Add a family member to begin')).toBeVisible();
  await app.getField('Name').fill(' Lee ');
  await app.pressButton('Get started');
  await expect(app.getText('This week')).toBeVisible();
  await page.reload();
  await expect(app.getButton('Lee, 0 points')).toBeVisible();
});

test('a name over the limit gets a message that names the limit, and stays typed', async ({
  app,
}) => {
  const name = 'A'.repeat(21);
  await app.open('/');
  await app.getField('Name').fill(name);
  await app.pressButton('Get started');
  await expect(app.getText('Use at most 20 characters')).toBeVisible();
  await expect(app.getField('Name')).toHaveValue(name);
});

test("one tap switches to another member's plans", async ({ app }) => {
  await app.open('/week', { family: createFamilyOfTwo() });
  await app.pressButton('Mia, 0 points');
  await expect(app.getByRole('checkbox', 'Feed fish')).toBeVisible();
});

test('three members with short names fit the bar', async ({ app }) => {
  const family = new TestFamily({ isPlus: true });
  family.addPoints(148);
  family.addMember('Mia');
  family.addMember('Sam');
  await app.open('/week', { family });
  await expect(app.getButton('Sam, 0 points')).toBeInViewport({ ratio: 0.99 });
});

test("the browser's back button cancels an open confirmation", async ({ app, page }) => {
  await app.open('/members', { family: createFamilyOfTwo() });
  await app.pressButton('Edit Mia');
  await app.pressButton('Delete');
  await expect(app.getDialog()).toBeVisible();
  await page.goBack();
  await expect(app.getDialog()).toHaveCount(0);
});

test('members can be reordered with buttons', async ({ app, page }) => {
  await app.open('/members', { family: createFamilyOfTwo() });
  await app.pressButton('Move Mia up');
  await expect(app.getButton('Move Mia up')).toBeDisabled();
  await app.goTo('/week');
  await expect(page.getByRole('button', { name: /, 0 points$/ })).toContainText(['Mia', 'Lee']);
});

test('an archived member can be restored', async ({ app }) => {
  await app.open('/members', { family: createFamilyOfTwo() });
  await app.pressButton('Edit Mia');
  await app.pressButton('Archive');
  await app.pressButton('Restore Mia');
  await expect(app.getButton('Edit Mia')).toBeVisible();
});

test('deleting the only member leads back to first run', async ({ app }) => {
  await app.open('/week', { family: new TestFamily() });
  // These screens stay mounted, and must not render without a member.
  for (const name of ['Calendar', 'Gifts', 'Stats', 'Family today']) await app.pressButton(name);
  await app.openFromMenu('Family members');
  await app.pressButton('Edit Lee');
  await app.pressButton('Delete');
  await app.pressButton('Confirm');
  await app.openFromMenu('Week board');
  await expect(app.getButton('Get started')).toBeVisible();
});

test('closing a changed form asks first, and keeps the text if editing goes on', async ({
  app,
}) => {
  await app.open('/members/new', { family: new TestFamily() });
  await app.getField('Name').fill('Mia');
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await expect(app.getField('Name')).toHaveValue('Mia');
});
