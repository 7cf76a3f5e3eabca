import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Button, Sheet } from '../../../components';
import { reportSaveFailure, useDateFormat } from '../../../hooks';
import { useStores } from '../../../services/AppContext';

/** Offers to schedule a PIN reset, or shows the deadline of the scheduled one. */
export default function ForgotPin({ resetAt }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { lockStore } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleStart() {
    setIsSheetOpen(false);
    lockStore.requestReset().catch(reportSaveFailure);
  }

  return (
    <>
      {resetAt ? (
        <Banner
          tone="warning"
          icon={Timer}
          message={t('parentLock.resetPending', { time: formatDateTime(resetAt) })}
        />
      ) : (
        <Button
          variant="text"
          label={t('parentLock.forgot')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        opensAboveCover
        title={t('parentLock.forgot')}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText tone="muted">{t('parentLock.forgotMessage')}</AppText>
        <Button
          size="large"
          icon={Timer}
          label={t('parentLock.startReset')}
          onPress={handleStart}
        />
      </Sheet>
    </>
  );
}
