import { listRejectedRecords } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, ListRow, SectionTitle, Skeleton } from '../../../components';
import { useFamilyQuery } from '../../../hooks';
import { useStores } from '../../../services/AppContext';
import { useAccountCommand } from '../hooks/useAccountCommand';
import { getRejectionCause } from '../services/rejectionCause';

const MAX_ROW_COUNT = 10;

function RejectedRow({ collection, record, reason }) {
  const { t } = useTranslation();
  const type = t([`account.rejected.types.${collection}`, 'account.rejected.types.fallback']);
  const name = record.title ?? record.name ?? record.giftName ?? record.text ?? record.note;

  return (
    <ListRow
      title={name ? t('account.rejected.namedRecord', { type, name }) : type}
      subtitle={t(`account.rejected.causes.${getRejectionCause(reason)}`)}
    />
  );
}

export default function RejectedRecords() {
  const { t } = useTranslation();
  const rejections = useFamilyQuery(listRejectedRecords);
  const [handleRetry, isRetrying] = useAccountCommand(useStores().syncEngine.retryRejectedRecords);

  if (!rejections) return <Skeleton height={160} />;
  const hiddenCount = rejections.length - MAX_ROW_COUNT;
  return (
    <Card>
      <SectionTitle title={t('account.rejected.title', { count: rejections.length })} />
      <AppText variant="small" tone="muted">
        {t('account.rejected.message')}
      </AppText>
      <View>
        {rejections.slice(0, MAX_ROW_COUNT).map((rejection) => (
          <RejectedRow key={rejection.record.id} {...rejection} />
        ))}
        {hiddenCount > 0 && (
          <AppText tone="muted">{t('account.rejected.more', { hiddenCount })}</AppText>
        )}
      </View>
      <Button
        variant="secondary"
        label={t('account.rejected.retry')}
        isBusy={isRetrying}
        onPress={handleRetry}
      />
    </Card>
  );
}
