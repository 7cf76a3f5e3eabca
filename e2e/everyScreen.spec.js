import { createLimitFamily, fillRoutePath } from '@plumjar/mobile-app/testing/limitFamily.js';
import { TestFamily, expect, test } from './support/fixtures.js';
import { ROUTE_PATHS } from './support/routePaths.js';
import { auditScreen } from './support/screenAudit.js';

const { family, routeParams } = createLimitFamily();

test.describe('with the longest texts, at 320 points wide in the largest font', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  for (const path of ROUTE_PATHS) {
    test(`/${path} is accessible and fits`, async ({ app, page }) => {
      await app.open(fillRoutePath(path, routeParams), { family, settings: { fontScale: 1.3 } });
      await expect(page.getByRole('button').first()).toBeVisible();
      await expect(app.getByRole('progressbar', 'Loading')).toHaveCount(0);
      await expect(app.getButton('Go back')).toBeHidden();
      await expect.poll(() => auditScreen(page)).toEqual([]);
    });
  }

  test('first run is accessible and fits', async ({ app, page }) => {
    await app.open('/', { settings: { fontScale: 1.3 } });
    await expect(app.getButton('Get started')).toBeVisible();
    expect(await auditScreen(page)).toEqual([]);
  });
});

test('every link to a missing record shows a way back', async ({ app }) => {
  await app.open('/week', { family: new TestFamily({ idSeed: 'another family' }) });
  for (const path of ROUTE_PATHS.filter((routePath) => routePath.includes(':'))) {
    await app.goTo(fillRoutePath(path, routeParams));
    await app.pressButton('Go back');
    await expect(app.getText('This week'), path).toBeVisible();
  }
});
