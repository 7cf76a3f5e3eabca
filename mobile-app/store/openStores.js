import { isPlusActive } from '@plumjar/core';
import { createClockStore } from './clockStore.js';
import { openFamilyStore } from './familyStore.js';
import { createLockStore } from './lockStore.js';
import { openSettingsStore } from './settingsStore.js';

/**
 * Reads the settings, the index and the family's small collections. It writes nothing.
 * @param {import('../services/interfaces.js').Services} services
 */
export async function openStores({ storage, getCurrentTime, createId }) {
  const settingsStore = await openSettingsStore(storage);
  const clockStore = createClockStore(getCurrentTime);
  const lockStore = createLockStore({ settingsStore, clockStore, createId });

  function getActionContext() {
    const { now, today } = clockStore.readClock();
    const isPlus = isPlusActive(settingsStore.getState().entitlement, now);
    return { now, today, createId, isPlus, isLocked: lockStore.getState().isLocked };
  }

  const familyStore = await openFamilyStore({ storage, getActionContext });
  return { familyStore, settingsStore, clockStore, lockStore, getActionContext };
}
