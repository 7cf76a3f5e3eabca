import { POLL_INTERVAL_MS } from '@plumjar/mobile-app/features/account/services/syncScheduler.js';
import { readBrowserStorage } from './support/browserStorage.js';
import { TestFamily, expect, test } from './support/syncFixtures.js';

const ACCOUNT_PATH = '/settings/account';

function createFamilyWithPlan() {
  const family = new TestFamily();
  family.addPlan({ title: 'Piano', points: 5 });
  return family;
}

/** Its Lee has a different id from the default family's Lee, and 3 points. */
function createOtherFamily() {
  const family = new TestFamily({ idSeed: 'other' });
  family.completePlan(family.addPlan({ title: 'Reading', points: 3 }));
  return family;
}

async function openSyncedDevice(openDevice, family = createFamilyWithPlan()) {
  const device = await openDevice(ACCOUNT_PATH, { family });
  await device.signInAndMerge();
  return device;
}

async function openSyncedBoard(openDevice) {
  const device = await openSyncedDevice(openDevice);
  await device.pressButton('Back');
  return device;
}

/** Advances the device's clock from poll to poll until Lee has `balance`. */
function pollUntilBalance(device, balance) {
  return expect(async () => {
    await device.page.clock.fastForward(POLL_INTERVAL_MS);
    await expect(device.getButton(`Lee, ${balance} points`)).toBeVisible({ timeout: 1000 });
  }).toPass();
}

test('a plan completed offline reaches the other device with its ledger entry', async ({
  openDevice,
}) => {
  const phone = await openSyncedBoard(openDevice);
  const tablet = await openSyncedBoard(openDevice);
  await phone.disconnect();
  await phone.getByRole('checkbox', 'Piano').click();
  await expect(phone.getButton('Lee, 5 points')).toBeVisible();

  await phone.reconnect();
  await tablet.page.clock.fastForward(POLL_INTERVAL_MS);
  await expect(tablet.getByRole('checkbox', 'Piano')).toBeChecked();
  await tablet.goTo('/ledger');
  await expect(tablet.getText('Piano')).toBeVisible();
  await expect(tablet.getText('+5').first()).toBeVisible();
});

test('a plan ticked on two offline devices is paid once', async ({ openDevice }) => {
  const phone = await openSyncedBoard(openDevice);
  const tablet = await openSyncedBoard(openDevice);
  for (const device of [phone, tablet]) {
    await device.disconnect();
    await device.getByRole('checkbox', 'Piano').click();
    await expect(device.getButton('Lee, 5 points')).toBeVisible();
  }
  await phone.reconnect();
  await tablet.reconnect();

  for (const device of [phone, tablet]) {
    await device.goTo('/ledger');
    await expect(device.page.getByText('Automatic correction')).toBeVisible();
    await expect(device.getButton('Lee, 5 points')).toBeVisible();
  }
  await phone.openFromMenu('Week board');
  await phone.getByRole('checkbox', 'Piano').click();
  await expect(phone.getButton('Lee, 0 points')).toBeVisible();
  await pollUntilBalance(tablet, 0);
});

async function signInFromFirstRun(openDevice) {
  const device = await openDevice('/week');
  await device.pressButton('I already use Plumjar');
  await device.pressButton('Sign in');
  await device.signIn();
  return device;
}

test('signing in on first run ends on the week board', async ({ openDevice }) => {
  await openSyncedDevice(openDevice);
  const tablet = await signInFromFirstRun(openDevice);
  await expect(tablet.getByRole('checkbox', 'Piano')).toBeVisible();
  await expect(tablet.page).toHaveURL(/\/week$/);
});

test('signing in to an empty account on first run offers to start a family', async ({
  openDevice,
}) => {
  const device = await signInFromFirstRun(openDevice);
  await device.getText('Start a new family').click();
  await expect(device.getButton('Get started')).toBeVisible();
});

