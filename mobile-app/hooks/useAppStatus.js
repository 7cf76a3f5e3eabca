import { isPlusActive } from '@plumjar/core';
import { useStore } from 'zustand';
import { useStores } from '../services/AppContext';
import { useSetting } from './useSettings';

/** The local date. It moves on at midnight and on resume. */
export const useToday = () => useStore(useStores().clockStore, ({ today }) => today);

export const useIsLocked = () => useStore(useStores().lockStore, ({ isLocked }) => isLocked);

export function useIsPlus() {
  const entitlement = useSetting('entitlement');
  return useStore(useStores().clockStore, ({ now }) => isPlusActive(entitlement, now));
}
