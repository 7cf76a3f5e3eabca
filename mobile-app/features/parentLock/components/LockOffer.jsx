import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { OfferCard } from '../../../components';
import { useSetting, useUpdateSettings } from '../../../hooks';

/** A dismissible card that suggests the lock once. useLockOfferTrigger opens it. */
export default function LockOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const isOpen = useSetting('lockOffer') === 'open';

  const closeOffer = () => updateSettings({ lockOffer: 'closed' });

  function handleAccept() {
    closeOffer();
    navigation.navigate('ParentLock');
  }

  if (!isOpen) return null;
  return (
    <OfferCard
      icon={Lock}
      title={t('parentLock.offerTitle')}
      message={t('parentLock.offerMessage')}
      dismissLabel={t('parentLock.notNow')}
      onAccept={handleAccept}
      onDismiss={closeOffer}
    />
  );
}
