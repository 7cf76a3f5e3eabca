import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver.js';
import { serveBuild } from './staticServer.js';

export { TestFamily } from '@plumjar/core/testing/testFamily.js';
export { expect };

/** Adds `app`, an AppDriver. `test.use({ build: 'dev' })` selects the dev entry's export. */
export const test = baseTest.extend({
  build: ['production', { option: true }],

  async origin({ build }, provideFixture) {
    const server = await serveBuild(build);
    await provideFixture(server.url);
    server.close();
  },

  async app({ page, origin }, provideFixture) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    const app = new AppDriver(page, origin);
    await provideFixture(app);
    const isUnexpected = (error) =>
      !app.expectedErrorPatterns.some((pattern) => pattern.test(error));
    expect(errors.filter(isUnexpected), 'errors in the browser console').toEqual([]);
  },
});
