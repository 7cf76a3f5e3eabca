import { useTranslation } from 'react-i18next';
import { Screen, Skeleton, TitleBar } from '../../../components';
import AccountActions from '../components/AccountActions';
import FirstRunExit from '../components/FirstRunExit';
import FirstSyncChoice from '../components/FirstSyncChoice';
import RejectedRecords from '../components/RejectedRecords';
import SignInOffer from '../components/SignInOffer';
import SyncNotConfigured from '../components/SyncNotConfigured';
import SyncStatusCard from '../components/SyncStatusCard';
import { useIsSyncConfigured } from '../hooks/useIsSyncConfigured';
import { useSyncState } from '../hooks/useSyncState';

function AccountContent({ isFromFirstRun }) {
  const isConfigured = useIsSyncConfigured();
  const { status, rejectedCount } = useSyncState();

  if (!isConfigured) return <SyncNotConfigured />;
  if (status === 'starting') return <Skeleton height={220} />;
  if (status === 'signedOut') return <SignInOffer />;
  return (
    <>
      {isFromFirstRun && status === 'idle' && <FirstRunExit />}
      <SyncStatusCard />
      {rejectedCount > 0 && <RejectedRecords />}
      <AccountActions />
    </>
  );
}

export default function AccountScreen({ route }) {
  const { t } = useTranslation();
  const { status } = useSyncState();
  const header = <TitleBar title={t('account.title')} />;

  if (status === 'needsChoice') return <FirstSyncChoice header={header} />;
  return (
    <Screen header={header}>
      <AccountContent isFromFirstRun={route.params?.from === 'firstRun'} />
    </Screen>
  );
}
