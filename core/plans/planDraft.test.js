import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as v from 'valibot';
import { planDraftSchema } from '../index.js';
import { buildPlanDraft } from '../testing/testFamily.js';

const parseFields = (fields) =>
  v.safeParse(
    planDraftSchema,
    buildPlanDraft({ memberId: randomUUID(), date: '2027-01-11', ...fields }),
  );

function listIssues(fields) {
  const issues = parseFields(fields).issues ?? [];
  return issues.map((issue) => ({ path: v.getDotPath(issue), ...JSON.parse(issue.message) }));
}

test('an emoji or a Chinese character counts as one character', () => {
  assert.deepEqual(listIssues({ title: '🎹琴'.repeat(30) }), []);
  assert.deepEqual(listIssues({ title: '🎹'.repeat(61) }), [
    { path: 'title', code: 'tooLong', max: 60 },
  ]);
});

test('spaces at the ends are trimmed', () => {
  assert.equal(parseFields({ title: '\u3000Piano ' }).output.title, 'Piano');
});

test('a title of only spaces is missing', () => {
  assert.deepEqual(listIssues({ title: '  ' }), [{ path: 'title', code: 'required' }]);
});

test('number fields accept full-width digits', () => {
  assert.equal(parseFields({ points: ' １２ ' }).output.points, 12);
});

for (const points of ['1000', '-1', '1.5', '1,5', '', 'five', '1e2']) {
  test(`points "${points}" are refused with the range`, () => {
    assert.deepEqual(listIssues({ points }), [
      { path: 'points', code: 'integerRange', min: 0, max: 999 },
    ]);
  });
}

test('an end date before the start date is refused', () => {
  const issues = listIssues({ repeat: { kind: 'daily', endDate: '2027-01-10' } });
  assert.deepEqual(issues, [{ path: 'repeat.endDate', code: 'endBeforeStart' }]);
});

test('a rule that matches no day is refused', () => {
  const repeat = {
    kind: 'monthDays',
    monthDays: [31],
    startDate: '2027-02-01',
    endDate: '2027-02-28',
  };
  assert.deepEqual(listIssues({ repeat }), [{ path: 'repeat.endDate', code: 'noMatchingDay' }]);
});

test('a weekday rule needs a weekday', () => {
  const issues = listIssues({ repeat: { kind: 'weekdays', weekdays: [] } });
  assert.deepEqual(issues, [{ path: 'repeat.weekdays', code: 'chooseDay' }]);
});

test('hidden repeat fields do not block a single plan', () => {
  assert.deepEqual(listIssues({ repeat: { kind: 'none', endDate: '' } }), []);
});
