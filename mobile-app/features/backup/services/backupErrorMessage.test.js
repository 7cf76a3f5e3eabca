import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createExportLocale } from '../testing/exportLocale.js';
import { getBackupErrorMessage } from './backupErrorMessage.js';

function getMessage(language, fault) {
  const error = { code: 'invalidRecord', params: { collection: 'plans', number: 2, fault } };
  return getBackupErrorMessage(createExportLocale(language).t, error);
}

test("an invalid record's fault is in the user's language", () => {
  assert.match(getMessage('zh', { field: 'title', code: 'tooLong', max: 60 }), /超过了 60 个字/);
});

test('a fault without a text of its own still names its field', () => {
  assert.match(getMessage('en', { field: 'tagId', code: 'invalidId' }), /“tagId” has a value/);
});
