// Records in forms that the app never writes, but that another client or a person may.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

const ID = '00000000-0000-0000-0000-000000000001';
const INLINE_IMAGE = `data:image/png;base64,${'A'.repeat(100)}`;

function importRecord(collection, fields) {
  const family = new TestFamily();
  const input = { id: ID, createdAt: family.now, updatedAt: family.now, ...fields };
  const { record, reason } = core.validateRecord(collection, input);
  assert.equal(reason, undefined);
  family.snapshot = core.applyRemoteRecords(family.snapshot, { [collection]: [record] });
  return { family, record };
}

function countAppliedPlans(repeat) {
  const items = [{ title: 'Piano', repeat }];
  const { family, record: template } = importRecord('templates', { name: 'Music', items });
  const draft = { memberIds: [family.memberId], startDate: family.today };
  const application = { template, draft, weekStart: 1, region: null };
  return family.runAction(core.applyTemplate, application).plans.length;
}

function findAvatarUri(avatarValue) {
  const fields = { name: 'Mia', avatarType: 'image', avatarValue };
  const { family, record } = importRecord('members', fields);
  return core.findImageUri(family.snapshot, core.getAvatarImageId(record));
}

test('an id needs no UUID version', () => {
  assert.equal(importRecord('tags', { name: 'School', color: '#3498DB' }).record.id, ID);
});

test('a template repeat of kind none needs no dates', () => {
  assert.equal(countAppliedPlans({ kind: 'none', startDate: null, endDate: null }), 1);
});

test('a daily template repeat without dates runs for four weeks', () => {
  assert.equal(countAppliedPlans({ kind: 'daily' }), 28);
});

test('an avatar may be a data URI', () => {
  assert.equal(findAvatarUri(INLINE_IMAGE), INLINE_IMAGE);
});

test('an avatar that is a URL is not shown', () => {
  assert.equal(findAvatarUri('https://example.com/mia.png'), null);
});

test("a data URI in a gift's icon becomes its photo", () => {
  const fields = { memberId: ID, name: 'Film', cost: 25, icon: INLINE_IMAGE };
  const { family, record } = importRecord('gifts', fields);
  assert.equal(record.icon, null);
  assert.equal(core.findImageUri(family.snapshot, record.imageId), INLINE_IMAGE);
});
