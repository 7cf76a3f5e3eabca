import { biometrics } from './biometrics';

const TEXTS = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

// Only the native module is replaced, so the library's own checks of the options still run.
const nativeModule = globalThis.expo.modules.ExpoLocalAuthentication;

test.each([
  { hasHardware: true, isEnrolled: true, expected: true },
  { hasHardware: true, isEnrolled: false, expected: false },
  { hasHardware: false, isEnrolled: false, expected: false },
])(
  'availability is $expected with hardware $hasHardware and enrolment $isEnrolled',
  async ({ hasHardware, isEnrolled, expected }) => {
    nativeModule.hasHardwareAsync.mockResolvedValue(hasHardware);
    nativeModule.isEnrolledAsync.mockResolvedValue(isEnrolled);
    expect(await biometrics.isAvailable()).toBe(expected);
  },
);

test('a recognised fingerprint or face authenticates', async () => {
  nativeModule.authenticateAsync.mockResolvedValue({ success: true });
  expect(await biometrics.authenticate(TEXTS)).toBe(true);
});

test('a cancelled scan does not authenticate', async () => {
  nativeModule.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  expect(await biometrics.authenticate(TEXTS)).toBe(false);
});

test('the device passcode is not offered', async () => {
  nativeModule.authenticateAsync.mockResolvedValue({ success: true });
  await biometrics.authenticate(TEXTS);
  expect(nativeModule.authenticateAsync).toHaveBeenLastCalledWith({
    ...TEXTS,
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
});
