import { generateFamily } from '../dev/families/generatedFamily.js';
import { TestFamily, expect, test } from './support/fixtures.js';

/** On Thursday 14 January: one of two plans done for +5, after −8 on Wednesday. */
function createFamily({ isPlus }) {
  const family = new TestFamily({ today: '2027-01-13', isPlus });
  family.addPoints(-8);
  family.setTime('2027-01-14');
  family.completePlan(family.addPlan({ points: 5 }));
  family.addPlan({ title: 'Reading' });
  return family;
}

/** Returns a set that collects each of `texts` that is ever in the page, however briefly. */
async function recordAppearances(page, texts) {
  const seenTexts = new Set();
  await page.exposeFunction('reportText', (text) => seenTexts.add(text));
  await page.addInitScript((watchedTexts) => {
    const observer = new MutationObserver(() => {
      const html = document.documentElement.innerHTML;
      watchedTexts.filter((text) => html.includes(text)).forEach((text) => window.reportText(text));
    });
    observer.observe(document, { subtree: true, childList: true, attributeFilter: ['aria-label'] });
  }, texts);
  return seenTexts;
}

const WEEK_START_EXAMPLES = [
  { weekday: 'Sunday', weekStart: 0, doneCount: 1, percent: 50 },
  { weekday: 'Monday', weekStart: 1, doneCount: 0, percent: 0 },
];

for (const { weekday, weekStart, doneCount, percent } of WEEK_START_EXAMPLES) {
  test(`the board and statistics agree on a week from ${weekday}`, async ({ app, page }) => {
    const family = new TestFamily({ today: '2027-01-10' });
    family.completePlan(family.addPlan());
    family.addPlan({ title: 'Reading', date: '2027-01-11' });
    family.setTime('2027-01-11');
    await app.open('/week', { family, settings: { weekStart } });
    await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(1);
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(doneCount);
    await app.pressButton('Stats');
    await expect(app.getByRole('group', `Completion: ${percent}%`)).toBeVisible();
  });
}

test('the free tier shows the tiles, and the charts lead to the paywall', async ({ app, page }) => {
  await app.open('/statistics', { family: createFamily({ isPlus: false }) });
  await expect(app.getByRole('group', 'Point change: −3')).toBeVisible();
  await expect(page.getByRole('slider')).toHaveCount(0);
  await app.pressButton('See Plus');
  await expect(page).toHaveURL(/\/plus\?feature=charts$/);
});

test('with Plus, a tap on a chart shows the value', async ({ app, page }) => {
  await app.open('/statistics', { family: createFamily({ isPlus: true }) });
  await expect(page.getByRole('slider')).toHaveCount(4);
  const chart = app.getByRole('slider', 'Completion rate');
  const chartBox = await chart.boundingBox();
  const pointBox = await chart.locator('circle').boundingBox();
  await chart.click({ position: { x: pointBox.x - chartBox.x, y: pointBox.y - chartBox.y } });
  await expect(app.getText('Thu 14: 50%, 1 of 2 done')).toBeVisible();
});

test("arrow keys step through a chart's values", async ({ app }) => {
  await app.open('/statistics', { family: createFamily({ isPlus: true }) });
  const chart = app.getByRole('slider', 'Points gained and lost');
  for (const expectedText of ['Mon 11: 0', 'Tue 12: 0', 'Wed 13: −8', 'Thu 14: +5']) {
    await chart.press('ArrowRight');
    await expect(chart).toHaveAttribute('aria-valuetext', expectedText);
  }
});

test('a chart can be shown as a list', async ({ app }) => {
  await app.open('/statistics', { family: createFamily({ isPlus: true }) });
  await app.pressButton('Show as a list: By tag');
  await expect(app.getByRole('list', 'By tag')).toHaveText(/No tag.*50%, 1 of 2 done/);
});

test('three years of history load without a zero or an empty state', async ({ app, page }) => {
  const family = generateFamily({
    from: '2024-01-01',
    to: '2026-12-31',
    today: '2027-01-01',
    points: 1,
    doneRate: 1,
    hasRewards: false,
  });
  const emptyTexts = [', 0 points', 'Completed: 0', 'Nothing to chart', ', 0 plans', 'A free day'];
  const seenEmptyTexts = await recordAppearances(page, emptyTexts);

  await app.open('/statistics?periodDate=2026-06-10', { family });
  await expect(page.getByRole('button', { name: ', 8768 points' })).toHaveCount(5);
  await app.getByRole('radio', 'Year').click();
  await expect(app.getByRole('group', 'Completed: 2920')).toBeVisible();
  await app.goTo('/calendar?date=2025-03-12');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(8);
  expect([...seenEmptyTexts]).toEqual([]);

  // The control: today has no plans, and the recorder does notice that.
  await app.pressButton('Back to today');
  await expect.poll(() => [...seenEmptyTexts]).toContain('A free day');
});
