// Reads and writes the IndexedDB database in which AsyncStorage keeps the app's keys.
const DATABASE = { name: 'plumjar', storeName: 'entries' };

/** Runs in the page. Writes `entries`, then returns every entry if `readsBack` is set. */
function accessDatabase({ name, storeName, entries, readsBack }) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(name, 1);
    request.onupgradeneeded = () => request.result.createObjectStore(storeName);
    request.onerror = () => reject(request.error);
    request.onsuccess = () => {
      const transaction = request.result.transaction(storeName, 'readwrite');
      const store = transaction.objectStore(storeName);
      entries.forEach(([key, value]) => store.put(value, key));
      const [keys, values] = readsBack ? [store.getAllKeys(), store.getAll()] : [];
      transaction.onabort = () => reject(transaction.error);
      transaction.oncomplete = () => {
        request.result.close();
        resolve(keys?.result.map((key, index) => [key, values.result[index]]));
      };
    };
  });
}

/** Writes from a blank page of the app's origin, so that the app is not running meanwhile. */
export async function writeBrowserStorage(page, origin, entries) {
  const blankUrl = `${origin}/blank`;
  await page.route(blankUrl, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto(blankUrl);
  await page.unroute(blankUrl);
  for (const entry of entries)
    await page.evaluate(accessDatabase, { ...DATABASE, entries: [entry] });
}

export async function readBrowserStorage(page) {
  return Object.fromEntries(
    await page.evaluate(accessDatabase, { ...DATABASE, entries: [], readsBack: true }),
  );
}
