import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stepInteger } from './stepInteger.js';

const INCREMENT = { step: 1, min: -999, max: 999 };

test('stepInteger reads full-width digits', () => {
  assert.equal(stepInteger('１２', INCREMENT), '13');
});

test('stepInteger reads ASCII, full-width and typographic minus signs', () => {
  assert.deepEqual(
    ['-5', '－5', '−5'].map((text) => stepInteger(text, INCREMENT)),
    ['-4', '-4', '-4'],
  );
});

test('stepInteger counts empty or non-numeric text as 0', () => {
  assert.deepEqual(
    ['', 'five'].map((text) => stepInteger(text, INCREMENT)),
    ['1', '1'],
  );
});

test('stepInteger stays between min and max', () => {
  assert.deepEqual(
    ['999', '5000', '-5000'].map((text) => stepInteger(text, INCREMENT)),
    ['999', '999', '-999'],
  );
});
