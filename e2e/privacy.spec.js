import { TestFamily, expect, recordRequestOrigins, test } from './support/syncFixtures.js';

function createFamilyWithPlan() {
  const family = new TestFamily();
  family.addPlan({ title: 'Piano' });
  return family;
}

/** From the Account screen: ticks a plan, lets an hour pass and opens every tab. */
async function exerciseApp(app) {
  await app.pressButton('Back');
  await app.getByRole('checkbox', 'Piano').click();
  await app.page.clock.fastForward('01:00:00');
  for (const name of ['Calendar', 'Gifts', 'Stats']) await app.pressButton(name);
}

test('signed out, the app requests only its own files', async ({ openDevice, origin }) => {
  const device = await openDevice('/settings/account', { family: createFamilyWithPlan() });
  await exerciseApp(device);
  expect(device.requestOrigins).toEqual(new Set([origin]));
});

test('signed in, the app also calls only the backend and the provider', async ({
  openDevice,
  origin,
  backend: { addresses },
}) => {
  const device = await openDevice('/settings/account', { family: createFamilyWithPlan() });
  await device.signInAndMerge();
  await exerciseApp(device);
  expect(device.requestOrigins).toEqual(new Set([origin, addresses.url, addresses.providerUrl]));
});

test.describe('a production build without a backend address', () => {
  test.use({ build: 'production' });

  test('says that sync is not set up, and requests only its own files', async ({
    app,
    context,
    origin,
  }) => {
    const requestOrigins = recordRequestOrigins(context);
    await app.open('/settings/account', { family: createFamilyWithPlan() });
    await expect(app.getText('Sync is not set up')).toBeVisible();
    await exerciseApp(app);
    expect(requestOrigins).toEqual(new Set([origin]));
  });
});
