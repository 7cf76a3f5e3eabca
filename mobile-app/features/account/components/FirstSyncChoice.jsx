import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner, SectionTitle, Skeleton } from '../../../components';
import { useChoicePreview } from '../hooks/useChoicePreview';
import { useSyncState } from '../hooks/useSyncState';
import { getAccountErrorMessage } from '../services/accountErrors';
import FirstSyncForm from './FirstSyncForm';
import SyncProgress from './SyncProgress';

/** Asks what to do with the device's records when it first signs in to an account. */
export default function FirstSyncChoice() {
  const { t } = useTranslation();
  const { isFromOtherAccount } = useSyncState();
  const { preview, error, reloadPreview } = useChoicePreview();

  return (
    <>
      <SectionTitle title={t('account.choice.title')} />
      {isFromOtherAccount && (
        <Banner tone="warning" icon={TriangleAlert} message={t('account.choice.otherAccount')} />
      )}
      <SyncProgress />
      {!preview && !error && <Skeleton count={3} height={96} />}
      {error && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          message={getAccountErrorMessage(error.code)}
          actionLabel={t('common.retry')}
          onAction={reloadPreview}
        />
      )}
      {preview && <FirstSyncForm preview={preview} />}
    </>
  );
}
