import { TestFamily, expect, test } from './support/fixtures.js';

async function chooseOption(app, name) {
  await app.getByRole('radio', name).click();
  await expect(app.getByRole('radio', name)).toBeChecked();
}

test('appearance, font size, week start and language survive a reload', async ({ app, page }) => {
  await app.open('/settings', { family: new TestFamily() });
  for (const name of ['Dark', 'XL', 'Sunday', '简体中文']) await chooseOption(app, name);
  await page.reload();
  for (const name of ['深色', '特大', '星期日', '简体中文']) {
    await expect(app.getByRole('radio', name)).toBeChecked();
  }
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hans');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('the tab bar follows a dragged order', async ({ app, page }) => {
  await app.open('/settings/tabs', { family: new TestFamily() });
  const handle = page.getByTestId('reorder-handle').first();
  await handle.hover();
  const { x, y, width } = await handle.boundingBox();
  const getWidth = async () => (await handle.boundingBox()).width;
  // The list ignores a press until it has measured its rows. A row grows once its drag is active.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect.poll(getWidth, { timeout: 1000 }).toBeGreaterThan(width);
  }).toPass();
  await page.mouse.move(x + width / 2, y + 95, { steps: 20 });
  await page.mouse.up();
  await expect(app.getButton('Move Calendar up')).toBeDisabled();
  await app.pressButton('Back');
  await expect(app.getByRole('navigation', 'Main screens')).toHaveText('CalendarWeekAddGiftsStats');
});

test('a custom colour from the hue slider survives a reload', async ({ app }) => {
  const settings = { customColor: '#FF0000' };
  await app.open('/settings/colors/custom', { family: new TestFamily({ isPlus: true }), settings });
  await app.getByRole('slider', 'Hue').click();
  await expect(app.getField('Colour code')).toHaveValue('#00FFFF');
  await app.pressButton('Save');
  await expect(app.getText('This week')).toBeVisible();
  await app.goTo('/settings/colors');
  await expect(app.getText('#00FFFF')).toBeVisible();
});
