import { getAllRecords, serializeBackup } from '@plumjar/core';
import { createLimitFamily } from '@plumjar/mobile-app/testing/limitFamily.js';
import { chooseBackup } from './support/chooseBackup.js';
import { auditScreen } from './support/screenAudit.js';
import { expect, test } from './support/syncFixtures.js';

test.use({ viewport: { width: 320, height: 640 } });

test('the sheets of the account and of backups are accessible and fit', async ({ openDevice }) => {
  test.slow();
  const { family } = createLimitFamily();
  const device = await openDevice('/settings/account', { family, settings: { fontScale: 1.3 } });

  async function auditSheet(sheetName) {
    const sheet = device.getByRole('dialog', sheetName);
    await expect(sheet).toBeVisible();
    await expect.poll(() => auditScreen(device.page), String(sheetName)).toEqual([]);
    await device.page.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
  }

  await device.signIn();
  await device.getByRole('radio', /Use cloud data/).press('Space');
  await device.getButton('Start syncing').press('Enter');
  await auditSheet(/^Replace/);
  await device.getButton('Sign out').press('Enter');
  await auditSheet('Sign out?');
  await device.getButton('Delete account').press('Enter');
  await auditSheet(/^Delete/);

  await device.goTo('/settings/backup');
  const backup = { exportedAt: family.now, records: getAllRecords(family.snapshot) };
  await chooseBackup(device, Array.from(serializeBackup(backup), ({ text }) => text).join(''));
  await auditSheet('Restore this backup?');
  await chooseBackup(device, '{');
  await auditSheet('Couldn’t restore');
});
