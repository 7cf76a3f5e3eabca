import { toInstant } from '@plumjar/core';
import { TEST_LOGINS } from '../dev/server/loginPage.js';
import { TestFamily, expect, test } from './support/fixtures.js';

const TODAY = '2027-01-11';
const EXPIRING_ENTITLEMENT = {
  plus: true,
  expiresAt: toInstant(TODAY, '12:30').toISOString(),
  lifetime: false,
};

test('a third member opens the paywall, which names the limit', async ({ app }) => {
  const family = new TestFamily();
  family.addMember('Mia');
  await app.open('/members', { family });
  await app.pressButton('Add member');
  await expect(app.getText('The free version has room for 2 family members.')).toBeVisible();
});

test('a link to the form for a third member names the limit at once', async ({ app, page }) => {
  const family = new TestFamily();
  family.addMember('Mia');
  await app.open('/members/new', { family });
  await app.pressButton(/^The free version has room for 2 family members/);
  await expect(page).toHaveURL(/\/plus\?feature=members$/);
});

test('the week after next opens the paywall', async ({ app, page }) => {
  await app.open('/week', { family: new TestFamily() });
  await app.pressButton('Next week');
  await app.pressButton('Next week');
  await expect(page).toHaveURL(/\/plus\?feature=weeks$/);
});

test('a build without a store says so, and offers nothing to buy', async ({ app, page }) => {
  await app.open('/plus?feature=unknown', { family: new TestFamily() });
  await expect(page.getByText('This build of Plumjar cannot take purchases')).toBeVisible();
  await expect(page.getByRole('button', { name: /Get Plus|Restore/ })).toHaveCount(0);
});

test('a distant week closes when Plus expires', async ({ app, page }) => {
  const settings = { entitlement: EXPIRING_ENTITLEMENT };
  await app.open('/week', { family: new TestFamily({ today: TODAY }), settings });
  await app.pressButton('Next week');
  await app.pressButton('Next week');
  await expect(app.getText('25 – 31 January')).toBeVisible();
  await page.clock.fastForward('01:00:00');
  await expect(app.getText('11 – 17 January')).toBeVisible();
});

test("after a lapse, the third member's plans can be seen but not ticked", async ({
  app,
  page,
}) => {
  const family = new TestFamily({ today: '2027-01-12', isPlus: true });
  family.addMember('Mia');
  const memberId = family.addMember('Sam').id;
  family.addPlan({ memberId, title: 'Piano' });
  await app.open('/week', {
    family,
    settings: { entitlement: EXPIRING_ENTITLEMENT, activeMemberId: memberId },
  });
  await app.getByRole('checkbox', 'Piano').click();
  await expect(page.getByText('only the first 2 members can make changes')).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getByRole('checkbox', 'Piano')).not.toBeChecked();
});

test.describe('with a store', () => {
  test.use({ build: 'dev' });

  async function signIn(app) {
    await app.pressButton('Sign in with Google');
    await app.pressButton(TEST_LOGINS[0]);
  }

  async function requestPurchase(app, paymentButtonName) {
    await app.pressButton('Get Plus');
    await signIn(app);
    await app
      .getByRole('dialog', 'Test store')
      .getByRole('button', { name: paymentButtonName })
      .click();
    await expect(app.getDialog()).toHaveCount(0);
  }

  test('a yearly purchase is still active after a reload', async ({ app, page }) => {
    await app.open('/plus', { family: new TestFamily({ today: TODAY }) });
    await page.getByRole('radio', { name: 'Yearly' }).click();
    await requestPurchase(app, 'Approve payment');
    await page.reload();
    await expect(app.getText('Paid until 11 Jan 2028')).toBeVisible();
  });

  test('a cancelled purchase changes nothing', async ({ app, page }) => {
    await app.open('/plus', { family: new TestFamily() });
    await requestPurchase(app, 'Cancel');
    await expect(app.getButton('Get Plus')).toBeEnabled();
    await expect(page.getByText('didn’t go through')).toHaveCount(0);
  });

  test('declining to sign in starts no purchase', async ({ app }) => {
    await app.open('/plus', { family: new TestFamily() });
    await app.pressButton('Get Plus');
    await app.getDialog().getByRole('button', { name: 'Close' }).click();
    await expect(app.getButton('Get Plus')).toBeEnabled();
    await expect(app.getDialog()).toBeHidden();
  });

  test('Plus outlasts a 401 and a sign-out', async ({ app }) => {
    await app.open('/settings');
    await app.pressButton(/Plumjar Plus/);
    await requestPurchase(app, 'Approve payment');
    await app.pressButton('Done');
    await app.pressButton(/Account and sync/);
    await app.pressButton('401');
    await app.page.clock.fastForward('01:00');
    await app.pressButton('Stay signed out');
    await app.pressButton('Back');
    await expect(app.getButton(/Account and sync/)).toContainText('Not signed in');
    await expect(app.getText('Paid until 11 Feb 2027')).toBeVisible();
  });

  test('a failed purchase is reported and grants nothing', async ({ app, page }) => {
    await app.open('/plus', { family: new TestFamily() });
    await requestPurchase(app, 'Decline payment');
    await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
    await expect(app.getButton('Get Plus')).toBeEnabled();
  });

  test('a purchase can be restored on a fresh install', async ({ app }) => {
    await app.open('/plus', { family: new TestFamily() });
    await requestPurchase(app, 'Approve payment');
    await app.pressButton('Reset');
    await app.pressButton('Restore purchases');
    await signIn(app);
    await expect(app.getText('You have Plus')).toBeVisible();
  });

  test('a Plus scheme falls back during a lapse and returns with Plus', async ({ app }) => {
    const settings = { entitlement: EXPIRING_ENTITLEMENT, theme: 'jade' };
    await app.open('/settings/colors', {
      family: new TestFamily({ today: '2027-01-12' }),
      settings,
    });
    await expect(app.getByRole('radio', 'Plum')).toBeChecked();
    await app.getByRole('radio', 'Cherry, needs Plus').click();
    await requestPurchase(app, 'Approve payment');
    await app.pressButton('Done');
    await expect(app.getByRole('radio', 'Jade')).toBeChecked();
  });
});
