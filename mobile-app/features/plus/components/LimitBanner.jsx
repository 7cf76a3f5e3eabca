import { isFeatureAvailable } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useIsPlus } from '../../../hooks';
import { TIER_LIMITS } from '../services/tierLimits';

/** Warns above a form that saving it needs Plus. The props are those of isFeatureAvailable. */
export default function LimitBanner({ feature, usage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPlus = useIsPlus();

  if (isFeatureAvailable(isPlus, feature, usage)) return null;
  return (
    <Banner
      tone="warning"
      icon={Lock}
      message={t(`plus.limits.${feature}`, TIER_LIMITS)}
      actionLabel={t('plus.limitAction')}
      onAction={() => navigation.navigate('Plus', { feature })}
    />
  );
}
