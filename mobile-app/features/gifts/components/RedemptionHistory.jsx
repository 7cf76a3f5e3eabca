import { getRedemptionPage } from '@plumjar/core';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Skeleton } from '../../../components';
import { SIZES, SPACING } from '../../../constants';
import { usePagedQuery } from '../../../hooks';
import RedemptionCard from './RedemptionCard';

const PAGE_SIZE = 10;

export default function RedemptionHistory({ memberId }) {
  const { t } = useTranslation();
  const { page, loadMore } = usePagedQuery(getRedemptionPage, { memberId }, PAGE_SIZE);

  if (!page) return <Skeleton count={3} height={138} style={styles.list} />;
  if (page.redemptions.length === 0) {
    return (
      <EmptyState
        icon={Ticket}
        title={t('gifts.noHistoryTitle')}
        message={t('gifts.noHistoryMessage')}
      />
    );
  }

  return (
    <View style={styles.list}>
      {page.redemptions.map((redemption) => (
        <RedemptionCard key={redemption.id} redemption={redemption} />
      ))}
      {page.hasMore && <Button variant="text" label={t('common.showMore')} onPress={loadMore} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: SIZES.contentMaxWidth, alignSelf: 'center', gap: SPACING.md },
});
