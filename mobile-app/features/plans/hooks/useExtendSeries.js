import { extendSeries } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components';
import { useDispatchAction } from '../../../hooks';
import { usePlanDateFormat } from './usePlanDateFormat';

/** Returns a function that extends the series of `seriesIds` and reports the result. */
export function useExtendSeries() {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const formatPlanDate = usePlanDateFormat();

  return async function requestExtension(seriesIds) {
    const changes = await dispatchAction(extendSeries, { seriesIds });
    const extendedSeries = changes?.series ?? [];
    if (extendedSeries.length === 0) return;
    const date = formatPlanDate(extendedSeries[0].rule.endDate);
    const message =
      extendedSeries.length === 1
        ? t('plans.extension.extendedUntil', { date })
        : t('plans.extension.extendedSeveral', { seriesCount: extendedSeries.length });
    showToast({ message });
  };
}
