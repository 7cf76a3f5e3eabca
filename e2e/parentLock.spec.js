import { TestFamily, expect, test } from './support/fixtures.js';
import { LOCKED_SETTINGS, getPinPrompt, typePin } from './support/parentLock.js';
import { ROUTE_PATHS } from './support/routePaths.js';

const CHILD_PATHS = [
  'calendar',
  'gifts',
  'ledger',
  'milestones',
  'plans/:memberId/:homeMonth/:id',
  'special-plans',
  'special-plans/:specialPlanId',
  'statistics',
  'today',
  'week',
];

const openLocked = (app, path, family = new TestFamily()) =>
  app.open(path, { family, settings: LOCKED_SETTINGS });

function sendToBackground(page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

async function requestPinReset(app) {
  await app.pressButton('Unlock');
  await app.pressButton('Forgot PIN');
  await app.pressButton('Start the 24-hour wait');
  await expect(getPinPrompt(app)).toContainText('The lock switches off on 12 Jan 2027, 12:00');
}

test('a PIN that is set on the keypad unlocks the app', async ({ app }) => {
  await app.open('/settings/lock', { family: new TestFamily() });
  await app.pressButton('Set a PIN');
  for (const digit of '13901390') await app.pressButton(digit);
  await app.pressButton('Lock now');
  await expect(app.getByRole('heading', 'Family today')).toBeVisible();
  await app.pressButton('Unlock');
  await typePin(app, '1390');
  await expect(app.getButton('Lock now')).toBeVisible();
});

test('a removed PIN is no longer requested', async ({ app }) => {
  await openLocked(app, '/settings/lock');
  await typePin(app);
  await app.pressButton('Remove PIN');
  await app.pressButton('Remove');
  await expect(app.getButton('Set a PIN')).toBeVisible();
  await app.goTo('/members/new');
  await expect(app.getField('Name')).toBeVisible();
});

test('every parent-only URL asks for the PIN', async ({ app }) => {
  test.slow();
  const paths = ROUTE_PATHS.filter((path) => !CHILD_PATHS.includes(path));
  expect(paths).toContain('plus');
  await openLocked(app, '/week');
  for (const path of paths) {
    await app.goTo(`/${path.replaceAll(':', '')}`);
    await expect(getPinPrompt(app), path).toBeVisible();
  }
});

test('closing the PIN prompt returns from a parent screen', async ({ app }) => {
  await openLocked(app, '/today');
  await app.openFromMenu('Settings');
  await app.pressButton('Close');
  await expect(app.getByRole('heading', 'Family today')).toBeVisible();
});

test("the drawer's dark mode switch needs the PIN", async ({ app }) => {
  await openLocked(app, '/week');
  await app.openFromMenu('Dark mode');
  await typePin(app);
  await expect(app.getButton('Light mode')).toBeVisible();
});

test('five wrong PINs disable the keypad, also after a restart', async ({ app, page }) => {
  await openLocked(app, '/settings');
  for (const pin of ['1111', '2222', '3333', '4444', '5555']) await typePin(app, pin);
  await expect(getPinPrompt(app)).toContainText('Too many tries');
  await app.goTo('/settings');
  await expect(app.getButton('1')).toBeDisabled();
  await page.clock.fastForward('00:30');
  await expect(app.getButton('1')).toBeEnabled();
});

test('locking in the background covers a form and its sheet, and loses neither', async ({
  app,
  page,
}) => {
  await openLocked(app, '/gifts/new');
  await typePin(app);
  await app.getField('Name').fill('Kite');
  await app.pressButton(/^Picture/);
  await expect(app.getByRole('dialog', 'Picture')).toBeVisible();
  await sendToBackground(page);
  await expect(page.getByRole('button')).toHaveText(['Unlock', 'Back']);
  await app.pressButton('Unlock');
  await typePin(app);
  await app.getByRole('dialog', 'Picture').getByRole('button', { name: 'Close' }).click();
  await expect(app.getField('Name')).toHaveValue('Kite');
});

test("a parent's open confirmation is not left for a child to answer", async ({ app, page }) => {
  await openLocked(app, '/settings/lock');
  await typePin(app);
  await app.pressButton('Remove PIN');
  await expect(app.getButton('Remove')).toBeVisible();
  await sendToBackground(page);
  await expect(page.getByText('Remove the PIN?')).toHaveCount(0);
});

test('the app locks three minutes after the last input', async ({ app, page }) => {
  await openLocked(app, '/today');
  await app.pressButton('Unlock');
  await typePin(app);
  await expect(app.getButton('Lock now')).toBeVisible();
  await page.clock.fastForward('02:00');
  await app.getByRole('heading', 'Lee').click();
  await page.clock.fastForward('02:00');
  await expect(app.getButton('Lock now')).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect(app.getButton('Unlock')).toBeVisible();
});

test('a hidden parent screen does not ask for the PIN', async ({ app }) => {
  await openLocked(app, '/settings');
  await typePin(app);
  await app.openFromMenu('Family today');
  await app.pressButton('Lock now');
  await expect(app.getButton('Unlock')).toBeVisible();
  await expect(app.getDialog()).toHaveCount(0);
});

test('a forgotten PIN is removed after 24 hours, and the points remain', async ({ app, page }) => {
  const family = new TestFamily();
  family.addPoints(30);
  await openLocked(app, '/today', family);
  await requestPinReset(app);
  await page.clock.fastForward('24:01:00');
  await expect(page.getByRole('button', { name: 'switched the lock off' })).toBeVisible();
  await expect(app.getByRole('img', '30 points')).toBeVisible();
});

test('the week board shows a pending reset, which the PIN cancels', async ({ app, page }) => {
  await openLocked(app, '/today');
  await requestPinReset(app);
  await app.goTo('/week');
  await page.getByRole('button', { name: 'Enter the PIN to keep it on' }).click();
  await typePin(app);
  await expect(page.getByRole('alert')).toContainText('the lock stays on');
  await page.clock.fastForward('25:00:00');
  await app.pressButton('Family today');
  await expect(app.getButton('Unlock')).toBeVisible();
});

test('the lock is offered for the first gift only', async ({ app }) => {
  async function addGift(name) {
    await app.getField('Name').fill(name);
    await app.getField('Cost').fill('25');
    await app.pressButton('Save');
    await app.pressButton('Gifts');
    await expect(app.getButton(`Redeem ${name}`)).toBeVisible();
  }

  await app.open('/gifts/new', { family: new TestFamily() });
  await addGift('Film');
  await app.pressButton('Not now');
  await expect(app.getButton('Set a parent PIN?')).toHaveCount(0);
  await app.goTo('/gifts/new');
  await addGift('Book');
  await expect(app.getButton('Set a parent PIN?')).toHaveCount(0);
});
