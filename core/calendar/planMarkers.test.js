import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestFamily } from '../testing/testFamily.js';
import { getPlanMarkers } from './planMarkers.js';

const getTodayMarker = ({ snapshot, memberId, today }) =>
  getPlanMarkers(snapshot, { memberId, from: today, to: today })[today];

test('a busy day counts every plan and shows three dots, distinct colours first', () => {
  const family = new TestFamily();
  const { id, color } = family.addTag('School');
  [id, id, id, null].forEach((tagId) => family.addPlan({ tagId }));
  assert.deepEqual(getTodayMarker(family), { planCount: 4, dotColors: [color, null, color] });
});

test('a tick leaves the marker equal, so that no cell renders again', () => {
  const family = new TestFamily();
  const plan = family.addPlan();
  const initialMarker = getTodayMarker(family);
  family.completePlan(plan);
  assert.deepEqual(getTodayMarker(family), initialMarker);
});
