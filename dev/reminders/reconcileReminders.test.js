// The real store, sync engine and reconciliation, with the in-memory Notifier and its fake clock.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '@plumjar/core';
import { reconcileReminders } from '@plumjar/mobile-app/features/reminders/services/reconcileReminders.js';
import { createMemoryNotifier } from '../standIns/memoryNotifier.js';
import { createTestBackend } from '../sync/testing/testBackends.js';
import { TestDevice, syncDevices } from '../sync/testing/testDevice.js';
import { t } from './translate.js';

const TODAY = '2027-02-01';

const toTimestamp = (date, time) => core.toInstant(date, time).toISOString();

class ReminderDevice extends TestDevice {
  notifier = createMemoryNotifier({ startTime: core.toInstant(TODAY, '06:00') });

  advanceClockTo(date, time) {
    this.notifier.advanceClockTo(core.toInstant(date, time));
  }

  /** Resolves to the pending notifications afterwards. */
  async updateReminders(now = this.notifier.getCurrentTime().toISOString()) {
    const { notifier, familyStore } = this;
    await reconcileReminders({ notifier, familyStore, t }, { now, mutedMemberIds: [] });
    return notifier.listPending();
  }

  async editPlan(planRef, fields) {
    const draft = await this.runQuery(core.findPlanDraft, { planRef, weekStart: 1, region: 'CN' });
    await this.runAction(core.updatePlan, { planRef, draft: { ...draft, ...fields } });
  }
}

/** By default, Lee's plan is today, with reminders at 18:00 and 19:00. */
async function createPhoneWithPlan(fields) {
  const phone = await new ReminderDevice(createTestBackend(), 'phone').launchApp();
  await phone.signIn();
  const lee = await phone.addMember('Lee');
  const plan = await phone.addPlan(lee, {
    date: TODAY,
    reminderTimes: ['18:00', '19:00'],
    ...fields,
  });
  return { phone, plan };
}

const LONG_SERIES = {
  repeat: { kind: 'daily', startDate: TODAY, endDate: '2027-05-01' },
  reminderTimes: ['07:00', '19:00'],
};

const listTimes = (notifications) => notifications.map(({ time }) => time);

test('an unticked plan notifies at both of its times', async () => {
  const { phone } = await createPhoneWithPlan();
  await phone.updateReminders();
  phone.advanceClockTo(TODAY, '20:00');
  assert.deepEqual(listTimes(phone.notifier.deliveredNotifications), [
    toTimestamp(TODAY, '18:00'),
    toTimestamp(TODAY, '19:00'),
  ]);
});

test('a done plan notifies at neither of its times', async () => {
  const { phone, plan } = await createPhoneWithPlan();
  await phone.updateReminders();
  await phone.completePlan(plan);
  await phone.updateReminders();
  phone.advanceClockTo(TODAY, '20:00');
  assert.deepEqual(phone.notifier.deliveredNotifications, []);
});

test('a notification names the member and the plan', async () => {
  const { phone, plan } = await createPhoneWithPlan({ time: '19:15' });
  const [{ content }] = await phone.updateReminders();
  assert.deepEqual(content, {
    title: 'Lee: Piano',
    body: 'Planned for 19:15. Worth 5 points.',
    planRef: core.getPlanRef(plan),
  });
});

test('a renamed plan replaces its notifications', async () => {
  const { phone, plan } = await createPhoneWithPlan();
  await phone.updateReminders();
  await phone.editPlan(plan, { title: 'Violin' });
  const titles = (await phone.updateReminders()).map(({ content }) => content.title);
  assert.deepEqual(titles, ['Lee: Violin', 'Lee: Violin']);
});

test('a reminder moves to the new time zone', async (context) => {
  const { phone } = await createPhoneWithPlan({ date: '2027-02-10', reminderTimes: ['20:00'] });
  await phone.updateReminders();

  const originalZone = process.env.TZ;
  context.after(() => (process.env.TZ = originalZone));
  process.env.TZ = 'America/Los_Angeles';
  phone.advanceClockTo('2027-02-09', '12:00');
  assert.deepEqual(listTimes(await phone.updateReminders()), ['2027-02-11T04:00:00.000Z']);
});

