/**
 * @typedef {object} SecureStore Holds secrets. Clearing the app's storage also clears them.
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

export {};
