import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

function createTagChain() {
  const family = new TestFamily();
  const school = family.addTag('School');
  const maths = family.addTag('Maths', school.id);
  const algebra = family.addTag('Algebra', maths.id);
  return { family, school, maths, algebra };
}

/** Each tag's name, with one dash for each ancestor. */
const describeTree = (snapshot) =>
  core
    .listTagNodes(snapshot)
    .map(({ tag, ancestorIds }) => '-'.repeat(ancestorIds.length) + tag.name);

test('deleting a tag moves its children up a level', () => {
  const { family, maths } = createTagChain();
  family.runAction(core.deleteTag, { tagId: maths.id });
  assert.deepEqual(describeTree(family.snapshot), ['School', '-Algebra']);
});

test('deleting a tag leaves its plans visible and untagged', () => {
  const { family, maths } = createTagChain();
  Array.from({ length: 3 }, () => family.addPlan({ tagId: maths.id }));
  family.runAction(core.deleteTag, { tagId: maths.id });
  assert.deepEqual(
    family.listPlanViews().map(({ plan }) => core.findTag(family.snapshot, plan.tagId)),
    [null, null, null],
  );
});

test('a tag cannot move under itself or a descendant', () => {
  const { family, school, algebra } = createTagChain();
  for (const parentId of [school.id, algebra.id]) {
    const { refusal } = family.tryAction(core.updateTag, {
      tagId: school.id,
      draft: { ...school, parentId },
    });
    assert.equal(refusal.code, 'tagCycle');
  }
});

test('siblings can be reordered', () => {
  const { family, school } = createTagChain();
  const home = family.addTag('Home');
  family.runAction(core.reorderTags, { parentId: null, tagIds: [home.id, school.id] });
  assert.deepEqual(describeTree(family.snapshot), ['Home', 'School', '-Maths', '--Algebra']);
});

test('when moves from two devices form a cycle, the later move stands', () => {
  const family = new TestFamily();
  const [home, school] = [family.addTag('Home'), family.addTag('School')];
  const snapshot = core.applyRemoteRecords(family.snapshot, {
    tags: [
      { ...home, parentId: school.id, updatedAt: '2027-02-02T00:00:00.000Z' },
      { ...school, parentId: home.id, updatedAt: '2027-02-01T00:00:00.000Z' },
    ],
  });
  assert.deepEqual(describeTree(snapshot), ['School', '-Home']);
});

test('only tags with a sibling are listed for reordering', () => {
  const { family, school, maths } = createTagChain();
  const english = family.addTag('English', school.id);
  assert.deepEqual(core.listTagSiblingGroups(family.snapshot), [
    { parent: school, tags: [maths, english] },
  ]);
});

test('the node of a tag whose parent is deleted names the grandparent', () => {
  const { family, school, maths, algebra } = createTagChain();
  family.runAction(core.deleteTag, { tagId: maths.id });
  assert.equal(core.findTagNode(family.snapshot, algebra.id).parentId, school.id);
});
