import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_SYNC_RECORD_BYTES, validateRecord } from '@plumjar/core';
import { TestFamily } from '@plumjar/core/testing/testFamily.js';
import { getRejectionCause } from './rejectionCause.js';

const tag = new TestFamily().addTag('School');

const getCause = (collection, record) =>
  getRejectionCause(validateRecord(collection, record).reason);

test('an unknown collection means that the server is outdated', () => {
  assert.equal(getCause('stickers', tag), 'serverOutdated');
});

test('a record over the size limit is too large', () => {
  assert.equal(getCause('tags', { ...tag, note: 'x'.repeat(MAX_SYNC_RECORD_BYTES) }), 'tooLarge');
});

test('a changed member is a conflict', () => {
  assert.equal(getRejectionCause('memberId: cannot change'), 'conflict');
});

test('a field that fails its schema is invalid', () => {
  assert.equal(getCause('tags', { ...tag, color: 'plum' }), 'invalid');
});

test('a reached quota means that the account is full', () => {
  assert.equal(getRejectionCause('account: has reached its storage quota'), 'accountFull');
});
