import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

const getUpcoming = ({ snapshot, now }, mutedMemberIds = []) =>
  core.getUpcomingReminders(snapshot, { now, mutedMemberIds });

const listTimes = (family) => getUpcoming(family).reminders.map(({ time }) => time);

const toTimestamp = (date, time) => core.toInstant(date, time).toISOString();

const addDailyPlans = (family, startDate, endDate, reminderTimes) =>
  family.addPlans({
    date: startDate,
    repeat: { kind: 'daily', startDate, endDate },
    reminderTimes,
  });

test('a reminder keeps its wall-clock time across a daylight saving change', () => {
  const family = new TestFamily();
  addDailyPlans(family, '2027-03-13', '2027-03-15', ['07:30']);
  assert.deepEqual(listTimes(family), [
    '2027-03-13T12:30:00.000Z',
    '2027-03-14T11:30:00.000Z',
    '2027-03-15T11:30:00.000Z',
  ]);
});

test('only future reminders are listed', () => {
  const family = new TestFamily();
  family.addPlan({ reminderTimes: ['08:00', '12:00', '18:00'] });
  family.setTime('2027-01-11', '12:00');
  assert.deepEqual(listTimes(family), [toTimestamp('2027-01-11', '18:00')]);
});

test('the reminders of all members are in one chronological order', () => {
  const family = new TestFamily();
  family.addPlan({ reminderTimes: ['17:00', '19:00'] });
  family.addPlan({ memberId: family.addMember('Mia').id, reminderTimes: ['18:00'] });
  const names = getUpcoming(family).reminders.map(({ member }) => member.name);
  assert.deepEqual(names, ['Lee', 'Mia', 'Lee']);
});

test('exactly 60 reminders leave none over', () => {
  const family = new TestFamily();
  addDailyPlans(family, '2027-04-01', '2027-04-30', ['07:00', '19:00']);
  const { reminders, hasMore } = getUpcoming(family);
  assert.deepEqual([reminders.length, hasMore], [60, false]);
});

test('a 61st reminder in a later month is reported as left over', () => {
  const family = new TestFamily();
  addDailyPlans(family, '2027-04-01', '2027-04-30', ['07:00', '19:00']);
  family.addPlan({ date: '2027-09-01', reminderTimes: ['07:00'] });
  const { reminders, hasMore } = getUpcoming(family);
  assert.deepEqual([reminders.length, hasMore], [60, true]);
});

test('a plan that was moved out of a past month has its reminder on the new date', () => {
  const family = new TestFamily();
  const planRef = family.addPlan({ date: '2026-11-02', reminderTimes: ['18:00'] });
  family.runAction(core.movePlan, { planRef, date: '2027-06-01' });
  assert.deepEqual(listTimes(family), [toTimestamp('2027-06-01', '18:00')]);
});

test('neither past months nor months beyond the limit have to be loaded', () => {
  const family = new TestFamily();
  addDailyPlans(family, '2026-10-01', '2027-06-30', ['10:00', '19:00']);
  const { memberId, snapshot, now } = family;
  const loadedKeys = [
    core.FAMILY_SHARD_KEY,
    core.getMonthShardKey({ memberId, homeMonth: '2027-01' }),
    core.getMonthShardKey({ memberId, homeMonth: '2027-02' }),
  ];
  const shards = Object.fromEntries(loadedKeys.map((key) => [key, snapshot.shards[key]]));
  assert.equal(listTimes({ snapshot: { ...snapshot, shards }, now }).length, 60);
});

function requestApproval(family, planRef) {
  family.isLocked = true;
  family.completePlan(planRef);
}

const SILENCING_CHANGES = {
  'a done plan': (family, planRef) => family.completePlan(planRef),
  'a not-done plan': (family, planRef) => family.runAction(core.markPlanNotDone, { planRef }),
  'a deleted plan': (family, planRef) => family.runAction(core.deletePlan, { planRef }),
  'a skipped plan': (family, planRef) =>
    family.runAction(core.setPlanSkipped, { planRef, isSkipped: true }),
  'a plan that waits for approval': requestApproval,
  'an excused day': (family, { memberId, date }) =>
    family.runAction(core.createExcuses, {
      draft: { memberIds: [memberId], from: date, to: date },
    }),
  'an archived member': (family, { memberId }) =>
    family.runAction(core.archiveMember, { memberId }),
  'a deleted member': (family, { memberId }) => family.runAction(core.deleteMember, { memberId }),
};

for (const [subject, applyChange] of Object.entries(SILENCING_CHANGES)) {
  test(`${subject} has no reminders`, () => {
    const family = new TestFamily();
    const plan = family.addPlan({ reminderTimes: ['18:00'], needsApproval: true });
    assert.equal(listTimes(family).length, 1);
    applyChange(family, plan);
    assert.deepEqual(listTimes(family), []);
  });
}

test('muting a member leaves the reminders of the others', () => {
  const family = new TestFamily();
  family.addPlan({ reminderTimes: ['18:00'] });
  family.addPlan({ memberId: family.addMember('Mia').id, reminderTimes: ['18:00'] });
  const names = getUpcoming(family, [family.memberId]).reminders.map(({ member }) => member.name);
  assert.deepEqual(names, ['Mia']);
});

function isDelayedAt({ snapshot }, planRef, localTime) {
  const reminder = { planRef, time: toTimestamp(planRef.date, '18:00') };
  const now = toTimestamp(planRef.date, localTime);
  return core.isReminderDelayed(snapshot, reminder, { now, mutedMemberIds: [] });
}

test('an undelivered reminder counts as delayed for one hour from its time', () => {
  const family = new TestFamily();
  const plan = family.addPlan({ reminderTimes: ['18:00'] });
  const localTimes = ['17:59', '18:00', '19:00', '19:01'];
  const delayedTimes = localTimes.filter((localTime) => isDelayedAt(family, plan, localTime));
  assert.deepEqual(delayedTimes, ['18:00', '19:00']);
});

test('the undelivered reminder of a done plan does not count as delayed', () => {
  const family = new TestFamily();
  const plan = family.addPlan({ reminderTimes: ['18:00'] });
  family.completePlan(plan);
  assert.equal(isDelayedAt(family, plan, '18:05'), false);
});
