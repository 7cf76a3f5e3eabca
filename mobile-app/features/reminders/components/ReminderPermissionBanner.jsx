import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useServices } from '../../../services/AppContext';
import { useReminderPermission } from '../hooks/useReminderPermission';

/** Leads to the settings while the notification permission is denied. */
export default function ReminderPermissionBanner({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifier } = useServices();
  const { permission } = useReminderPermission();

  function handlePress() {
    if (notifier.openSettings) notifier.openSettings();
    else navigation.navigate('Reminders');
  }

  if (permission !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={t('reminders.deniedBanner')}
      actionLabel={t('reminders.openSettings')}
      onAction={handlePress}
      style={style}
    />
  );
}
