import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** @returns {import('../services/deviceStatus.js').DeviceStatus} */
export function createDeviceStatus() {
  const store = createStore(() => ({
    isOnline: true,
    isForeground: AppState.currentState !== 'background',
  }));

  // Not isInternetReachable, which is false on any network that blocks Android's connectivity probe.
  const applyNetworkState = ({ isConnected }) => store.setState({ isOnline: isConnected });

  async function refreshNetworkState() {
    try {
      applyNetworkState(await getNetworkStateAsync());
    } catch (error) {
      console.warn('Failed to read the network state', error);
    }
  }

  addNetworkStateListener(applyNetworkState);
  AppState.addEventListener('change', (appState) => {
    store.setState({ isForeground: appState !== 'background' });
    // A suspended app misses network events.
    if (appState === 'active') refreshNetworkState();
  });
  refreshNetworkState();
  return store;
}
