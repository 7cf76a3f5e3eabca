import { TestFamily, expect, test } from './support/fixtures.js';

const DENIED_MESSAGE = 'Reminders can’t ring: notifications are off.';

/** Headless Chromium can neither prompt nor display, so this class records what it is given. */
function installNotificationRecorder({ permission, promptResult }) {
  window.shownNotifications = [];
  window.Notification = class extends EventTarget {
    static permission = permission;

    static async requestPermission() {
      this.permission = promptResult;
    }

    constructor(title) {
      super();
      this.title = title;
      window.shownNotifications.push(this);
    }

    close() {}
  };
}

async function openWithReminders(app, path, { permission = 'granted', promptResult, plan } = {}) {
  const family = new TestFamily();
  family.addPlan({ reminderTimes: ['18:00', '19:00'], ...plan });
  await app.page.addInitScript(installNotificationRecorder, { permission, promptResult });
  await app.open(path, { family });
  await app.page.getByRole('button').first().waitFor();
}

/** Lets the scheduling job run first. */
async function advanceHours(page, hourCount) {
  await page.clock.runFor(1000);
  await page.clock.fastForward(hourCount * 60 * 60 * 1000);
}

const listShownTitles = (page) =>
  page.evaluate(() => window.shownNotifications.map(({ title }) => title));

test('an unticked plan notifies at both of its times', async ({ app, page }) => {
  await openWithReminders(app, '/week');
  await expect(app.getByRole('checkbox', 'Piano')).toBeVisible();
  await advanceHours(page, 8);
  expect(await listShownTitles(page)).toEqual(['Lee: Piano', 'Lee: Piano']);
});

test('a ticked plan notifies at neither of its times', async ({ app, page }) => {
  await openWithReminders(app, '/week');
  await advanceHours(page, 1);
  await app.getByRole('checkbox', 'Piano').click();
  await expect(page.getByLabel('Lee, 5 points')).toBeVisible();
  await advanceHours(page, 7);
  expect(await listShownTitles(page)).toEqual([]);
});

test('a click on a notification opens its plan', async ({ app, page }) => {
  await openWithReminders(app, '/week');
  await expect(app.getByRole('checkbox', 'Piano')).toBeVisible();
  await advanceHours(page, 8);
  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')));
  await expect(app.getButton('Mark not done')).toBeVisible();
});

test("a reminder beyond setTimeout's range notifies on its day", async ({ app, page }) => {
  await openWithReminders(app, '/settings/reminders', { plan: { date: '2027-02-10' } });
  await expect(app.getText('Reminders are on')).toBeVisible();
  await advanceHours(page, 20 * 24);
  expect(await listShownTitles(page)).toEqual([]);
  await advanceHours(page, 10 * 24 + 8);
  expect(await listShownTitles(page)).toHaveLength(2);
});

test('a muted member is silent', async ({ app, page }) => {
  await openWithReminders(app, '/settings/reminders');
  await expect(app.getText('Reminders are on')).toBeVisible();
  await app.getByRole('switch', 'Lee').click();
  await expect(app.getByRole('switch', 'Lee')).not.toBeChecked();
  await advanceHours(page, 8);
  expect(await listShownTitles(page)).toEqual([]);
});

test('a refused permission keeps the reminder and shows a banner', async ({ app, page }) => {
  await openWithReminders(app, '/plans/new', {
    permission: 'default',
    promptResult: 'denied',
    plan: { reminderTimes: [] },
  });
  await app.getField('Title').fill('Reading');
  await page.getByRole('button', { name: 'Time and reminders' }).click();
  await app.pressButton('Add a reminder');
  await app.getField('Reminder 1').fill('19:30');
  await app.pressButton('Save');

  await app.getText(DENIED_MESSAGE).click();
  await expect(app.getText('Lee · Today 19:30')).toBeVisible();
});

test('a device with reminders from elsewhere offers to allow them', async ({ app, page }) => {
  await openWithReminders(app, '/week', { permission: 'default', promptResult: 'granted' });
  await app.pressButton('Let reminders ring on this device');
  await advanceHours(page, 8);
  expect(await listShownTitles(page)).toHaveLength(2);
});

test('the banner can be dismissed', async ({ app }) => {
  await openWithReminders(app, '/week', { permission: 'denied' });
  await app.pressButton('Hide this notice');
  await expect(app.getText(DENIED_MESSAGE)).toBeHidden();
});
