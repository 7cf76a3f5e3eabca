import { createLimitFamily, fillRoutePath } from '@plumjar/mobile-app/testing/limitFamily.js';
import { expect, test } from './support/fixtures.js';
import { expandFoldRow } from './support/planSteps.js';
import { auditScreen } from './support/screenAudit.js';

const PLAN_PATH = 'plans/:memberId/:homeMonth/:id';
const SHEET_BUTTONS_BY_PATH = {
  week: ['1 repeat is ending. Extend it?'],
  calendar: ['January 2027', 'Holidays and lunar dates', 'By time'],
  today: ['1 tick waits for your OK'],
  [PLAN_PATH]: ['Delete'],
  [`${PLAN_PATH}/edit`]: ['Save'],
};
const FOLD_ROW_TITLES = [
  'How often',
  'Take turns',
  'Time and reminders',
  'Tag',
  'Priority',
  'Notes',
];

test.use({ viewport: { width: 320, height: 640 } });

async function auditSheetByKeyboard(app, buttonName) {
  await app.getButton(buttonName).press('Enter');
  await expect(app.getDialog(), buttonName).toBeInViewport({ ratio: 0.99 });
  await expect.poll(() => auditScreen(app.page), { message: buttonName }).toEqual([]);
  await app.page.keyboard.press('Escape');
  await expect(app.getDialog(), buttonName).toBeHidden();
  await expect(app.getButton(buttonName)).toBeFocused();
}

test('the planning sheets and fold rows are accessible and fit a small phone', async ({
  app,
  page,
}) => {
  test.slow();
  const { family, routeParams } = createLimitFamily();
  await app.open('/plans/new', { family, settings: { fontScale: 1.3 } });
  await page.getByRole('checkbox', { name: 'Bartholomew' }).click();
  await app.getText('Daily').click();
  for (const title of FOLD_ROW_TITLES) await expandFoldRow(app, title);
  await app.getText('Each week').click();
  await app.pressButton('Add a reminder');
  await expect.poll(() => auditScreen(page)).toEqual([]);
  await auditSheetByKeyboard(app, 'New tag');

  for (const [path, buttonNames] of Object.entries(SHEET_BUTTONS_BY_PATH)) {
    await app.goTo(fillRoutePath(path, routeParams));
    for (const buttonName of buttonNames) await auditSheetByKeyboard(app, buttonName);
  }
});
