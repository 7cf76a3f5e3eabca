import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

function listTagGroupSizes(family) {
  return core
    .groupPlansByTag(family.listPlanViews(), core.listTagNodes(family.snapshot))
    .map(({ tagPath, planViews }) => [tagPath.map(({ name }) => name).join('/'), planViews.length]);
}

test('tag groups follow the tree, with untagged plans last', () => {
  const family = new TestFamily();
  const school = family.addTag('School');
  const home = family.addTag('Home');
  const maths = family.addTag('Maths', school.id);
  [null, home.id, maths.id, maths.id].forEach((tagId) => family.addPlan({ tagId }));
  assert.deepEqual(listTagGroupSizes(family), [
    ['School/Maths', 2],
    ['Home', 1],
    ['', 1],
  ]);
});

test("a deleted tag's plans are grouped as untagged", () => {
  const family = new TestFamily();
  const maths = family.addTag('Maths', family.addTag('School').id);
  const algebra = family.addTag('Algebra', maths.id);
  [maths, maths, maths, algebra].forEach(({ id }) => family.addPlan({ tagId: id }));
  family.runAction(core.deleteTag, { tagId: maths.id });
  assert.deepEqual(listTagGroupSizes(family), [
    ['School/Algebra', 1],
    ['', 3],
  ]);
});

test('quadrant groups run from Q1 to Q4, whatever the times', () => {
  const family = new TestFamily();
  family.addPlan({ quadrant: 'Q4', time: '07:00' });
  family.addPlan({ quadrant: 'Q1', time: '08:00' });
  family.addPlan({ quadrant: 'Q4', time: '09:00' });
  const groups = core.groupPlansByQuadrant(family.listPlanViews());
  assert.deepEqual(
    groups.map(({ quadrant, planViews }) => [quadrant, planViews.length]),
    [
      ['Q1', 1],
      ['Q4', 2],
    ],
  );
});
