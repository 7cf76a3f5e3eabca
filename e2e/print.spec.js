import { TestFamily, expect, test } from './support/fixtures.js';

const DAILY_REPEAT = { kind: 'daily', startDate: '2027-01-11', endDate: '2027-01-17' };

/** Presses Print, then shows the printed document in place of the app. */
async function openPrintedDocument(app) {
  await app.pressButton('Print');
  const html = await app.page.locator('iframe').getAttribute('srcdoc');
  await app.page.goto('about:blank');
  await app.page.setContent(html);
}

async function countPdfPages(page) {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

function addDailyPlans(family, planCount, title) {
  for (let index = 0; index < planCount; index += 1)
    family.addPlans({ title, repeat: DAILY_REPEAT });
}

test('each member gets one page, also with eight long titles a day', async ({ app }) => {
  const family = new TestFamily();
  family.addMember('Mia');
  addDailyPlans(family, 8, 'Practise the piano. '.repeat(3));
  await app.open('/print', { family, settings: { paperSize: 'letter' } });
  await openPrintedDocument(app);
  expect(await countPdfPages(app.page)).toBe(2);
});

test("one member's page keeps markup in names and titles as text", async ({ app }) => {
  const family = new TestFamily();
  family.addPlan({ memberId: family.addMember('<i>Mia').id, title: '<b>Piano' });
  await app.open('/print', { family });
  await app.getByRole('radio', '<i>Mia').click();
  await openPrintedDocument(app);
  await expect(app.page.getByRole('heading')).toHaveText(['🦊 <i>Mia’s week']);
  await expect(app.page.getByRole('listitem')).toHaveText(['<b>Piano ★5']);
});

test('a week that exceeds a page is announced and loses no plan', async ({ app }) => {
  const family = new TestFamily();
  const title = '练'.repeat(60);
  addDailyPlans(family, 40, title);
  await app.open('/print', { family });
  await expect(app.getText('280 plans · may continue on more pages')).toBeVisible();
  await openPrintedDocument(app);
  await expect(app.getText(title)).toHaveCount(280);
});
