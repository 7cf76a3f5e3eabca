import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

/** @type {import('../services/biometrics.js').Biometrics} */
export const biometrics = {
  isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),

  async authenticate({ promptMessage, cancelLabel }) {
    const { success } = await authenticateAsync({
      promptMessage,
      cancelLabel,
      disableDeviceFallback: true,
      // An empty label hides the passcode button on iOS.
      fallbackLabel: '',
    });
    return success;
  },
};
