import { FREE_TIER } from '@plumjar/core';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';

/** Says how many of a template's gifts are left out, and why. */
export default function GiftNotices({ giftCounts: { overLimit, owned } }) {
  const { t } = useTranslation();

  return (
    <>
      {overLimit > 0 && (
        <Banner
          tone="warning"
          icon={Gift}
          message={t('templates.apply.giftsOverLimit', {
            count: overLimit,
            max: FREE_TIER.giftLimit,
          })}
        />
      )}
      {owned > 0 && (
        <Banner
          tone="muted"
          icon={Gift}
          message={t('templates.apply.giftsOwned', { count: owned })}
        />
      )}
    </>
  );
}
