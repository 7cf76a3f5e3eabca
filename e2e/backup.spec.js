import { readFile } from 'node:fs/promises';
import { deletePlan, getAllRecords } from '@plumjar/core';
import { writeCopy } from '@plumjar/mobile-app/features/account/services/replacedCopy.js';
import { openFamilyStore } from '@plumjar/mobile-app/store/familyStore.js';
import { createMemoryStorage } from '@plumjar/mobile-app/testing/memoryStorage.js';
import { writeBrowserStorage } from './support/browserStorage.js';
import { chooseBackup } from './support/chooseBackup.js';
import { TestFamily, expect, test } from './support/fixtures.js';
import { LOCKED_SETTINGS, getPinPrompt } from './support/parentLock.js';

function createFamily() {
  const family = new TestFamily();
  const plan = family.addPlan();
  family.completePlan(plan);
  family.addGift();
  return { family, plan };
}

const createBackupText = (family, replacer) =>
  JSON.stringify(
    { app: 'plumjar', version: 1, exportedAt: family.now, records: getAllRecords(family.snapshot) },
    replacer,
  );

async function downloadFile(app, buttonName) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}

async function restoreOnFirstRun(app, text) {
  await app.pressButton('I already use Plumjar');
  await chooseBackup(app, text);
  await app.pressButton('Confirm');
  await expect(app.getText('Backup restored').first()).toBeVisible();
}

async function wipeDevice({ page, origin }) {
  await page.goto('about:blank');
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
}

async function readScreens(app) {
  const texts = [];
  for (const [path, loadedText] of [
    ['/week', 'Piano'],
    ['/gifts', 'Film'],
    ['/ledger', 'Piano'],
  ]) {
    await app.goTo(path);
    await expect(app.getText(loadedText)).toBeVisible();
    texts.push(await app.page.locator('body').ariaSnapshot());
  }
  return texts;
}

test('back up, wipe and restore shows the same screens', async ({ app }) => {
  // A restored device has no PIN and offers one, so the first device starts with that offer too.
  await app.open('/settings/backup', { ...createFamily(), settings: { lockOffer: 'open' } });
  const backupText = await downloadFile(app, 'Save a backup');
  const expectedScreens = await readScreens(app);

  await wipeDevice(app);
  await app.goTo('/week');
  await restoreOnFirstRun(app, backupText);
  expect(await readScreens(app)).toEqual(expectedScreens);
});

test('a file without home months or ledger entries restores to the week board', async ({ app }) => {
  const omitOptionalFields = (key, value) =>
    ['homeMonth', 'ledgerEntries'].includes(key) ? undefined : value;
  await app.open('/gifts');
  await restoreOnFirstRun(app, createBackupText(createFamily().family, omitOptionalFields));
  await expect(app.page).toHaveURL(/\/week$/);
  await expect(app.getButton('Lee, 5 points')).toBeVisible();
});

test('Settings shows the date of the last backup', async ({ app }) => {
  await app.open('/settings', createFamily());
  await app.getText('No backup yet').click();
  await downloadFile(app, 'Save a backup');
  await app.pressButton('Back');
  await expect(app.page.getByRole('button', { name: 'Last backup: 11 Jan 2027' })).toBeVisible();
});

test('a plan that was deleted since comes back with its points', async ({ app }) => {
  const { family, plan } = createFamily();
  const backupText = createBackupText(family);
  family.runAction(deletePlan, { planRef: plan });
  await app.open('/settings/backup', { family });
  await chooseBackup(app, backupText);
  await app.getByRole('switch', 'Bring back deleted items').click();
  await app.pressButton('Confirm');
  await expect(app.getDialog()).toBeHidden();
  await app.goTo('/week');
  await expect(app.getButton('Lee, 5 points')).toBeVisible();
});

test('a restore that storage refuses is reported and changes nothing', async ({ app }) => {
  await app.open('/settings/backup');
  await chooseBackup(app, createBackupText(createFamily().family));
  await app.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await app.pressButton('Confirm');
  await expect(app.getDialog()).toContainText('couldn’t be stored');
  await app.goTo('/week');
  await expect(app.getButton('Get started')).toBeVisible();
});

test('the copy that choosing cloud data kept can be restored', async ({ app }) => {
  const { family } = createFamily();
  const storage = createMemoryStorage();
  await writeCopy(storage, 0, family.snapshot);
  const familyStore = await openFamilyStore({ storage });
  await familyStore.transact(() => ({
    syncState: { replacedCopy: { slot: 0, savedAt: family.now } },
  }));
  await writeBrowserStorage(app.page, app.origin, storage.values);

  await app.open('/settings/backup');
  await app.getText('Bring back this device’s earlier data').click();
  await app.pressButton('Confirm');
  await expect(app.getButton('Lee, 5 points')).toBeVisible();
});

test('a truncated file is refused with its cause', async ({ app }) => {
  await app.open('/settings/backup');
  await chooseBackup(app, createBackupText(createFamily().family).slice(0, -20));
  await expect(app.getDialog()).toContainText('it was cut off');
});

test('a restore on first run asks for the PIN while the app is locked', async ({ app }) => {
  await app.open('/week', { settings: LOCKED_SETTINGS });
  await app.pressButton('I already use Plumjar');
  await chooseBackup(app, createBackupText(createFamily().family));
  await app.pressButton('Confirm');
  await expect(getPinPrompt(app)).toBeVisible();
});

test('the ledger downloads as CSV', async ({ app }) => {
  await app.open('/settings/backup/spreadsheet', createFamily());
  expect(await downloadFile(app, 'Export CSV')).toContain(
    'Lee,2027-01-11,09:00,Plan done,Piano,5,5',
  );
});

test('a dismissed nudge stays away after a restart', async ({ app }) => {
  const settings = { backupNudge: { dueDate: '2027-01-11', isDismissed: false } };
  await app.open('/week', { ...createFamily(), settings });
  await app.pressButton('No thanks');
  await expect(app.getText('Time for a backup?')).toBeHidden();
  await app.goTo('/week');
  await expect(app.getText('Piano')).toBeVisible();
  await expect(app.getText('Time for a backup?')).toBeHidden();
});
