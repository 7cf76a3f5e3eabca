// The real services. Only entry points import this directory.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { biometrics } from './biometrics';
import { acquireStorageLock } from './storageLock';

/** @returns {import('../services/interfaces.js').Services} */
export function createPlatformServices() {
  return {
    acquireStorageLock,
    biometrics,
    createId: randomUUID,
    getCurrentTime: () => new Date(),
    storage: createAsyncStorage('plumjar'),
  };
}
