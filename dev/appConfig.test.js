import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';

const { getConfig } = createRequire(import.meta.url)('expo/config');

// getConfig loads every config plugin, and throws if one cannot be resolved.
const devProject = getConfig(import.meta.dirname);
const appProject = getConfig(path.join(import.meta.dirname, '../mobile-app'));

test('the dev build shares no identifier with the real app', () => {
  const { ios, android, plugins } = devProject.exp;
  const [, widgetOptions] = plugins.find(([name]) => name === 'expo-widgets');
  const devId = `${appProject.exp.ios.bundleIdentifier}.dev`;
  assert.equal(ios.bundleIdentifier, devId);
  assert.equal(android.package, devId);
  assert.equal(widgetOptions.bundleIdentifier, `${devId}.widgets`);
  assert.equal(widgetOptions.groupIdentifier, `group.${devId}`);
});

test("the dev build finds the app's assets", () => {
  assert.ok(existsSync(path.join(import.meta.dirname, devProject.exp.icon)));
});

test('the dev build has the same autolinking options as the app', () => {
  assert.deepEqual(devProject.pkg.expo.autolinking, appProject.pkg.expo.autolinking);
});
