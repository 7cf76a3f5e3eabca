// The real services. Only entry points import this directory.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { biometrics } from './biometrics';
import { imagePicker } from './imagePicker';
import { createNotifier } from './notifier';
import { acquireStorageLock } from './storageLock';
import { createWidgets } from './widgets/createWidgets';

export { registerWidgetTask } from './widgets/registerWidgetTask';

/** @returns {import('../services/interfaces.js').Services} */
export function createPlatformServices() {
  return {
    acquireStorageLock,
    biometrics,
    createId: randomUUID,
    getCurrentTime: () => new Date(),
    imagePicker,
    notifier: createNotifier(),
    storage: createAsyncStorage('plumjar'),
    widgets: createWidgets(),
  };
}
