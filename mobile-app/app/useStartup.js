import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { createSyncEngine } from '../features/account';
import { changeLanguage } from '../i18n';
import { NewerFormatError } from '../store/indexStorage';
import { openStores } from '../store/openStores';

SplashScreen.preventAutoHideAsync();

async function startApp(services, onBlocked) {
  try {
    await services.acquireStorageLock(onBlocked);
    const stores = await openStores(services);
    // Before the first screen renders, so that it never shows in the system's language first.
    await changeLanguage(stores.settingsStore.getState().language);
    const syncEngine = createSyncEngine({
      ...services,
      familyStore: stores.familyStore,
      timers: globalThis,
      getRandomFraction: Math.random,
    });
    return { status: 'ready', appContext: { services, stores: { ...stores, syncEngine } } };
  } catch (error) {
    console.warn('Failed to open storage', error);
    return { status: error instanceof NewerFormatError ? 'newerFormat' : 'failed' };
  }
}

/** Opens the stores. `status` is 'loading', 'blocked', 'newerFormat', 'failed' or 'ready'. */
export function useStartup(services) {
  const [startup, setStartup] = useState({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const updateStartup = (nextStartup) => isCurrent && setStartup(nextStartup);
    startApp(services, () => updateStartup({ status: 'blocked' })).then(updateStartup);
    return () => {
      isCurrent = false;
    };
  }, [services, attemptCount]);

  useEffect(() => {
    if (startup.status !== 'loading') SplashScreen.hide();
  }, [startup.status]);

  return { ...startup, retryStartup: () => setAttemptCount(attemptCount + 1) };
}
