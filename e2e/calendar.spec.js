import { TestFamily, expect, test } from './support/fixtures.js';

const LUNAR_LABEL = /^\d+[初十廿二三四五六七八九正冬腊闰][一二三四五六七八九十月]/;

const getGrid = (app) => app.getByRole('group', 'Days');

test('October shows holidays, adjusted working days and a lunar day in every cell', async ({
  app,
}) => {
  await app.open('/calendar?date=2027-10-04', { family: new TestFamily() });
  await expect(app.getButton('Friday 1 October 2027, National Day, 0 plans')).toBeVisible();
  await expect(getGrid(app).getByText('National')).toHaveCount(7);
  await expect(
    app.getButton('Saturday 9 October 2027, Working day for National Day, 0 plans'),
  ).toHaveText('9初十Work');
  await expect(getGrid(app).getByRole('button')).toHaveText(Array(35).fill(LUNAR_LABEL));
});

test('a chosen region replaces the holidays and survives a restart', async ({ app, page }) => {
  await app.open('/calendar?date=2027-10-04', { family: new TestFamily() });
  await app.pressButton('Holidays and lunar dates');
  await app.getByRole('radio', 'United States').click();
  await expect(app.getByRole('radio', 'United States')).toBeChecked();
  await page.reload();
  await expect(app.getButton('Monday 11 October 2027, Columbus Day, 0 plans')).toBeVisible();
  await expect(app.getButton('Friday 1 October 2027, 0 plans')).toBeVisible();
});

test('holidays and lunar dates can be turned off', async ({ app }) => {
  await app.open('/calendar?date=2027-10-04', { family: new TestFamily() });
  await app.pressButton('Holidays and lunar dates');
  await app.getByRole('radio', 'None').click();
  await app.getByRole('switch', 'Lunar dates').click();
  await app.getDialog().getByRole('button', { name: 'Close' }).click();
  await expect(app.getButton('Friday 1 October 2027, 0 plans')).toHaveText('1');
});

test('a year without a holiday table shows lunar days and no labels', async ({ app }) => {
  await app.open('/calendar', { family: new TestFamily() });
  await app.pressButton('January 2027');
  await app.pressButton('2027');
  await app.pressButton('2019');
  await app.pressButton('Oct');
  await expect(app.getButton('Tuesday 1 October 2019, 0 plans')).toHaveText('1初三');
});

test('the plus button adds a plan on the selected day', async ({ app }) => {
  const family = new TestFamily();
  family.addPlan({ date: '2027-01-20' });
  await app.open('/calendar', { family });
  await app.pressButton('Wednesday 20 January 2027, 1 plan');
  await app.pressButton('New plan on this day');
  await app.getField('Title').fill('Swimming');
  await app.pressButton('Save');
  await expect(app.getButton('Wednesday 20 January 2027, 2 plans')).toBeVisible();
  await expect(app.getByRole('checkbox', 'Swimming')).toBeVisible();
});

test('a list grouped by tag keeps the plans of a deleted tag', async ({ app, page }) => {
  const family = new TestFamily();
  const maths = family.addTag('Maths', family.addTag('School').id);
  ['Sums', 'Tables', 'Shapes'].forEach((title) => family.addPlan({ title, tagId: maths.id }));
  family.addPlan({ title: 'Equations', tagId: family.addTag('Algebra', maths.id).id });
  const getGroupPlans = (name) => app.getByRole('group', name).getByRole('checkbox');
  await app.open('/calendar', { family });
  await app.pressButton('By time');
  await app.pressButton('By tag');
  await expect(getGroupPlans('School › Maths')).toHaveCount(3);

  await app.openFromMenu('Tags');
  await app.pressButton('Edit Maths');
  await app.pressButton('Delete');
  await app.getDialog().getByRole('button', { name: 'Confirm' }).click();
  await expect(page).toHaveURL(/\/tags$/);
  await page.goBack();
  await expect(getGroupPlans('No tag')).toHaveCount(3);
  await expect(getGroupPlans('School › Algebra')).toHaveCount(1);
});

test('the week view follows the week start', async ({ app }) => {
  const settings = { weekStart: 0, showsLunarDates: false };
  await app.open('/calendar', { family: new TestFamily({ today: '2027-01-11' }), settings });
  await app.getByRole('radio', 'Week').click();
  await expect(getGrid(app).getByRole('button')).toHaveText([
    '10',
    '11',
    '12',
    '13',
    '14',
    '15',
    '16',
  ]);
});

test('a swipe moves one month and does not select the day under it', async ({ app }) => {
  await app.open('/calendar', { family: new TestFamily({ today: '2027-01-11' }) });
  await app
    .getButton('Saturday 23 January 2027, 0 plans')
    .dragTo(app.getButton('Tuesday 19 January 2027, 0 plans'), { steps: 8 });
  await expect(app.getByRole('heading', 'Thu 11 February')).toBeVisible();
});

test('the calendar stops at its first and last months', async ({ app }) => {
  await app.open('/calendar?date=1901-01-01', { family: new TestFamily() });
  await expect(app.getButton('Previous month')).toBeDisabled();
  await app.goTo('/calendar?date=2099-12-31');
  await expect(app.getButton('Next month')).toBeDisabled();
  await expect(getGrid(app).getByRole('button').last()).toHaveAccessibleName(/31 December 2099/);
});

test('one press returns to today', async ({ app }) => {
  await app.open('/calendar?date=2040-06-01', { family: new TestFamily({ today: '2027-01-11' }) });
  await app.pressButton('Back to today');
  await expect(app.getByRole('heading', 'Today · Mon 11 January')).toBeVisible();
});

test('an invalid date in the link opens today', async ({ app }) => {
  await app.open('/calendar?date=2027-02-30', { family: new TestFamily({ today: '2027-01-11' }) });
  await expect(app.getByRole('heading', 'Today · Mon 11 January')).toBeVisible();
});
