import { PLUS_FEATURES } from '@plumjar/core';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Button, Screen, TitleBar } from '../../../components';
import { useGoBack, useIsPlus } from '../../../hooks';
import { useServices } from '../../../services/AppContext';
import BenefitList from '../components/BenefitList';
import PlusHero from '../components/PlusHero';
import PurchasePanel from '../components/PurchasePanel';
import { usePlusStatusText } from '../hooks/usePlusStatusText';
import { TIER_LIMITS } from '../services/tierLimits';

function Paywall({ feature }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const statusText = usePlusStatusText();

  return (
    <>
      <PlusHero
        title={feature ? t('plus.limitHeadline') : t('plus.headline')}
        message={feature ? t(`plus.limits.${feature}`, TIER_LIMITS) : statusText}
      />
      <BenefitList highlightedFeature={feature} />
      {billing ? (
        <PurchasePanel />
      ) : (
        <Banner tone="warning" icon={Info} message={t('plus.unavailable')} />
      )}
      <AppText variant="detail" tone="muted" isCentered>
        {t('plus.freeFeatures')}
      </AppText>
    </>
  );
}

function ActivePlus() {
  const { t } = useTranslation();
  const statusText = usePlusStatusText();
  const goBack = useGoBack();

  return (
    <>
      <PlusHero title={t('plus.activeHeadline')} message={statusText} />
      <BenefitList />
      <Button size="large" label={t('common.done')} onPress={goBack} />
    </>
  );
}

/** The route's optional `feature` parameter names the limit that led here. */
export default function PlusScreen({ route }) {
  const { t } = useTranslation();
  const isPlus = useIsPlus();
  const feature = PLUS_FEATURES.find((name) => name === route.params?.feature);

  return (
    <Screen header={<TitleBar leading="close" title={t('plus.title')} />}>
      {isPlus ? <ActivePlus /> : <Paywall feature={feature} />}
    </Screen>
  );
}
