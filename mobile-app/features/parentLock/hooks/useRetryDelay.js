import { getRetryDelaySeconds } from '@plumjar/core';
import { useSyncExternalStore } from 'react';
import { useStores } from '../../../services/AppContext';

function subscribeToSeconds(onChange) {
  const intervalId = setInterval(onChange, 1000);
  return () => clearInterval(intervalId);
}

/** Counts down the seconds until `parentLock` accepts another attempt. */
export function useRetryDelay(parentLock) {
  const { clockStore } = useStores();
  return useSyncExternalStore(subscribeToSeconds, () =>
    getRetryDelaySeconds(parentLock, clockStore.readClock().now),
  );
}
