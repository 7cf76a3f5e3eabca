import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../services/AppContext';
import { reportSaveFailure } from './reportSaveFailure';

// Writable while locked. A purchase can complete after the store's own sheet has locked the app.
const UNRESTRICTED_SETTINGS = new Set(['activeMemberId', 'entitlement', 'lockOffer']);

function requiresUnlock(patch, settings) {
  const changes = typeof patch === 'function' ? patch(settings) : patch;
  return Object.keys(changes).some((name) => !UNRESTRICTED_SETTINGS.has(name));
}

/** @param {string} name A key of DEFAULT_SETTINGS in store/settingsStore.js. */
export const useSetting = (name) =>
  useStore(useStores().settingsStore, (settings) => settings[name]);

/**
 * Returns `updateSettings(patch)`, which asks for the PIN while the app is locked, reports a
 * failure, and resolves to whether it saved.
 */
export function useUpdateSettings() {
  const { lockStore, settingsStore } = useStores();
  return useCallback(
    async (patch) => {
      if (requiresUnlock(patch, settingsStore.getState()) && !(await lockStore.requestUnlock())) {
        return false;
      }
      try {
        await settingsStore.update(patch);
        return true;
      } catch (error) {
        reportSaveFailure(error);
        return false;
      }
    },
    [lockStore, settingsStore],
  );
}
