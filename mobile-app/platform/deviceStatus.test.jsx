import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { createDeviceStatus } from './deviceStatus';

const emitNetworkState = (state) => addNetworkStateListener.mock.lastCall[0](state);
const emitAppState = (state) => AppState.addEventListener.mock.lastCall[1](state);

let deviceStatus;

beforeEach(async () => {
  deviceStatus = createDeviceStatus();
  await jest.runAllTimersAsync();
});

test('a connected network counts as online even if the system cannot validate it', () => {
  emitNetworkState({ isConnected: true, isInternetReachable: false });
  expect(deviceStatus.getState().isOnline).toBe(true);
});

test('losing the network counts as offline', () => {
  emitNetworkState({ isConnected: false });
  expect(deviceStatus.getState().isOnline).toBe(false);
});

test.each([
  ['inactive', true],
  ['background', false],
])('app state "%s" sets isForeground to %s', (appState, expected) => {
  emitAppState(appState);
  expect(deviceStatus.getState().isForeground).toBe(expected);
});

test('resuming reads the network state again', async () => {
  emitNetworkState({ isConnected: false });
  emitAppState('active');
  await jest.runAllTimersAsync();
  expect(deviceStatus.getState().isOnline).toBe(true);
});
