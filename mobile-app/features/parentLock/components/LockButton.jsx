import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useIsLocked, useSetting } from '../../../hooks';
import { useStores } from '../../../services/AppContext';

/** Locks or unlocks. Without a PIN, it opens the lock's settings. */
export default function LockButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lockStore } = useStores();
  const isLocked = useIsLocked();
  const hasPin = useSetting('parentLock') !== null;

  const openSettings = () => navigation.navigate('ParentLock');

  if (isLocked) {
    return (
      <IconButton
        icon={Lock}
        variant="tinted"
        tone="onPrimary"
        label={t('parentLock.unlock')}
        onPress={lockStore.requestUnlock}
      />
    );
  }
  return (
    <IconButton
      icon={LockOpen}
      tone="primary"
      haptic="medium"
      label={hasPin ? t('parentLock.lockNow') : t('parentLock.title')}
      onPress={hasPin ? lockStore.lock : openSettings}
    />
  );
}
