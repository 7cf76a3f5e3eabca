// What an entry point hands to <App>. Features know these interfaces and no implementation.

/**
 * @typedef {object} KeyValueStorage The subset of AsyncStorage 3 that the app uses.
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(entries: Record<string, string>) => Promise<void>} setMany Atomic.
 * @property {(keys: string[]) => Promise<void>} removeMany
 */

/**
 * @callback AcquireStorageLock Resolves once this instance of the app is the storage's only writer.
 * @param {() => void} onBlocked Called if another instance has to close first.
 * @returns {Promise<void>}
 */

/**
 * @typedef {object} Services
 * @property {AcquireStorageLock} acquireStorageLock
 * @property {import('./backend.js').Backend} [backend] Absent in a build without a backend address.
 * @property {import('./billing.js').Billing} [billing] Absent in a build that sells nothing.
 * @property {import('./biometrics.js').Biometrics} biometrics
 * @property {() => string} createId Returns a random UUID.
 * @property {import('./deviceStatus.js').DeviceStatus} deviceStatus
 * @property {import('./files.js').Files} files
 * @property {() => Date} getCurrentTime
 * @property {import('./identity.js').Identity} identity
 * @property {import('./imagePicker.js').ImagePicker} imagePicker
 * @property {import('./notifier.js').Notifier} notifier
 * @property {import('./secureStore.js').SecureStore} secureStore
 * @property {import('./printer.js').Printer} printer
 * @property {KeyValueStorage} storage
 * @property {import('./widgets.js').Widgets | null} widgets Null in a browser.
 */

export {};
