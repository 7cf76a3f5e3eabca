import { useStore } from 'zustand';
import { useStores } from '../../../services/AppContext';

/** @param {(state: import('../services/engineState').SyncEngineState) => *} [selector] */
export const useSyncState = (selector) => useStore(useStores().syncEngine, selector);
