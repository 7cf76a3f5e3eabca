/**
 * @typedef {import('zustand').StoreApi<{ isOnline: boolean, isForeground: boolean }>} DeviceStatus
 *   `isOnline` means that a network is connected, not that the backend is reachable.
 */

export {};
