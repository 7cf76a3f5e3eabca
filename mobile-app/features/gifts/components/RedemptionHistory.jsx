import { getRedemptionPage } from '@plumjar/core';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Skeleton } from '../../../components';
import { usePagedQuery } from '../../../hooks';
import RedemptionCard from './RedemptionCard';

const PAGE_SIZE = 10;

export default function RedemptionHistory({ memberId }) {
  const { t } = useTranslation();
  const { page, loadMore } = usePagedQuery(getRedemptionPage, { memberId }, PAGE_SIZE);

  if (!page) return <Skeleton count={3} height={138} />;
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
    <>
      {page.redemptions.map((redemption) => (
        <RedemptionCard key={redemption.id} redemption={redemption} />
      ))}
      {page.hasMore && <Button variant="text" label={t('common.showMore')} onPress={loadMore} />}
    </>
  );
}
