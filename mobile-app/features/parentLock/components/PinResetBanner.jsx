import { useNavigation } from '@react-navigation/native';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useDateFormat, useSetting } from '../../../hooks';
import { useStores } from '../../../services/AppContext';

/** Shows a scheduled or completed PIN reset, since a child may have requested it. */
export default function PinResetBanner() {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const navigation = useNavigation();
  const { lockStore } = useStores();
  const scheduledAt = useSetting('parentLock')?.resetAt;
  const completedAt = useSetting('pinResetAt');

  if (scheduledAt) {
    return (
      <Banner
        tone="warning"
        icon={Timer}
        message={t('parentLock.resetPending', { time: formatDateTime(scheduledAt) })}
        actionLabel={t('parentLock.cancelReset')}
        onAction={lockStore.requestUnlock}
      />
    );
  }
  if (!completedAt) return null;
  return (
    <Banner
      tone="warning"
      icon={LockOpen}
      message={t('parentLock.resetCompleted', { time: formatDateTime(completedAt) })}
      onAction={() => navigation.navigate('ParentLock')}
    />
  );
}
