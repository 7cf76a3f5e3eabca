import { createLimitFamily } from '@plumjar/mobile-app/testing/limitFamily.js';
import { expect, test } from './support/fixtures.js';
import { typePin } from './support/parentLock.js';
import { auditScreen } from './support/screenAudit.js';

test.use({ viewport: { width: 320, height: 640 } });

test('the sheets of gifts, members and the lock are accessible and fit', async ({ app, page }) => {
  test.slow();
  async function auditSheet(buttonName, sheetName) {
    await app.getButton(buttonName).press('Enter');
    await expect(app.getByRole('dialog', sheetName)).toBeVisible();
    await expect.poll(() => auditScreen(page), String(sheetName)).toEqual([]);
    await page.keyboard.press('Escape');
    await expect(app.getButton(buttonName)).toBeFocused();
  }

  const { family, routeParams } = createLimitFamily();
  await app.open('/gifts', { family, settings: { fontScale: 1.3 } });
  await auditSheet(/^A day at the zoo/, /^A day at the zoo/);
  await auditSheet(/^Redeem/, /^Redeem/);
  await app.getByRole('tab', 'History').press('Space');
  await auditSheet(/^Cancel A day/, /^Cancel/);

  await app.goTo(`/special-plans/${routeParams.specialPlanId}`);
  await auditSheet('Delete', /^Delete/);
  await app.goTo(`/members/${family.memberId}`);
  await auditSheet('Delete', /^Delete/);

  await app.goTo('/settings/lock');
  await auditSheet('Set a PIN', 'New PIN');
  await app.pressButton('Set a PIN');
  await typePin(app);
  await typePin(app);
  await app.pressButton('Lock now');
  await auditSheet('Unlock', 'Enter your PIN');
  await app.pressButton('Unlock');
  await auditSheet('Forgot PIN', 'Forgot PIN');
});
