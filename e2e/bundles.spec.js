import { readFileSync, readdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';

const DEV_DIRECTORY = new URL('../dev/', import.meta.url);

function readBundle(workspace, platform) {
  const directory = new URL(`../${workspace}/dist/_expo/static/js/${platform}/`, import.meta.url);
  return readdirSync(directory)
    .map((fileName) => readFileSync(new URL(fileName, directory), 'utf8'))
    .join('\n');
}

/** Export names survive minification, so they show which modules a bundle holds. */
function listDevExportNames() {
  return ['.', 'families', 'panel', 'standIns']
    .flatMap((directory) =>
      readdirSync(new URL(directory, DEV_DIRECTORY)).map((fileName) => `${directory}/${fileName}`),
    )
    .filter((filePath) => /\.jsx?$/.test(filePath))
    .flatMap((filePath) => [
      ...readFileSync(new URL(filePath, DEV_DIRECTORY), 'utf8').matchAll(
        /^export (?:async )?(?:function|const) (\w+)/gm,
      ),
    ])
    .map(([, name]) => name);
}

const findDevExports = (bundle) => listDevExportNames().filter((name) => bundle.includes(name));

test('the dev bundle holds the stand-ins and the demo family', () => {
  expect(findDevExports(readBundle('dev', 'web'))).toEqual(
    expect.arrayContaining([
      'createDemoFamily',
      'createFakeBackend',
      'createLocalBilling',
      'DEV_COMMANDS',
    ]),
  );
});

for (const platform of ['web', 'ios', 'android']) {
  test(`the production ${platform} bundle holds the app and nothing from dev/`, () => {
    const bundle = readBundle('mobile-app', platform);
    expect(bundle.includes('createPlatformServices')).toBe(true);
    expect(findDevExports(bundle)).toEqual([]);
  });
}
