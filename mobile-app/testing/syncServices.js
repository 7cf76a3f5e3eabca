// In-memory versions of the device services that the sync engine takes.
import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from './memoryStorage.js';

export function createMemorySecureStore() {
  const { values, getItem, setItem, removeMany } = createMemoryStorage();
  return { values, getItem, setItem, removeItem: (key) => removeMany([key]) };
}

/** Tests change it with `setState`. */
export const createTestDeviceStatus = () =>
  createStore(() => ({ isOnline: true, isForeground: true }));
