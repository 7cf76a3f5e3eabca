import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deletePlan, findPlanDetail, movePlan } from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

const DAILY_REPEAT = { kind: 'daily', endDate: '2027-01-15' };

const getDetail = ({ snapshot, today }, planRef) => findPlanDetail(snapshot, { planRef, today });

for (const [date, expectedDate] of [
  ['2027-01-08', '2027-01-12'],
  ['2027-01-11', '2027-01-12'],
  ['2027-01-31', '2027-02-01'],
]) {
  test(`on 2027-01-11, a plan of ${date} is postponed to ${expectedDate}`, () => {
    const family = new TestFamily({ today: '2027-01-11' });
    const plan = family.addPlan({ date });
    assert.equal(getDetail(family, plan).postponedDate, expectedDate);
  });
}

test('an occurrence that is moved back to its date rejoins its series', () => {
  const family = new TestFamily();
  const [, planRef] = family.addPlans({ repeat: DAILY_REPEAT });
  family.runAction(movePlan, { planRef, date: '2027-01-13' });
  family.runAction(movePlan, { planRef, date: '2027-01-12' });
  assert.equal(getDetail(family, planRef).series.id, planRef.seriesId);
});

test('an occurrence stays detached on a date that its rule has dropped', () => {
  const family = new TestFamily();
  const [firstPlan, planRef] = family.addPlans({ repeat: DAILY_REPEAT });
  family.runAction(movePlan, { planRef, date: '2027-01-13' });
  family.runAction(deletePlan, { planRef: firstPlan, scope: 'future' });
  family.runAction(movePlan, { planRef, date: '2027-01-12' });
  assert.equal(getDetail(family, planRef).series, null);
});
