import { toInstant } from '@plumjar/core';
import { TestFamily, expect, test } from './support/fixtures.js';

function createFamilyWithPlan() {
  const family = new TestFamily({ today: '2027-01-14' });
  family.addPlan({ title: 'Piano', points: 5 });
  return family;
}

async function swipeFrom(page, locator, distance, steps) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps });
  await page.mouse.up();
}

test('the board opens on today', async ({ app }) => {
  const family = createFamilyWithPlan();
  const repeat = { kind: 'daily', startDate: '2027-01-11', endDate: '2027-01-17' };
  ['Bed', 'Teeth', 'Table', 'Read'].forEach((title) => family.addPlans({ title, repeat }));
  await app.open('/week', { family });
  await expect(app.getText('Today · Thu 14')).toBeInViewport();
  await expect(app.getText('Mon 11')).not.toBeInViewport();
});

test('a busy week stays on today while its other rows render, and a ring scrolls to its day', async ({
  app,
  page,
}) => {
  const family = new TestFamily({ today: '2027-01-14' });
  const title = 'Put absolutely everything back where it belongs afterwards';
  const repeat = { kind: 'daily', startDate: '2027-01-11', endDate: '2027-01-17' };
  Array.from({ length: 9 }, () => family.addPlans({ title, time: '18:00', repeat }));
  await app.open('/week', { family });
  await expect(page.getByRole('checkbox')).toHaveCount(63);
  expect((await app.getText('Today · Thu 14').boundingBox()).y).toBeLessThan(240);
  await expect(app.getText('Today · Thu 14')).toBeInViewport();
  await page.getByRole('button', { name: /^Sat 16/ }).click();
  await expect(app.getText('Sat 16')).toBeInViewport();
});

test('finishing the day is celebrated', async ({ app }) => {
  await app.open('/week', { family: createFamilyWithPlan() });
  await app.getByRole('checkbox', 'Piano').click();
  await expect(app.getText('All done for today. Brilliant!')).toBeVisible();
});

test('a change of points is announced', async ({ app, page }) => {
  await app.open('/week', { family: createFamilyWithPlan() });
  await app.getByRole('checkbox', 'Piano').press('Space');
  await expect(page.locator('body > [aria-live]')).toHaveText('Lee now has 5 points.');
});

test('a swipe that starts on a circle moves one week and ticks nothing', async ({ app, page }) => {
  await app.open('/week', { family: createFamilyWithPlan() });
  await expect(app.getByRole('checkbox', 'Piano')).toBeInViewport();
  await app.getByRole('checkbox', 'Piano').hover();
  await swipeFrom(page, app.getByRole('checkbox', 'Piano'), 340, 6);
  await expect(app.getByRole('heading', 'Last week')).toBeVisible();
  await expect(app.getButton('Lee, 0 points')).toBeVisible();
});

test('after a night in the background, today and the free range have moved on', async ({
  app,
  page,
}) => {
  await app.open('/week', { family: new TestFamily(), time: toInstant('2027-01-10', '23:58') });
  await expect(app.getText('Today · Sun 10')).toBeVisible();
  await page.clock.setSystemTime(toInstant('2027-01-11', '07:00'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.getText('Today · Mon 11')).toBeVisible();
  await app.pressButton('Next week');
  await expect(app.getText('18 – 24 January')).toBeVisible();
});

test('today moves on at midnight while the app is open', async ({ app, page }) => {
  await app.open('/week', { family: new TestFamily(), time: toInstant('2027-01-11', '23:50') });
  await expect(app.getText('Today · Mon 11')).toBeVisible();
  await page.clock.fastForward('11:00');
  await expect(app.getText('Today · Tue 12')).toBeVisible();
});

test('the last day can be scrolled into view after a rotation', async ({ app, page }) => {
  await app.open('/week', { family: createFamilyWithPlan() });
  await expect(app.getText('Today · Thu 14')).toBeInViewport();
  await page.setViewportSize({ width: 740, height: 500 });
  await page.mouse.move(370, 350);
  // The page resizes a frame after the window, so the first scroll can end early.
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.getText('Sun 17')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
