import { toInstant } from '@plumjar/core';
import { TestFamily, expect, test } from './support/fixtures.js';
import {
  completeFirstRun,
  expandFoldRow,
  fillFields,
  getPlanRow,
  reloadAt,
} from './support/planSteps.js';

function createTwoMemberFamily() {
  const family = new TestFamily();
  family.addMember('Mia');
  return family;
}

test('a plan for today takes Add, typing and Save', async ({ app, page }) => {
  await completeFirstRun(app);
  await app.pressButton('Add');
  await expect(app.getField('Title')).toBeFocused();
  await page.keyboard.type('Piano');
  await app.pressButton('Save');
  await expect(getPlanRow(app, 'Monday 11 January', 'Piano')).toBeVisible();
  expect(await page.getByText('Added for Lee').count()).toBe(0);
});

test('Add opens the editor in the week that the board shows', async ({ app }) => {
  await app.open('/week', { family: new TestFamily() });
  await app.pressButton('Next week');
  await app.pressButton('Add');
  await expect(app.getField('Date')).toHaveValue('2027-01-18');
});

// The end date is inclusive, and 31 March 2025 is a fifth Monday.
test('Mondays and Wednesdays of March 2025 put nine plans on the calendar', async ({
  app,
  page,
}) => {
  await completeFirstRun(app, { time: toInstant('2025-03-03') });
  await app.pressButton('Add');
  await app.getByRole('radio', 'Weekdays').click();
  await app.getByRole('checkbox', 'Wednesday').click();
  await fillFields(app, { Title: 'Piano', 'End date': '2025-03-31', 'Start date': '2025-03-01' });
  await expect(app.getText('Makes 9 plans, the last on Mon 31 March')).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getText('Added 9 plans for Lee, starting Mon 3 March')).toBeVisible();

  await reloadAt(app, '/week');
  await app.pressButton('Calendar');
  const expectedDays = [3, 5, 10, 12, 17, 19, 24, 26, 31];
  await expect(page.getByLabel(/March.*, 1 plan/)).toHaveText(
    expectedDays.map((day) => new RegExp(`^${day}\\D`)),
  );
});

test('a repeat starts on the date that was chosen for a single plan', async ({ app }) => {
  await app.open('/plans/new?date=invalid', { family: new TestFamily() });
  await app.getField('Date').fill('2027-03-05');
  await app.getByRole('radio', 'Weekdays').click();
  await expect(app.getField('Start date')).toHaveValue('2027-03-05');
  await expect(app.getText('Makes 4 plans, the last on Fri 26 March')).toBeVisible();
});

test('editing this and future plans leaves the finished days as they were', async ({ app }) => {
  const family = new TestFamily();
  const plans = family.addPlans({ points: 5, repeat: { kind: 'daily', endDate: '2027-01-15' } });
  [plans[0], plans[2]].forEach((plan) => family.completePlan(plan));
  await app.open('/week', { family });
  await getPlanRow(app, 'Tuesday 12 January', 'Piano').click();
  await app.pressButton('Edit');
  await app.getField('Points').fill('8');
  await app.pressButton('Save');
  await app.pressButton('This and future');
  await expect(app.getText('The repeat has been updated')).toBeVisible();

  await reloadAt(app, '/week');
  await expect(app.getButton('Open Piano')).toContainText(['+5', '+8', '+5', '+8', '+8']);
  await expect(app.getByRole('group', 'Wednesday 13 January').getByRole('checkbox')).toBeChecked();
  await expect(app.getButton('Lee, 10 points')).toBeVisible();
});

test('invalid fields name their limits and keep what was typed', async ({ app }) => {
  await app.open('/plans/new', { family: new TestFamily() });
  await app.getByRole('radio', 'Daily').click();
  await fillFields(app, { Title: 'a'.repeat(61), Points: '1000', 'End date': '2027-01-10' });
  await app.pressButton('Save');
  await expect(app.getText('Use at most 60 characters')).toBeVisible();
  await expect(app.getText('Enter a whole number from 0 to 999')).toBeVisible();
  await expect(app.getText('The end date must be on or after the start date')).toBeVisible();
  await expect(app.getField('Points')).toHaveValue('1000');
});

