// This device's preferences. They are neither synced nor backed up.
import { DEFAULT_THEME_ID } from '@plumjar/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

export const SETTINGS_KEY = 'settings';

export const DEFAULT_SETTINGS = {
  activeMemberId: null,
  appearance: 'system',
  backupNudge: null,
  customColor: null,
  entitlement: null,
  fontScale: 1,
  holidayRegion: 'CN',
  isReminderNoticeDismissed: false,
  language: 'system',
  lastBackupAt: null,
  lockOffer: 'pending', // Then 'open', then 'closed'.
  mutedMemberIds: [],
  paperSize: null, // Follows the device's region until it is chosen.
  parentLock: null,
  pinResetAt: null,
  showsLunarDates: true,
  tabOrder: ['Week', 'Calendar', 'Gifts', 'Statistics'],
  theme: DEFAULT_THEME_ID,
  weekStart: 1,
};

/** @param {import('../services/interfaces.js').KeyValueStorage} storage */
export async function openSettingsStore(storage) {
  const storedSettings = JSON.parse(await storage.getItem(SETTINGS_KEY));
  const store = createStore(() => ({ ...DEFAULT_SETTINGS, ...storedSettings }));
  const queue = new Mutex();

  /**
   * Rejects, and changes nothing, if storage fails.
   * @param {object | ((settings: object) => object)} patch
   */
  function update(patch) {
    return queue.runExclusive(async () => {
      const settings = store.getState();
      const nextSettings = {
        ...settings,
        ...(typeof patch === 'function' ? patch(settings) : patch),
      };
      await storage.setItem(SETTINGS_KEY, JSON.stringify(nextSettings));
      store.setState(nextSettings);
    });
  }

  const { getState, getInitialState, subscribe } = store;
  return { getState, getInitialState, subscribe, update };
}
