import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../services/AppContext';
import { reportSaveFailure } from './reportSaveFailure';

/** @param {string} name A key of DEFAULT_SETTINGS in store/settingsStore.js. */
export const useSetting = (name) =>
  useStore(useStores().settingsStore, (settings) => settings[name]);

/** Returns `updateSettings(patch)`, which reports a failure and resolves to whether it saved. */
export function useUpdateSettings() {
  const { settingsStore } = useStores();
  return useCallback(
    async (patch) => {
      try {
        await settingsStore.update(patch);
        return true;
      } catch (error) {
        reportSaveFailure(error);
        return false;
      }
    },
    [settingsStore],
  );
}
