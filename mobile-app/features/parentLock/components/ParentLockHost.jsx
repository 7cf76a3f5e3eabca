import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { dismissToast } from '../../../components';
import { useIsLocked } from '../../../hooks';
import { useAutoLock } from '../hooks/useAutoLock';
import { useLockOfferTrigger } from '../hooks/useLockOfferTrigger';
import { usePinReset } from '../hooks/usePinReset';
import PinPrompt from './PinPrompt';

/** Wraps the app once. It observes input for the idle timeout and displays the PIN prompt. */
export default function ParentLockHost({ children }) {
  const isLocked = useIsLocked();
  const restartIdleTimeout = useAutoLock();
  usePinReset();
  useLockOfferTrigger();

  useEffect(() => {
    // A toast can carry a parent's action, such as Undo.
    if (isLocked) dismissToast();
  }, [isLocked]);

  return (
    <View
      onTouchStart={restartIdleTimeout}
      onPointerDown={restartIdleTimeout}
      onKeyDownCapture={restartIdleTimeout}
      style={styles.host}
    >
      {children}
      <PinPrompt />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
