import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { COLOR_SCHEMES, PALETTE } from '../constants/index.js';

const APP_DIRECTORY = join(import.meta.dirname, '..');
const LOCALES_DIRECTORY = join(import.meta.dirname, 'locales');
const GENERATED_DIRECTORIES = new Set(['node_modules', 'dist', '.expo', 'ios', 'android']);
const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listFeatureNames(language) {
  return readdirSync(join(LOCALES_DIRECTORY, language))
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => basename(fileName, '.json'));
}

function flattenMessages(value, key) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenMessages(child, `${key}.${name}`));
}

function readMessages(language) {
  return new Map(
    listFeatureNames(language).flatMap((feature) => {
      const json = readFileSync(join(LOCALES_DIRECTORY, language, `${feature}.json`), 'utf8');
      return flattenMessages(JSON.parse(json), feature);
    }),
  );
}

function listSourceFiles(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const path = join(directory, entry.name);
    if (entry.isDirectory())
      return GENERATED_DIRECTORIES.has(entry.name) ? [] : listSourceFiles(path);
    return /(?<!\.test)\.jsx?$/.test(entry.name) ? [path] : [];
  });
}

const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map(([, capture]) => capture);
const findPlaceholders = (message) => new Set(findCaptures(message, /{{\s*(\w+)/g));

const english = readMessages('en');
const chinese = readMessages('zh');

// Without Intl.PluralRules, as on Hermes, i18next selects `_one` for a count of 1 in any language.
// A Chinese message without that form would fall back to English.
test('English and Chinese have the same keys, including plural forms', () => {
  assert.deepEqual([...chinese.keys()].sort(), [...english.keys()].sort());
});

test('every plural message has a singular and a plural form', () => {
  const missingKeys = [...english.keys()]
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => ['_one', '_other'].map((suffix) => key.replace(PLURAL_SUFFIX, suffix)))
    .filter((key) => !english.has(key));
  assert.deepEqual(missingKeys, []);
});

test('a message has the same placeholders in both languages', () => {
  for (const [key, message] of english) {
    assert.deepEqual(findPlaceholders(chinese.get(key) ?? ''), findPlaceholders(message), key);
  }
});

test('every literal key in the source has a message', () => {
  const missingKeys = listSourceFiles(APP_DIRECTORY)
    .flatMap((path) => findCaptures(readFileSync(path, 'utf8'), /\bt\(\s*'([^']+)'/g))
    .filter((key) => !english.has(key) && !english.has(`${key}_other`));
  assert.deepEqual(missingKeys, []);
});

test('every colour scheme and palette colour has a name', () => {
  const keys = [
    ...COLOR_SCHEMES.map(({ id }) => `schemes.${id}`),
    ...PALETTE.map(({ id }) => `colors.${id}`),
  ];
  const missingKeys = keys.filter((key) => !english.has(key));
  assert.deepEqual(missingKeys, []);
});

for (const language of ['en', 'zh']) {
  test(`locales/${language}/index.js exports every file under its own name`, () => {
    const source = readFileSync(join(LOCALES_DIRECTORY, language, 'index.js'), 'utf8');
    const exportedNames = findCaptures(source, /default as (\w+) } from '\.\/\1\.json'/g);
    assert.deepEqual(exportedNames.sort(), listFeatureNames(language).sort());
  });
}
