import { Buffer } from 'node:buffer';
import { LIMITS } from '@plumjar/core';
import { TestFamily, expect, test } from './support/fixtures.js';

/** Runs in the page. Noise compresses badly, so it needs the most shrinking. */
function createNoiseDataUri() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 384 });
  const imageData = new ImageData(canvas.width, canvas.height);
  let seed = 1;
  for (let index = 0; index < imageData.data.length; index++) {
    seed = (seed * 48271) % 2147483647;
    imageData.data[index] = seed % 256;
  }
  canvas.getContext('2d').putImageData(imageData, 0, 0);
  return canvas.toDataURL('image/png');
}

const decodeDataUri = (dataUri) => Buffer.from(dataUri.split(',')[1], 'base64');

async function createPhotoFile(page) {
  const buffer = decodeDataUri(await page.evaluate(createNoiseDataUri));
  return { name: 'photo.png', mimeType: 'image/png', buffer };
}

async function chooseFile(app, file) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a photo');
  await (await fileChooser).setFiles(file);
}

test('a gift photo is shrunk to the byte limit and survives a reload', async ({ app, page }) => {
  await app.open('/gifts', { family: new TestFamily() });
  await app.pressButton('New gift');
  await app.getField('Name').fill('Kite');
  await chooseFile(app, await createPhotoFile(page));
  await expect(app.getButton('Change photo')).toBeVisible();
  await app.pressButton('Save');
  await expect(page).toHaveURL(/\/gifts$/);

  await page.reload();
  const photo = app.getButton('Kite, 10 points, 10 to go').locator('img');
  await expect(photo).toHaveAttribute('src', /^data:image\/jpeg/);
  expect(decodeDataUri(await photo.getAttribute('src')).length).toBeLessThanOrEqual(
    LIMITS.imageBytes,
  );
});

test('a file that is not an image gets a message, whatever type it claims', async ({
  app,
  page,
}) => {
  await app.open('/gifts/new', { family: new TestFamily() });
  for (const mimeType of ['text/plain', 'image/png']) {
    await chooseFile(app, { name: 'notes', mimeType, buffer: Buffer.from('Not an image') });
    await expect(page.getByText('That file isn’t an image we can open.')).toBeVisible();
  }
});

test('a photo avatar needs Plus', async ({ app, page }) => {
  await app.open('/members/new', { family: new TestFamily() });
  await app.getByRole('radio', 'Photo').click();
  await expect(page).toHaveURL(/\/plus\?feature=imageAvatars/);
});

test('the member editor previews a stored photo', async ({ app, page }) => {
  const family = new TestFamily({ isPlus: true });
  const editorPath = `/members/${family.memberId}`;
  await app.open(editorPath, { family });
  await app.getByRole('radio', 'Photo').click();
  await chooseFile(app, await createPhotoFile(page));
  await expect(app.getButton('Change photo')).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getButton('Lee, 0 points').locator('img')).toBeVisible();

  await app.goTo(editorPath);
  await expect(app.getButton('Change photo')).toBeVisible();
  await expect(page.locator('img[src^="data:image/jpeg"]').last()).toBeVisible();
});
