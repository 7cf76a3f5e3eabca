// `npm run screenshots`: captures the README's images from the production web export.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { toInstant } from '@plumjar/core';
import { createIdGenerator } from '@plumjar/core/testing/testFamily.js';
import { AppDriver } from '../e2e/support/AppDriver.js';
import { PHONE_CONTEXT_OPTIONS, getLaunchOptions } from '../e2e/support/chromium.js';
import { serveBuild } from '../e2e/support/staticServer.js';
import { createDemoFamily } from './families/demoFamily.js';

const OUTPUT_DIRECTORY = new URL('../docs/images/', import.meta.url);
// Reanimated animates from JavaScript, so Playwright cannot skip to the end of an animation.
const ANIMATION_DURATION_MS = 1500;

const SCREENSHOTS = [
  { path: 'week' },
  { path: 'today' },
  { path: 'gifts' },
  { path: 'calendar', settings: { appearance: 'dark' } },
];

const time = toInstant('2027-01-07', '16:30');
const family = {
  snapshot: createDemoFamily({ getCurrentTime: () => time, createId: createIdGenerator('demo') }),
  isPlus: true,
};

async function captureScreenshot(browser, origin, { path, settings }) {
  const page = await browser.newPage(PHONE_CONTEXT_OPTIONS);
  const app = new AppDriver(page, origin);
  await app.open(`/${path}`, { family, settings, time });
  await app.getButton('Menu').waitFor();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const outputPath = fileURLToPath(new URL(`${path}.png`, OUTPUT_DIRECTORY));
  await page.screenshot({ path: outputPath });
  await page.close();
  console.log(`Wrote ${outputPath}`);
}

const browser = await chromium.launch(getLaunchOptions());
const server = await serveBuild('production');
try {
  for (const screenshot of SCREENSHOTS) await captureScreenshot(browser, server.url, screenshot);
} finally {
  await browser.close();
  server.close();
}