test('reminders follow a tick and its undo on another device', async () => {
  const { phone, plan } = await createPhoneWithPlan();
  const tablet = await new ReminderDevice(phone.backend, 'tablet').launchApp();
  await tablet.signIn();
  await syncDevices(phone, tablet);
  assert.equal((await tablet.updateReminders()).length, 2);

  tablet.advanceClockTo(TODAY, '17:00');
  await phone.completePlan(plan);
  await syncDevices(phone, tablet);
  assert.deepEqual(await tablet.updateReminders(), []);

  tablet.advanceClockTo(TODAY, '18:30');
  await phone.runAction(core.reopenPlan, { planRef: plan });
  await syncDevices(phone, tablet);
  assert.deepEqual(listTimes(await tablet.updateReminders()), [toTimestamp(TODAY, '19:00')]);
});

test('an edit cancels the reminders that it removes', async () => {
  const { phone, plan } = await createPhoneWithPlan({ reminderTimes: ['08:00', '18:00'] });
  await phone.updateReminders();
  await phone.editPlan(plan, { reminderTimes: ['09:00'] });
  assert.deepEqual(listTimes(await phone.updateReminders()), [toTimestamp(TODAY, '09:00')]);
});

test('deleting a member cancels their reminders', async () => {
  const { phone, plan } = await createPhoneWithPlan();
  await phone.updateReminders();
  await phone.runAction(core.deleteMember, { memberId: plan.memberId });
  assert.deepEqual(await phone.updateReminders(), []);
});

test('a long series is refilled to 60 reminders when the app reopens', async () => {
  const { phone } = await createPhoneWithPlan(LONG_SERIES);
  const firstTimes = listTimes(await phone.updateReminders());
  assert.deepEqual(
    [firstTimes.length, firstTimes.at(-1)],
    [60, toTimestamp('2027-03-02', '19:00')],
  );

  phone.advanceClockTo('2027-02-11', '06:00');
  const laterTimes = listTimes(await phone.updateReminders());
  assert.deepEqual(
    [laterTimes.length, laterTimes.at(-1)],
    [60, toTimestamp('2027-03-12', '19:00')],
  );
});

test('after a refill, only the 60th notification asks to open the app', async () => {
  const { phone } = await createPhoneWithPlan(LONG_SERIES);
  await phone.updateReminders();
  phone.advanceClockTo('2027-02-11', '06:00');
  const notifications = await phone.updateReminders();
  const firstIndex = notifications.findIndex(({ content }) =>
    content.body.includes('Open Plumjar'),
  );
  assert.equal(firstIndex, 59);
});

test('only the notifications that differ are touched', async (context) => {
  const { phone, plan } = await createPhoneWithPlan();
  const [, removedNotification] = await phone.updateReminders();
  const schedule = context.mock.method(phone.notifier, 'schedule');
  const cancel = context.mock.method(phone.notifier, 'cancel');

  await phone.editPlan(plan, { reminderTimes: ['18:00', '20:00'] });
  await phone.updateReminders();
  assert.equal(schedule.mock.callCount(), 1);
  assert.deepEqual(cancel.mock.calls[0].arguments, [[removedNotification.id]]);
});

test('a notification that the system delivers late is not cancelled', async () => {
  const { phone } = await createPhoneWithPlan();
  await phone.updateReminders();
  assert.equal((await phone.updateReminders(toTimestamp(TODAY, '18:10'))).length, 2);
});

test('a failed call spares the other reminders, and the next run repairs it', async (context) => {
  const { phone } = await createPhoneWithPlan();
  context.mock.method(phone.notifier, 'schedule', () => Promise.reject(new Error('Busy')), {
    times: 1,
  });
  await assert.rejects(phone.updateReminders(), /Busy/);
  assert.equal((await phone.notifier.listPending()).length, 1);
  assert.equal((await phone.updateReminders()).length, 2);
});

test('reminders are scheduled only once the permission is granted', async () => {
  const { phone } = await createPhoneWithPlan();
  const startTime = core.toInstant(TODAY, '06:00');
  phone.notifier = createMemoryNotifier({ startTime, permission: 'undetermined' });
  assert.deepEqual(await phone.updateReminders(), []);
  await phone.notifier.requestPermission();
  assert.equal((await phone.updateReminders()).length, 2);
});
