import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { dismissPrompt, dismissToast } from '../../../components';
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
    if (!isLocked) return;
    // Both can carry a parent's action, such as Undo or deleting the account.
    dismissToast();
    dismissPrompt();
  }, [isLocked]);

  return (
    <View
      onTouchStart={restartIdleTimeout}
      onPointerDown={restartIdleTimeout}
      onKeyDownCapture={restartIdleTimeout}
      // A phone's soft keyboard sends no touch or key event, but a field's change event bubbles.
      onChange={restartIdleTimeout}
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
