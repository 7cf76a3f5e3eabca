import { TestFamily, expect, test } from './support/fixtures.js';

function createFamilyWithGift(balance, giftFields) {
  const family = new TestFamily();
  family.addPoints(balance);
  return { family, gift: family.addGift({ name: 'Film', cost: 25, ...giftFields }) };
}

test('a new gift is redeemed, and cancelling it refunds the points', async ({ app, page }) => {
  const family = new TestFamily();
  family.addPoints(30);
  await app.open('/gifts', { family });
  await app.pressButton('New gift');
  await app.getField('Name').fill('Film');
  await app.getField('Cost').fill('25');
  await app.pressButton('Save');

  await app.pressButton('Redeem Film');
  await expect(app.getDialog()).toContainText('Afterwards★ 5');
  await app.pressButton('Confirm');
  await expect(app.getButton('Lee, 5 points')).toBeVisible();

  await app.getByRole('tab', 'History').click();
  await app.pressButton('Cancel Film');
  await app.pressButton('Confirm');
  await expect(app.getText('Cancelled')).toBeVisible();
  await page.reload();
  await app.getByRole('tab', 'History').click();
  await expect(app.getText('Cancelled')).toBeVisible();
  await expect(app.getButton('Lee, 30 points')).toBeVisible();
});

test('Redeem says how many points are missing', async ({ app }) => {
  await app.open('/gifts', createFamilyWithGift(10));
  await app.pressButton('Redeem Film');
  await expect(app.getText('Not enough points (need 15 more)')).toBeVisible();
  await expect(app.getDialog()).toBeHidden();
});

test('leaving the tab ends an unconfirmed redemption', async ({ app, page }) => {
  await app.open('/week', createFamilyWithGift(30));
  await app.pressButton('Gifts');
  await app.pressButton('Redeem Film');
  await page.goBack();
  await app.pressButton('Gifts');
  await expect(app.getButton('Redeem Film')).toBeVisible();
  await expect(app.getDialog()).toHaveCount(0);
});

test('a gift is deleted from its editor', async ({ app }) => {
  await app.open('/gifts', createFamilyWithGift(30));
  await app.pressButton('Film, 25 points, Unlimited');
  await app.pressButton('Edit');
  await app.pressButton('Delete');
  await app.pressButton('Confirm');
  await expect(app.getText('No gifts yet')).toBeVisible();
});

test('pressing Confirm twice redeems once', async ({ app, page }) => {
  await app.open('/gifts', createFamilyWithGift(30, { stockLeft: 2 }));
  await app.pressButton('Redeem Film');
  await app.getButton('Confirm').dblclick();
  await expect(app.getText('“Film” is yours. Well earned!')).toBeVisible();
  await page.reload();
  await expect(app.getButton('Lee, 5 points')).toBeVisible();
  await expect(app.getText('20 to go · 1 left')).toBeVisible();
});

test('cancelling twice after a price change refunds the paid cost once', async ({ app, page }) => {
  const { family, gift } = createFamilyWithGift(30, { stockLeft: 1 });
  family.redeemGift(gift);
  await app.open('/gifts', { family });
  await app.pressButton('Film, 25 points, None left');
  await app.pressButton('Edit');
  await app.getField('Cost').fill('40');
  await app.pressButton('Save');

  await app.getByRole('tab', 'History').click();
  await app.pressButton('Cancel Film');
  await app.getButton('Confirm').dblclick();
  await expect(app.getText('Cancelled')).toBeVisible();
  await page.reload();
  await expect(app.getButton('Lee, 30 points')).toBeVisible();
  await expect(app.getButton('Film, 40 points, 10 to go · 1 left')).toBeVisible();
});

test('the jar fills towards the pinned gift', async ({ app, page }) => {
  await app.open('/gifts', createFamilyWithGift(10));
  await app.pressButton('Film, 25 points, 15 to go');
  await app.pressButton('Start saving for this');
  await expect(app.getText('🎁 Film: 15 to go')).toBeVisible();
  await page.reload();
  await expect(app.getByRole('progressbar', 'Saving for Film')).toHaveAttribute(
    'aria-valuenow',
    '40',
  );
});

test('a redemption stays handed over after a reload', async ({ app, page }) => {
  const { family, gift } = createFamilyWithGift(30);
  family.redeemGift(gift);
  await app.open('/gifts', { family });
  await app.getByRole('tab', 'History').click();
  await app.getByRole('checkbox', 'Mark handed over').click();
  await expect(app.getByRole('checkbox', 'Handed over')).toBeChecked();
  await page.reload();
  await app.getByRole('tab', 'History').click();
  await expect(app.getByRole('checkbox', 'Handed over')).toBeChecked();
});

test('a gift at the maximum cost is redeemable on a small phone with large text', async ({
  app,
  page,
}) => {
  const name = 'W'.repeat(30);
  const { family } = createFamilyWithGift(99999, { name, cost: 99999 });
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/gifts', { family, settings: { fontScale: 1.3 } });
  const giftButton = app.getButton(`${name}, 99999 points, Unlimited`);
  expect(await giftButton.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  await app.pressButton(`Redeem ${name}`);
  await app.pressButton('Confirm');
  await expect(app.getButton('Lee, 0 points')).toBeVisible();
});
