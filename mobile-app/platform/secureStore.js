import * as SecureStore from 'expo-secure-store';

// A device backup must not copy the session to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const getMarkerKey = (key) => `secure-marker/${key}`;

/**
 * The iOS keychain outlives an uninstall, and `storage` does not. A value without a marker in
 * `storage` therefore belongs to an earlier install, and is deleted instead of returned.
 * @returns {import('../services/secureStore.js').SecureStore}
 */
export function createSecureStore(storage) {
  const removeItem = (key) => SecureStore.deleteItemAsync(key, OPTIONS);

  async function getItem(key) {
    if (await storage.getItem(getMarkerKey(key))) return SecureStore.getItemAsync(key, OPTIONS);
    await removeItem(key);
    return null;
  }

  async function setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await storage.setItem(getMarkerKey(key), 'true');
  }

  return { getItem, setItem, removeItem };
}
