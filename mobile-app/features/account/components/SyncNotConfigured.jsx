import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';

export default function SyncNotConfigured() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={CloudOff}
      title={t('account.status.notConfigured')}
      message={t('account.notConfiguredMessage')}
    />
  );
}
