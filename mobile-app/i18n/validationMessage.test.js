import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createInstance } from 'i18next';
import { translateValidationMessage } from './validationMessage.js';

const validation = JSON.parse(readFileSync(new URL('locales/en/validation.json', import.meta.url)));
const t = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: { validation } } },
});

test('a validation message names the limit', () => {
  const message = translateValidationMessage(t, '{"code":"tooLong","max":60}');
  assert.equal(message, 'Use at most 60 characters');
});

test('a message without a known code gives the generic text', () => {
  for (const message of ['Invalid type', '{"code":"unknown"}', 'null', '5', undefined]) {
    assert.equal(translateValidationMessage(t, message), 'Please check this');
  }
});
