// Replaces the native modules that jest-expo does not, with the library's own mock if it has one.
import { NativeModules, Platform, ReactNativeVersion, View } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { NATIVE_NOTIFICATION_MODULES, resetNotificationSystem } from './nativeNotifications';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  // jest-expo imitates Expo Go, in which the app never runs.
  isRunningInExpoGo: () => false,
  reloadAppAsync: jest.fn(),
}));
jest.mock('expo-widgets', () => ({
  createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })),
}));

NativeModules.AndroidWidget = {
  getWidgetInfo: jest.fn(async () => []),
  drawWidgetById: jest.fn(),
};

globalThis.expo.modules.ExpoLocalAuthentication = {
  hasHardwareAsync: jest.fn(async () => false),
  isEnrolledAsync: jest.fn(async () => false),
  authenticateAsync: jest.fn(),
};

Object.assign(globalThis.expo.modules, NATIVE_NOTIFICATION_MODULES);
beforeEach(resetNotificationSystem);
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
}));

require('react-native-reanimated').setUpTests();

// The preset reports version 1000.0.0, for which the drawer falls back to a deprecated API.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// Mocked views have no native handle, and the bottom sheet warns about a scroll view without one.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// The preset's View lacks this method of native views. Charts draw only once they have a width.
View.prototype.getBoundingClientRect = () => ({ width: 390 });
