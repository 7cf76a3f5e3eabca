import { AppDriver } from './support/AppDriver.js';
import { readBrowserStorage, writeBrowserStorage } from './support/browserStorage.js';
import { TestFamily, expect, test } from './support/fixtures.js';

async function openWithBalanceOf20(app) {
  const family = new TestFamily();
  family.addPoints(20);
  family.addPlan({ title: 'Piano', points: 5 });
  await app.open('/week', { family });
  await expect(app.getByRole('checkbox', 'Piano')).toBeVisible();
}

/** Runs in the page. A write transaction that stays open blocks every later write. */
function holdWrites() {
  return new Promise((resolve) => {
    indexedDB.open('plumjar').onsuccess = ({ target }) => {
      const store = target.result.transaction('entries', 'readwrite').objectStore('entries');
      const keepOpen = () => {
        if (!window.areWritesReleased) store.count().onsuccess = keepOpen;
      };
      keepOpen();
      resolve();
    };
  });
}

/** Runs in the page. */
function failFirstRead(keyPart) {
  const { get } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.get = function getOrFail(key) {
    if (!key.includes(keyPart)) return get.call(this, key);
    IDBObjectStore.prototype.get = get;
    throw new DOMException('Read failed', 'UnknownError');
  };
}

test('six taps during a slow write answer at once and pay once', async ({ app, page }) => {
  await openWithBalanceOf20(app);
  await page.evaluate(holdWrites);
  await app.getByRole('checkbox', 'Piano').click({ clickCount: 6 });
  await expect(app.getByRole('checkbox', 'Piano')).toBeChecked();
  await page.evaluate('window.areWritesReleased = true');
  await expect(app.getButton('Lee, 25 points')).toBeVisible();
  const storedJson = Object.values(await readBrowserStorage(page)).join();
  expect(storedJson.match(/"type":"plan\w+"/g)).toEqual(['"type":"planDone"']);
});

test('a refused write shows an error and changes nothing', async ({ app, page }) => {
  await openWithBalanceOf20(app);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await app.getByRole('checkbox', 'Piano').click();
  await expect(page.getByText(/Couldn’t save/).first()).toBeVisible();
  await expect(app.getByRole('checkbox', 'Piano')).not.toBeChecked();
  await page.reload();
  await expect(app.getButton('Lee, 20 points')).toBeVisible();
});

for (const keyPart of ['settings', 'index', 'family', 'month:']) {
  test(`a failed read of the ${keyPart} key offers a retry, not first run`, async ({
    app,
    page,
  }) => {
    await openWithBalanceOf20(app);
    app.expectedErrorPatterns.push(/Read failed/);
    await page.addInitScript(failFirstRead, keyPart);
    await page.reload();
    await expect(app.getButton('Try again')).toBeVisible();
    await expect(app.getButton('Get started')).toBeHidden();
    await app.pressButton('Try again');
    await expect(app.getButton('Lee, 20 points')).toBeVisible();
    await expect(app.getByRole('checkbox', 'Piano')).toBeVisible();
  });
}

test('data from a newer format is refused untouched', async ({ app, page, origin }) => {
  const entries = { 'records/index': '{"formatVersion":2}' };
  await writeBrowserStorage(page, origin, Object.entries(entries));
  await app.goTo('/week');
  await expect(app.getText('Please update Plumjar')).toBeVisible();
  expect(await readBrowserStorage(page)).toEqual(entries);
});

test('a second tab waits for the first to close, then shows its changes', async ({
  app,
  page,
  context,
  origin,
}) => {
  await openWithBalanceOf20(app);
  const secondTab = new AppDriver(await context.newPage(), origin);
  await secondTab.goTo('/week');
  await expect(secondTab.getText('Plumjar is open in another tab')).toBeVisible();
  await app.getByRole('checkbox', 'Piano').click();
  await expect(app.getButton('Lee, 25 points')).toBeVisible();
  await page.close();
  await expect(secondTab.getButton('Lee, 25 points')).toBeVisible();
});