test('Merge joins two members of the same name', async ({ openDevice }) => {
  await openSyncedDevice(openDevice);
  const tablet = await openDevice(ACCOUNT_PATH, { family: createOtherFamily() });
  await tablet.signIn();
  await expect(tablet.getByRole('switch', 'Lee')).toBeChecked();
  await tablet.pressButton('Start syncing');
  await tablet.waitUntilSynced();

  await tablet.pressButton('Back');
  await expect(tablet.getByRole('checkbox', 'Piano')).toBeVisible();
  await expect(tablet.getByRole('checkbox', 'Reading')).toBeChecked();
  await expect(tablet.getButton(/^Lee, /)).toHaveAccessibleName('Lee, 3 points');
});

test('Use cloud data says what it replaces, then replaces it', async ({ openDevice }) => {
  await openSyncedDevice(openDevice);
  const tablet = await openDevice(ACCOUNT_PATH, { family: createOtherFamily() });
  await tablet.signIn();
  await tablet.getByRole('radio', /Use cloud data/).click();
  await tablet.pressButton('Start syncing');
  await expect(tablet.getByRole('group', 'Will be replaced')).toContainText(/Lee.*3.*1 plan/);
  await tablet.pressButton('Confirm');
  await tablet.waitUntilSynced();

  await tablet.goTo('/week');
  await expect(tablet.page.getByRole('checkbox')).toHaveAccessibleName('Piano');
});

test('signing in to another account says where the data came from', async ({ openDevice }) => {
  const device = await openSyncedDevice(openDevice);
  await device.signOut();
  await device.signIn(`other-${device.login}`);
  await expect(device.page.getByText('came from a different account')).toBeVisible();
});

test('closing the sign-in popup is not an error', async ({ openDevice }) => {
  const device = await openDevice(ACCOUNT_PATH);
  const popup = await device.openSignInPopup();
  await popup.close();
  await expect(device.getButton('Sign in with Google')).toBeVisible();
  await expect(device.page.getByText('Sign-in didn’t finish')).toHaveCount(0);
});

test('after a 401 the board keeps its data and offers to sign in again', async ({
  openDevice,
  backend,
}) => {
  const device = await openSyncedBoard(openDevice);
  await backend.database.query('DELETE FROM sessions');
  await device.getByRole('checkbox', 'Piano').click();
  await expect(device.getButton('Sign in again')).toBeVisible();
  await expect(device.getButton('Lee, 5 points')).toBeVisible();

  await device.pressButton('Sign in again');
  await device.signIn();
  await device.waitUntilSynced();
});

test('a rejected record is explained and can be sent again', async ({ openDevice }) => {
  const device = await openDevice(ACCOUNT_PATH, { family: createFamilyWithPlan() });
  await device.page.route('**/sync', (route) =>
    route.continue({ postData: route.request().postData().replace('"Piano"', '""') }),
  );
  await device.signIn();
  await device.pressButton('Start syncing');
  await expect(device.getText('Plan: Piano')).toBeVisible();

  await device.page.unroute('**/sync');
  await device.pressButton('Send again');
  await device.waitUntilSynced();
});

test("deleting the account erases the server's records and keeps the device's", async ({
  openDevice,
  backend,
}) => {
  const family = new TestFamily({ idSeed: 'deleted account' });
  const findStoredMembers = () =>
    backend.database.query('SELECT id FROM records WHERE id = $1', [family.memberId]);
  const device = await openSyncedDevice(openDevice, family);
  expect(await findStoredMembers()).toHaveLength(1);

  await device.pressButton('Delete account');
  await device.pressButton('Delete');
  await expect(device.getButton('Sign in with Google')).toBeVisible();
  expect(await findStoredMembers()).toEqual([]);
  await device.goTo('/week');
  await expect(device.getButton('Lee, 0 points')).toBeVisible();
});

test("the dev panel's Reset gives a fresh install", async ({ openDevice }) => {
  const freshDevice = await openDevice(ACCOUNT_PATH);
  const device = await openSyncedDevice(openDevice);
  await device.pressButton('Reset');
  await expect(device.getText('One family on every device')).toBeVisible();
  expect(await readBrowserStorage(device.page)).toEqual(await readBrowserStorage(freshDevice.page));
});
