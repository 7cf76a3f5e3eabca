import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner, IconButton } from '../../../components';
import { RADII } from '../../../constants';
import { useSetting, useTheme, useUpdateSettings } from '../../../hooks';
import { useReminderPermission } from '../hooks/useReminderPermission';
import { reminderStatusStore } from '../services/reminderStatusStore';
import ReminderPermissionBanner from './ReminderPermissionBanner';

/**
 * Appears while upcoming reminders lack the permission, including those that arrived by sync.
 * Once dismissed, it stays hidden until a reminder is next saved on this device.
 */
export default function SilentRemindersNotice() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { permission, requestPermission } = useReminderPermission();
  const hasReminders = useStore(reminderStatusStore, (status) => status.hasReminders);
  const isDismissed = useSetting('isReminderNoticeDismissed');
  const updateSettings = useUpdateSettings();

  if (!hasReminders || permission === 'granted' || isDismissed) return null;

  const isDenied = permission === 'denied';
  const tone = isDenied ? 'warning' : 'primary';
  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].background }]}>
      {isDenied ? (
        <ReminderPermissionBanner style={styles.banner} />
      ) : (
        <Banner
          icon={Bell}
          message={t('reminders.undeterminedBanner')}
          onAction={requestPermission}
          style={styles.banner}
        />
      )}
      <IconButton
        icon={X}
        variant="plain"
        tone={tone}
        label={t('reminders.dismiss')}
        onPress={() => updateSettings({ isReminderNoticeDismissed: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control },
  banner: { flex: 1, paddingRight: 0 },
});
