import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../../../components';
import { useSetting, useUpdateSettings } from '../../../hooks';
import { useServices } from '../../../services/AppContext';
import { reminderStatusStore, updateReminderStatus } from '../services/reminderStatusStore';

/**
 * @returns {{ permission: string | null, requestPermission: () => Promise<void> }} Call
 *   `requestPermission` after saving a reminder. It prompts only if the user has not decided yet,
 *   and never rejects.
 */
export function useReminderPermission() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const permission = useStore(reminderStatusStore, (status) => status.permission);
  const isNoticeDismissed = useSetting('isReminderNoticeDismissed');
  const updateSettings = useUpdateSettings();

  async function promptIfUndetermined() {
    const currentPermission = await notifier.getPermission();
    if (currentPermission !== 'undetermined') return currentPermission;

    const nextPermission = await notifier.requestPermission();
    if (nextPermission === 'granted' && notifier.openExactAlarmSettings) {
      showToast({
        tone: 'info',
        message: t('reminders.exactAlarmMessage'),
        actionLabel: t('reminders.openSettings'),
        onAction: notifier.openExactAlarmSettings,
      });
    }
    return nextPermission;
  }

  async function requestPermission() {
    try {
      updateReminderStatus({ permission: await promptIfUndetermined() });
    } catch (error) {
      console.warn('Failed to request the notification permission', error);
    }
    if (isNoticeDismissed) await updateSettings({ isReminderNoticeDismissed: false });
  }

  return { permission, requestPermission };
}
