import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Button, Skeleton } from '../../../components';
import { useOffers } from '../hooks/useOffers';
import { usePurchases } from '../hooks/usePurchases';
import OfferPicker from './OfferPicker';

/** The offers, with Buy and Restore. It needs the Billing service. */
export default function PurchasePanel() {
  const { t } = useTranslation();
  const [selectedPlan, setSelectedPlan] = useState(null);
  const { status, offers, reloadOffers } = useOffers();
  const { isBusy, purchasePlan, restorePurchases } = usePurchases();
  const offer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];

  return (
    <>
      {status === 'loading' && <Skeleton height={96} />}
      {status === 'failed' && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={t('plus.offersFailed')}
          actionLabel={t('common.retry')}
          onAction={reloadOffers}
        />
      )}
      {status === 'ready' && (
        <>
          <OfferPicker offers={offers} value={offer.plan} onChange={setSelectedPlan} />
          <Button
            size="large"
            label={t('plus.purchase.action')}
            isBusy={isBusy}
            onPress={() => purchasePlan(offer.plan)}
          />
          <AppText variant="detail" tone="muted" isCentered>
            {t(`plus.plans.${offer.plan}.terms`, { price: offer.price })}
          </AppText>
        </>
      )}
      <Button
        variant="text"
        label={t('plus.restore.action')}
        isDisabled={isBusy}
        onPress={restorePurchases}
      />
    </>
  );
}
