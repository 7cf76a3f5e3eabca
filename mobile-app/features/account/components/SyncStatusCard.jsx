import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Button, Card, IconDisc } from '../../../components';
import { SPACING } from '../../../constants';
import { useDateFormat } from '../../../hooks';
import { useStores } from '../../../services/AppContext';
import { useSyncState } from '../hooks/useSyncState';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { getAccountErrorMessage } from '../services/accountErrors';
import SyncProgress from './SyncProgress';

function DetailRow({ label, value }) {
  return (
    <View accessible style={styles.detail}>
      <AppText variant="small" tone="muted">
        {label}
      </AppText>
      <AppText variant="smallStrong">{value}</AppText>
    </View>
  );
}

export default function SyncStatusCard() {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { syncEngine } = useStores();
  const { status, provider, errorCode, unsentCount, lastSyncedAt } = useSyncState();
  const { text, icon, tone } = useSyncSummary();

  return (
    <Card>
      <View style={styles.header}>
        <IconDisc icon={icon} tone={tone} size={52} />
        <View style={styles.titles}>
          <AppText role="status" aria-live="polite" variant="heading">
            {text}
          </AppText>
          <AppText variant="detail" tone="muted">
            {t(`account.signedInWith.${provider}`)}
          </AppText>
        </View>
      </View>
      <SyncProgress />
      {status === 'offline' && <Banner tone="muted" message={t('account.offlineMessage')} />}
      {status === 'failed' && <Banner tone="warning" message={getAccountErrorMessage(errorCode)} />}
      <DetailRow
        label={t('account.lastSync')}
        value={lastSyncedAt ? formatDateTime(lastSyncedAt) : t('account.notYet')}
      />
      <DetailRow
        label={t('account.unsent')}
        value={unsentCount > 0 ? t('account.changes', { count: unsentCount }) : t('common.none')}
      />
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('account.syncNow')}
        isBusy={status === 'syncing'}
        onPress={syncEngine.syncNow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
