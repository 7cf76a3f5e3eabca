import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, IconDisc, ListRow } from '../../../components';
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
    <Card isList>
      <ListRow
        leading={<IconDisc icon={Lock} size={40} />}
        title={t('parentLock.offerTitle')}
        subtitle={t('parentLock.offerMessage')}
        aria-label={t('parentLock.offerTitle')}
        tone="primary"
        accessory={null}
        onPress={handleAccept}
        trailing={
          <IconButton
            icon={X}
            label={t('parentLock.notNow')}
            variant="plain"
            tone="muted"
            onPress={closeOffer}
          />
        }
      />
    </Card>
  );
}
