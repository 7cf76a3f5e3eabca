import { useEffect } from 'react';
import { reportSaveFailure } from '../../../hooks';
import { useStores } from '../../../services/AppContext';

/** Applies a due PIN reset at start-up and on each refresh of the clock. */
export function usePinReset() {
  const { clockStore, lockStore } = useStores();

  useEffect(() => {
    const applyDueReset = () => lockStore.applyDueReset().catch(reportSaveFailure);
    applyDueReset();
    return clockStore.subscribe(applyDueReset);
  }, [clockStore, lockStore]);
}
