import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useIsLocked, useSetting } from '../../../hooks';
import { useStores } from '../../../services/AppContext';

export const IDLE_TIMEOUT_MINUTES = 3;

/**
 * Locks in the background and after the idle timeout.
 * @returns {() => void} Restarts the timeout. Call it on every user input.
 */
export function useAutoLock() {
  const { lockStore } = useStores();
  const isLocked = useIsLocked();
  const canLock = useSetting('parentLock') !== null && !isLocked;
  const timeoutIdRef = useRef(undefined);

  const restartIdleTimeout = useCallback(() => {
    clearTimeout(timeoutIdRef.current);
    if (canLock) timeoutIdRef.current = setTimeout(lockStore.lock, IDLE_TIMEOUT_MINUTES * 60_000);
  }, [canLock, lockStore]);

  useEffect(() => {
    if (!canLock) return undefined;
    restartIdleTimeout();
    // 'inactive' is ignored: iOS reports it for Face ID, permission alerts and the sign-in sheet.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') lockStore.lock();
    });
    return () => {
      clearTimeout(timeoutIdRef.current);
      subscription.remove();
    };
  }, [canLock, lockStore, restartIdleTimeout]);

  return restartIdleTimeout;
}
