import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStores } from '../services/AppContext';

const MINUTE_MS = 60_000;

/** Reads the clock on each full minute and on resume, which covers midnight and zone changes. */
export function useClockRefresh() {
  const { clockStore } = useStores();

  useEffect(() => {
    let timeoutId;
    function refreshClock() {
      clearTimeout(timeoutId);
      clockStore.refresh();
      const elapsedMs = Date.parse(clockStore.getState().now) % MINUTE_MS;
      timeoutId = setTimeout(refreshClock, MINUTE_MS - elapsedMs);
    }

    refreshClock();
    const subscription = AppState.addEventListener('change', refreshClock);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clockStore]);
}
