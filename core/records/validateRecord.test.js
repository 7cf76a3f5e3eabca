import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { v5 as createUuidV5 } from 'uuid';
import * as core from '../index.js';
import { TestFamily, createIdGenerator } from '../testing/testFamily.js';

const NOW = '2027-01-11T14:00:00.000Z';
const createId = createIdGenerator('validation');
const COMMON_FIELDS = { id: createId(), createdAt: NOW, updatedAt: NOW };
const PLAN = { ...COMMON_FIELDS, memberId: createId(), date: '2027-01-11', title: 'Piano' };

const validatePlan = (fields) => core.validateRecord('plans', { ...PLAN, ...fields });

function createFamilyRecords() {
  const family = new TestFamily();
  const tag = family.addTag('School');
  const plan = family.addPlan({ tagId: tag.id, repeat: { kind: 'daily', endDate: '2027-01-12' } });
  family.completePlan(plan);
  family.addPoints(30);
  family.redeemGift(family.addGift());
  return JSON.parse(JSON.stringify(core.getAllRecords(family.snapshot)));
}

test('records written by actions pass unchanged', () => {
  for (const { collection, record } of core.flattenRecordSet(createFamilyRecords())) {
    assert.deepEqual(core.validateRecord(collection, record), { record });
  }
});

test('null and absent optional fields get the same defaults', () => {
  const defaults = {
    deleted: false,
    quadrant: 'Q4',
    points: 0,
    penalty: 0,
    notes: '',
    reminderTimes: [],
  };
  const nullFields = Object.fromEntries(Object.keys(defaults).map((name) => [name, null]));
  assert.deepEqual(validatePlan({}).record, { ...PLAN, ...defaults });
  assert.deepEqual(validatePlan(nullFields).record, { ...PLAN, ...defaults });
});

test('a timestamp with an offset is converted to UTC', () => {
  assert.equal(validatePlan({ updatedAt: '2027-01-11T22:00:00+08:00' }).record.updatedAt, NOW);
});

test('a timestamp on a leap day is valid', () => {
  assert.equal(validatePlan({ updatedAt: '2028-02-29T23:59:59.999Z' }).reason, undefined);
});

test('an id is converted to lower case', () => {
  assert.equal(validatePlan({ id: PLAN.id.toUpperCase() }).record.id, PLAN.id);
});

test('an emoji counts as one character', () => {
  assert.equal(validatePlan({ title: '🎹'.repeat(60) }).reason, undefined);
  assert.equal(
    validatePlan({ title: '🎹'.repeat(61) }).reason,
    'title: expected at most 60 characters',
  );
});

const INVALID_PLAN_FIELDS = [
  ['a missing title', { title: undefined }, /^title: is missing/],
  ['a blank title', { title: '  ' }, /^title: expected a non-empty string/],
  ['fractional points', { points: 1.5 }, /^points: expected an integer from 0 to 999/],
  ['a date that does not exist', { date: '2027-02-29' }, /^date: expected a YYYY-MM-DD date/],
  ['a timestamp on 30 February', { updatedAt: '2027-02-30T10:00:00.000Z' }, /^updatedAt: expected/],
  ['a timestamp without a zone', { updatedAt: '2027-01-11T10:00:00' }, /^updatedAt: expected/],
  ['an invalid list item', { reminderTimes: ['25:00'] }, /^reminderTimes.0: expected an HH:mm/],
  ['a NUL in an unknown field', { newField: { text: '\0' } }, /^record: contains a NUL/],
  ['half a surrogate pair in a key', { newField: { '\ud83d': 1 } }, /unpaired surrogate/],
  ['too many UTF-8 bytes', { newField: '琴'.repeat(50_000) }, /^record: is larger than/],
];

for (const [description, fields, expectedReason] of INVALID_PLAN_FIELDS) {
  test(`a plan with ${description} is invalid`, () => {
    assert.match(validatePlan(fields).reason, expectedReason);
  });
}

test('a reason does not quote the value', () => {
  assert.doesNotMatch(validatePlan({ quadrant: 'private' }).reason, /private/);
});

test("a plan state is valid only with the id derived from its plan's", () => {
  const state = { ...COMMON_FIELDS, planId: PLAN.id, memberId: PLAN.memberId, status: 'done' };
  const validateState = (id) => core.validateRecord('planStates', { ...state, id });
  assert.equal(validateState(createUuidV5('state', PLAN.id)).reason, undefined);
  assert.match(validateState(createId()).reason, /^id: expected the UUID v5/);
});

test('the largest allowed image fits the record size limit', () => {
  const data = Buffer.alloc(core.LIMITS.imageBytes).toString('base64');
  const image = { ...COMMON_FIELDS, mimeType: 'image/jpeg', data };
  assert.equal(core.validateRecord('images', image).reason, undefined);
});

test('a record set is split into valid records and rejections', () => {
  assert.deepEqual(core.validateRecordSet({ plans: [PLAN, 7], toString: [{ id: 'other' }] }), {
    records: { plans: [validatePlan({}).record] },
    rejected: [
      { id: null, reason: 'record: expected Object' },
      { id: 'other', reason: 'collection: is unknown' },
    ],
  });
});

test('any JSON value in any field gives a reason or a record that stays valid', () => {
  const fields = core
    .flattenRecordSet(createFamilyRecords())
    .flatMap((entry) => Object.keys(entry.record).map((fieldName) => ({ ...entry, fieldName })));
  const property = fc.property(fc.constantFrom(...fields), fc.jsonValue(), (field, value) => {
    const input = { ...field.record, [field.fieldName]: value };
    const { record, reason } = core.validateRecord(field.collection, input);
    if (record) assert.deepEqual(core.validateRecord(field.collection, record), { record });
    else assert.match(reason, /^[\w.]+: (is|expected|contains) /);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
