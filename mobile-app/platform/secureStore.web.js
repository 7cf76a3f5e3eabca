const getStorageKey = (key) => `secure/${key}`;

/**
 * A browser has no keychain. Secrets share the records' database, which only this origin can read.
 * @returns {import('../services/secureStore.js').SecureStore}
 */
export function createSecureStore(storage) {
  return {
    getItem: (key) => storage.getItem(getStorageKey(key)),
    setItem: (key, value) => storage.setItem(getStorageKey(key), value),
    removeItem: (key) => storage.removeMany([getStorageKey(key)]),
  };
}
