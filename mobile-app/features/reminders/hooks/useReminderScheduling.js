import { useCallback } from 'react';
import { useBackgroundJob } from '../../../hooks';
import { i18n } from '../../../i18n';
import { useServices, useStores } from '../../../services/AppContext';
import { reconcileReminders } from '../services/reconcileReminders';
import { reminderStatusStore, updateReminderStatus } from '../services/reminderStatusStore';

/** Keeps the device's pending notifications consistent with the records. Mount it once. */
export function useReminderScheduling() {
  const { notifier } = useServices();
  const { familyStore, settingsStore, clockStore } = useStores();

  const updateReminders = useCallback(async () => {
    const { now } = clockStore.readClock();
    const { mutedMemberIds } = settingsStore.getState();
    const dependencies = { notifier, familyStore, t: i18n.t };
    updateReminderStatus(await reconcileReminders(dependencies, { now, mutedMemberIds }));
  }, [notifier, familyStore, settingsStore, clockStore]);

  useBackgroundJob('reminders', updateReminders, reminderStatusStore);
}
