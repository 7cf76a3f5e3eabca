import { hasNewLocalGift } from '@plumjar/core';
import { useEffect } from 'react';
import { useSetting, useUpdateSettings } from '../../../hooks';
import { useStores } from '../../../services/AppContext';

/** Opens LockOffer when this device creates its first gift, in the editor or from a template. */
export function useLockOfferTrigger() {
  const { familyStore } = useStores();
  const updateSettings = useUpdateSettings();
  const hasPin = useSetting('parentLock') !== null;
  const isPending = useSetting('lockOffer') === 'pending' && !hasPin;

  useEffect(() => {
    if (!isPending) return undefined;
    return familyStore.subscribe(({ snapshot }, previousState) => {
      if (hasNewLocalGift(previousState.snapshot, snapshot)) updateSettings({ lockOffer: 'open' });
    });
  }, [familyStore, isPending, updateSettings]);
}
