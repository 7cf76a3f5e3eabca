import { addDays } from '@plumjar/core';
import { TestFamily, expect, test } from './support/fixtures.js';

const getRow = (page, name) => page.getByRole('group', { name });

test('a filtered ledger shows only that type, with the true balance', async ({ app, page }) => {
  const family = new TestFamily();
  family.addPoints(30);
  family.redeemGift(family.addGift({ name: 'Film', cost: 25 }));
  await app.open('/ledger', { family });
  await expect(getRow(page, 'Bonus, Adjusted by a parent, +30, balance 30')).toBeVisible();
  await app.getByRole('radio', 'Gifts').click();
  await expect(getRow(page, 'Film, Gift redeemed, −25, balance 5,')).toBeVisible();
  await expect(getRow(page, 'Bonus')).toBeHidden();
});

test('points are taken away without typing a minus sign', async ({ app, page }) => {
  await app.open('/ledger', { family: new TestFamily() });
  await app.pressButton('Adjust points');
  await app.getByRole('radio', '− Take away').click();
  await app.getField('Points').fill('4');
  await app.getField('Reason').fill('Late');
  await app.pressButton('Save');
  const row = getRow(page, 'Late, Adjusted by a parent, −4, balance −4');
  await expect(row).toBeVisible();
  await expect(page).toHaveURL(/\/ledger$/);
  await page.reload();
  await expect(row).toBeVisible();
});

test('scrolling loads earlier months down to the first entry', async ({ app, page }) => {
  const family = new TestFamily({ today: '2026-09-01' });
  for (let dayIndex = 0; dayIndex < 100; dayIndex++) {
    family.addPoints(1);
    family.setTime(addDays(family.today, 1));
  }
  await app.open('/ledger', { family });
  await getRow(page, 'balance 100,').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getRow(page, 'balance 1,')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});
