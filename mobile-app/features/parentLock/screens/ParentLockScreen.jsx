import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Screen,
  Sheet,
  TitleBar,
  showToast,
} from '../../../components';
import { useOpenMainScreen, useSetting, useUpdateSettings } from '../../../hooks';
import { useStores } from '../../../services/AppContext';
import LockOptions from '../components/LockOptions';
import NewPinForm from '../components/NewPinForm';
import { IDLE_TIMEOUT_MINUTES } from '../hooks/useAutoLock';

export default function ParentLockScreen() {
  const { t } = useTranslation();
  const { lockStore } = useStores();
  const openMainScreen = useOpenMainScreen();
  const updateSettings = useUpdateSettings();
  const parentLock = useSetting('parentLock');
  const wasReset = useSetting('pinResetAt') !== null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = () => setIsSheetOpen(true);
  const closeSheet = () => setIsSheetOpen(false);
  const dismissResetBanner = () => updateSettings({ pinResetAt: null });

  function handleSaved() {
    closeSheet();
    showToast({ message: t('parentLock.pinSaved') });
  }

  function handleLock() {
    openMainScreen('Today');
    lockStore.lock();
  }

  const footer = parentLock ? (
    <Button size="large" icon={Lock} label={t('parentLock.lockNow')} onPress={handleLock} />
  ) : (
    <>
      <Button size="large" label={t('parentLock.setPin')} onPress={openSheet} />
      {wasReset && (
        <Button variant="text" label={t('parentLock.leaveOff')} onPress={dismissResetBanner} />
      )}
    </>
  );

  return (
    <Screen header={<TitleBar title={t('parentLock.title')} />} footer={footer}>
      <EmptyState
        icon={parentLock ? Lock : LockOpen}
        tone={parentLock ? 'success' : 'primary'}
        title={parentLock ? t('parentLock.enabledTitle') : t('parentLock.disabledTitle')}
        message={t('parentLock.deviceOnly')}
        style={styles.status}
      />
      {parentLock && (
        <LockOptions usesBiometrics={parentLock.usesBiometrics} onChangePin={openSheet} />
      )}
      <Card isList>
        <ListRow
          icon={CircleCheck}
          title={t('parentLock.childrenTitle')}
          subtitle={t('parentLock.childrenHint')}
        />
        <ListRow
          icon={Lock}
          title={t('parentLock.parentsTitle')}
          subtitle={t('parentLock.parentsHint')}
        />
        <ListRow
          icon={Timer}
          title={t('parentLock.autoLockTitle')}
          subtitle={t('parentLock.autoLockHint', { minutes: IDLE_TIMEOUT_MINUTES })}
        />
      </Card>
      <Sheet isOpen={isSheetOpen} title={t('parentLock.newPin')} onClose={closeSheet}>
        <NewPinForm onSaved={handleSaved} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 0 },
});
