import { randomUUID } from 'node:crypto';
import { createScratchDatabase } from '@plumjar/backend/testing/scratchDatabase.js';
import { startDevBackend } from '../../dev/server/index.js';
import { AppDriver } from './AppDriver.js';
import { test as appTest, expect } from './fixtures.js';

export { TestFamily, expect } from './fixtures.js';

/** @returns {Set<string>} Grows with every request from the context's pages and popups. */
export function recordRequestOrigins(context) {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  return origins;
}

/** One browser profile on the dev export, which signs in through the local provider's popup. */
class DeviceDriver extends AppDriver {
  constructor(page, origin, login) {
    super(page, origin);
    this.login = login;
    this.requestOrigins = recordRequestOrigins(page.context());
  }

  async openSignInPopup() {
    const [popup] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.pressButton('Sign in with Google'),
    ]);
    return popup;
  }

  async signIn(login = this.login) {
    const popup = await this.openSignInPopup();
    await popup.getByLabel('Another login').fill(login);
    await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
  }

  async signOut() {
    await this.pressButton('Sign out');
    await this.pressButton('Confirm');
  }

  waitUntilSynced() {
    return expect(this.getText('Up to date')).toBeVisible();
  }

  async signInAndMerge() {
    await this.signIn();
    await this.pressButton('Start syncing');
    await this.waitUntilSynced();
  }

  disconnect() {
    return this.page.context().setOffline(true);
  }

  /** Resolves when the server has answered the sync that reconnecting starts. */
  reconnect() {
    return Promise.all([
      this.page.waitForResponse('**/sync'),
      this.page.context().setOffline(false),
    ]);
  }
}

/**
 * Adds `backend`, the real one on a scratch database, and `openDevice(path, options)`, which takes
 * AppDriver.open's parameters. The devices of one test share a login that no other test uses.
 */
export const test = appTest.extend({
  build: 'dev',

  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provideFixture) => {
      const database = await createScratchDatabase();
      const { close, ...addresses } = await startDevBackend({ databaseUrl: database.url });
      await provideFixture({ addresses, database });
      await close();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  async openDevice({ browser, origin, backend }, provideFixture) {
    const login = randomUUID();
    const contexts = [];
    const errors = [];

    await provideFixture(async (path, options) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => errors.push(webError.error().message));
      await context.addInitScript((addresses) => {
        globalThis.plumjarDevBackend = addresses;
      }, backend.addresses);
      const device = new DeviceDriver(await context.newPage(), origin, login);
      await device.open(path, options);
      return device;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'uncaught errors in the pages').toEqual([]);
  },
});
