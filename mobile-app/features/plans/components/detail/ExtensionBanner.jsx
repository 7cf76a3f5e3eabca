import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { useExtendSeries } from '../../hooks/useExtendSeries';
import { usePlanDateFormat } from '../../hooks/usePlanDateFormat';

export default function ExtensionBanner({ series }) {
  const { t } = useTranslation();
  const formatPlanDate = usePlanDateFormat();
  const requestExtension = useExtendSeries();

  return (
    <Banner
      icon={CalendarPlus}
      message={t('plans.extension.endDate', { date: formatPlanDate(series.rule.endDate) })}
      actionLabel={t('plans.extension.extend')}
      onAction={() => requestExtension([series.id])}
    />
  );
}
