import { TestFamily, expect, test } from './support/fixtures.js';
import { addPlan, completeFirstRun, getPlanRow, reloadAt } from './support/planSteps.js';

const MONDAY = 'Monday 11 January';
const TUESDAY = 'Tuesday 12 January';
const THREE_DAY_REPEAT = { kind: 'daily', endDate: '2027-01-13' };

function createFamily(planFields) {
  const family = new TestFamily();
  const [plan] = family.addPlans({ title: 'Piano', points: 5, ...planFields });
  return { family, plan };
}

function createFamilyWithWaitingPlan() {
  const { family, plan } = createFamily({ needsApproval: true });
  family.isLocked = true;
  family.completePlan(plan);
  return family;
}

async function openDetail(app, family, dayName = MONDAY) {
  await app.open('/week', { family });
  await getPlanRow(app, dayName, 'Piano').click();
}

test('a tick and its undo each change the balance and write a ledger entry', async ({ app }) => {
  await completeFirstRun(app);
  await addPlan(app, { Title: 'Piano', Points: '5' });
  await app.getByRole('checkbox', 'Piano').click();
  await expect(app.getButton('Lee, 5 points')).toBeVisible();

  await reloadAt(app, '/week');
  await expect(app.getByRole('checkbox', 'Piano')).toBeChecked();
  await app.getByRole('checkbox', 'Piano').click();
  await expect(app.getButton('Lee, 0 points')).toBeVisible();

  await app.goTo('/ledger');
  await expect(app.getByRole('group', /^Piano, Plan done, \+5, balance 5/)).toBeVisible();
  await expect(app.getByRole('group', /^Piano, Tick undone, −5, balance 0/)).toBeVisible();
});

test('marking a plan not done deducts its penalty', async ({ app }) => {
  await completeFirstRun(app);
  await addPlan(app, { Title: 'Reading', Points: '10' });
  await app.getByRole('checkbox', 'Reading').click();
  await addPlan(app, { Title: 'Piano', Penalty: '3' });
  await app.pressButton('Open Piano');
  await app.pressButton('Mark not done');
  await expect(app.getButton('Lee, 7 points')).toBeVisible();

  await reloadAt(app, '/week');
  await expect(app.getButton('Lee, 7 points')).toBeVisible();
  await expect(app.getByRole('group', MONDAY)).toContainText('1 not done');
});

test('deleting this and future plans warns, and takes back the points', async ({ app }) => {
  const { family } = createFamily({ repeat: THREE_DAY_REPEAT });
  family.completePlan(family.listPlanViews()[1].plan);
  await openDetail(app, family, TUESDAY);
  await app.pressButton('Delete');
  await expect(app.getDialog()).toContainText('The 5 points it earned will be taken back.');
  await app.pressButton('This and future');
  await expect(app.getButton('Lee, 0 points')).toBeVisible();
  await expect(app.getButton('Open Piano')).toHaveCount(1);
});

test('a skip is stored and can be withdrawn', async ({ app }) => {
  await openDetail(app, createFamily().family);
  await app.pressButton('Skip');
  await expect(app.getButton('Open Piano')).toContainText('Skipped');

  await reloadAt(app, '/week');
  await app.pressButton('Open Piano');
  await app.pressButton('Don’t skip');
  await expect(app.getText('Pending')).toBeVisible();
});

test('a move to tomorrow can be undone', async ({ app }) => {
  await openDetail(app, createFamily().family);
  await app.pressButton('Move to tomorrow');
  await expect(getPlanRow(app, TUESDAY, 'Piano')).toBeVisible();
  await app.pressButton('Undo');
  await expect(getPlanRow(app, MONDAY, 'Piano')).toBeVisible();
});

test('approving a waiting plan pays its points', async ({ app }) => {
  await openDetail(app, createFamilyWithWaitingPlan());
  await app.pressButton('Approve');
  await expect(app.getButton('Lee, 5 points')).toBeVisible();
});

test('the board extends every ending series at once', async ({ app }) => {
  const { family } = createFamily({ repeat: THREE_DAY_REPEAT });
  family.addPlans({ title: 'Reading', repeat: THREE_DAY_REPEAT });
  await app.open('/week', { family });
  await app.pressButton('2 repeats are ending. Extend them?');
  await app.pressButton('Extend all');
  await expect(app.getText('Extended 2 repeats')).toBeVisible();

  await reloadAt(app, '/week');
  await expect(app.getByRole('group', 'Sunday 17 January').getByRole('checkbox')).toHaveCount(2);
});

test('a link to a missing plan leads back to the board', async ({ app }) => {
  const { family } = createFamily();
  await app.open(`/plans/${family.memberId}/2027-01/unknown`, { family });
  await app.pressButton('Go back');
  await expect(app.getButton('Open Piano')).toBeVisible();
});