test('a recent plan fills the form', async ({ app }) => {
  const family = new TestFamily();
  family.addPlan({ title: 'Swimming', points: 7 });
  await app.open('/plans/new?date=2027-01-12', { family });
  await app.pressButton('Use Swimming again');
  await app.pressButton('Save');
  await expect(getPlanRow(app, 'Tuesday 12 January', 'Swimming')).toContainText('+7');
});

test('the folded fields are saved, including a tag that is created in the form', async ({
  app,
  page,
}) => {
  await app.open('/plans/new', { family: new TestFamily() });
  await app.getField('Title').fill('Piano');
  await expandFoldRow(app, 'Time and reminders');
  await app.getField('Time').fill('16:00');
  await app.pressButton('Add a reminder');
  await expandFoldRow(app, 'Tag');
  await app.pressButton('New tag');
  await app.getField('Name').fill('Music');
  await app.pressButton('Add tag');
  await expandFoldRow(app, 'Priority');
  await app.getByRole('radio', 'Do first').click();
  await expandFoldRow(app, 'Notes');
  await app.getField('Notes').fill('Scales first');
  await app.pressButton('Save');
  await app.pressButton('Open Piano');
  await expect(app.getButton('Complete')).toBeVisible();

  await page.reload();
  for (const text of [
    'Mon 11 January · 16:00',
    'Reminds at 16:00',
    'Music',
    'Do first',
    'Scales first',
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
});

test('each chosen member gets a separate copy', async ({ app }) => {
  await app.open('/plans/new', { family: createTwoMemberFamily() });
  await fillFields(app, { Title: 'Tidy up', Points: '2' });
  await app.getByRole('checkbox', 'Mia').click();
  await app.pressButton('Save');
  await app.getByRole('checkbox', 'Tidy up').click();
  await expect(app.getButton('Lee, 2 points')).toBeVisible();

  await reloadAt(app, '/week');
  await app.pressButton('Mia, 0 points');
  await expect(app.getByRole('checkbox', 'Tidy up')).not.toBeChecked();
});

test('members who take turns get the days that the preview shows', async ({ app }) => {
  await app.open('/plans/new', { family: createTwoMemberFamily() });
  await app.getByRole('checkbox', 'Mia').click();
  await app.getByRole('radio', 'Daily').click();
  await fillFields(app, { Title: 'Dishes', 'End date': '2027-01-13' });
  await expandFoldRow(app, 'Take turns');
  await app.getByRole('radio', 'Each time').click();
  await expect(app.getText('11 Jan, 13 Jan')).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getButton('Open Dishes')).toHaveCount(2);

  await reloadAt(app, '/week');
  await app.pressButton('Mia, 0 points');
  await expect(getPlanRow(app, 'Tuesday 12 January', 'Dishes')).toBeVisible();
  await expect(app.getButton('Open Dishes')).toHaveCount(1);
});

test('school days follow the holiday table, with a notice past its end', async ({ app, page }) => {
  const notice = page.getByText('We don’t have the holidays');
  await app.open('/plans/new?date=2027-09-25', { family: new TestFamily() });
  await app.getByRole('radio', 'Daily').click();
  await expandFoldRow(app, 'How often');
  await app.getByRole('switch', 'School days only').click();
  await app.getField('End date').fill('2027-10-10');
  await expect(app.getText('Makes 7 plans, the last on Sat 9 October')).toBeVisible();
  await expect(notice).toBeHidden();

  await fillFields(app, { 'End date': '2090-01-31', 'Start date': '2090-01-01' });
  await expect(notice).toBeVisible();
});

test('the longest title fits the editor and its row in large text on a small phone', async ({
  app,
  page,
}) => {
  const title = 'Practise the piano scales and both exam pieces before dinner';
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open('/plans/new?date=2027-01-11', {
    family: new TestFamily(),
    settings: { fontScale: 1.3 },
  });
  await fillFields(app, { Title: title, Points: '999' });
  await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
  await app.pressButton('Save');

  await app.getByRole('checkbox', title).click();
  await expect(app.getButton('Lee, 999 points')).toBeVisible();
  const circleBox = await app.getByRole('checkbox', title).boundingBox();
  const titleBox = await app.getText(title).boundingBox();
  const pointsBox = await app.getText('+999').boundingBox();
  expect(circleBox.x + circleBox.width).toBeLessThanOrEqual(titleBox.x);
  expect(titleBox.x + titleBox.width).toBeLessThanOrEqual(pointsBox.x);
  expect(pointsBox.x + pointsBox.width).toBeLessThanOrEqual(320);
});
