// The real services. Only entry points import this directory.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createBackendClient } from './backendClient';
import { biometrics } from './biometrics';
import { createDeviceStatus } from './deviceStatus';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { createNotifier } from './notifier';
import { printer } from './printer';
import { createSecureStore } from './secureStore';
import { readAccountConfig } from './signIn/accountConfig';
import { createIdentity } from './signIn/identity';
import { acquireStorageLock } from './storageLock';
import { createWidgets } from './widgets/createWidgets';

export { completeSignInPopup } from './signIn/browserSignIn';
export { registerWidgetTask } from './widgets/registerWidgetTask';

/**
 * @param {import('./signIn/accountConfig.js').AccountConfig} [accountConfig]
 * @returns {import('../services/interfaces.js').Services}
 */
export function createPlatformServices({ backendUrl, signInClients } = readAccountConfig()) {
  const storage = createAsyncStorage('plumjar');
  return {
    acquireStorageLock,
    backend: backendUrl ? createBackendClient({ baseUrl: backendUrl }) : undefined,
    biometrics,
    createId: randomUUID,
    deviceStatus: createDeviceStatus(),
    files,
    getCurrentTime: () => new Date(),
    identity: createIdentity(signInClients),
    imagePicker,
    notifier: createNotifier(),
    printer,
    secureStore: createSecureStore(storage),
    storage,
    widgets: createWidgets(),
  };
}
