import { useNavigation } from '@react-navigation/native';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useServices, useStores } from '../services/AppContext';

const getSystemTimeZone = () => getCalendars()[0].timeZone;

// Read at import, because Android can keep the runtime alive between two mounts of the app.
const RUNTIME_TIME_ZONE = getSystemTimeZone();

/**
 * Hermes caches the time zone and React Native never resets that cache, so after a zone change
 * "today" and the reminders stay in the old zone until a new runtime starts. The reload waits for
 * the foreground, and for every stack screen to close, since one may hold unsaved input.
 */
export function useTimeZoneReload() {
  const rootNavigation = useNavigation();
  const { deviceStatus } = useServices();
  const { clockStore } = useStores();

  useEffect(() => {
    return clockStore.subscribe(() => {
      if (getSystemTimeZone() === RUNTIME_TIME_ZONE) return;
      const { isForeground } = deviceStatus.getState();
      const hasStackScreen = rootNavigation.getRootState().index > 0;
      if (isForeground && !hasStackScreen) reloadAppAsync('The system time zone changed');
    });
  }, [clockStore, deviceStatus, rootNavigation]);
}
