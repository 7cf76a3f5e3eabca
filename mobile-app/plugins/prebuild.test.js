// Generates the iOS and Android projects in a temporary directory, and checks what they declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

const APP_DIRECTORY = path.join(import.meta.dirname, '..');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const WIDGET_NAMES = ['PlansWidget', 'BalanceWidget'];
const SIGN_IN_SETTINGS = {
  EXPO_PUBLIC_GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.test',
  EXPO_PUBLIC_ANDROID_REDIRECT_URL: 'https://example.org/android/sign-in',
};

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'plumjar-prebuild-'));

const readIosFile = (file) => readFileSync(path.join(projectDirectory, 'ios', file), 'utf8');
const readAndroidFile = (file) =>
  readFileSync(path.join(projectDirectory, 'android/app/src/main', file), 'utf8');

const listMatches = (text, pattern) =>
  Array.from(text.matchAll(pattern), (match) => match[1]).sort();

function listManifestPermissions({ isRemoved }) {
  return listMatches(readAndroidFile('AndroidManifest.xml'), /<uses-permission ([^>]+)>/g)
    .filter((attributes) => attributes.includes('tools:node="remove"') === isRemoved)
    .map((attributes) => attributes.match(/permission\.(\w+)/)[1]);
}

before(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(APP_DIRECTORY, '../node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      ...SIGN_IN_SETTINGS,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
    stdio: 'pipe',
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('the iOS app has no push entitlement', () => {
  assert.doesNotMatch(readIosFile('Plumjar/Plumjar.entitlements'), /aps-environment/);
});

test('iOS asks only for Face ID and photos, in English and in Chinese', () => {
  const pattern = /NS(\w+)UsageDescription/g;
  for (const file of ['Info.plist', 'Supporting/zh-Hans.lproj/InfoPlist.strings']) {
    assert.deepEqual(listMatches(readIosFile(`Plumjar/${file}`), pattern), [
      'FaceID',
      'PhotoLibrary',
    ]);
  }
});

test("no iOS permission text is a library's default", () => {
  assert.doesNotMatch(readIosFile('Plumjar/Info.plist'), /Allow \$\(PRODUCT_NAME\)/);
});

test('every iOS target supports phones and tablets', () => {
  const project = readIosFile('Plumjar.xcodeproj/project.pbxproj');
  const deviceFamilies = listMatches(project, /TARGETED_DEVICE_FAMILY = (.+);/g);
  assert.deepEqual([...new Set(deviceFamilies)], ['"1,2"']);
});

test('the iOS project has a widget extension with both widgets', () => {
  const project = readIosFile('Plumjar.xcodeproj/project.pbxproj');
  assert.match(project, /com\.apple\.product-type\.app-extension/);
  for (const name of WIDGET_NAMES) assert.ok(project.includes(`${name}.swift in Sources`), name);
});

test('the iOS app and its widget extension share an app group', () => {
  for (const target of ['Plumjar', 'ExpoWidgetsTarget']) {
    assert.match(readIosFile(`${target}/${target}.entitlements`), /group\.app\.plumjar/);
  }
});

test('both platforms register the URL scheme', () => {
  assert.match(readIosFile('Plumjar/Info.plist'), /<string>plumjar<\/string>/);
  assert.match(readAndroidFile('AndroidManifest.xml'), /android:scheme="plumjar"/);
});

test('the iOS app has the Sign in with Apple entitlement', () => {
  assert.match(readIosFile('Plumjar/Plumjar.entitlements'), /com\.apple\.developer\.applesignin/);
});

test("iOS registers Google's URL scheme from the settings", () => {
  assert.match(readIosFile('Plumjar/Info.plist'), /com\.googleusercontent\.apps\.test/);
});

test('Android registers the sign-in redirect as a verified App Link', () => {
  const [filter] = readAndroidFile('AndroidManifest.xml').match(
    /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s,
  );
  assert.match(filter, /android:host="example\.org" android:path="\/android\/sign-in"/);
});

test('the Android manifest requests only permissions that the app uses', () => {
  assert.deepEqual(listManifestPermissions({ isRemoved: false }), [
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test("the Android manifest removes the libraries' camera, microphone and storage permissions", () => {
  const removedNames = listManifestPermissions({ isRemoved: true });
  for (const name of [
    'CAMERA',
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]) {
    assert.ok(removedNames.includes(name), name);
  }
});

test("Android's cloud backup is off", () => {
  assert.match(readAndroidFile('AndroidManifest.xml'), /android:allowBackup="false"/);
});

for (const name of WIDGET_NAMES) {
  test(`Android updates ${name} every 30 minutes`, () => {
    assert.match(readAndroidFile('AndroidManifest.xml'), new RegExp(`<receiver [^>]+\\.${name}"`));
    const provider = readAndroidFile(`res/xml/widgetprovider_${name.toLowerCase()}.xml`);
    assert.match(provider, /android:updatePeriodMillis="1800000"/);
  });
}
