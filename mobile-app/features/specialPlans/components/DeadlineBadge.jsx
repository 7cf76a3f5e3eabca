import { countDaysBetween } from '@plumjar/core';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { useToday } from '../../../hooks';

/** A special plan's status or, while it is active, the time left. */
export default function DeadlineBadge({ view: { specialPlan, status } }) {
  const { t } = useTranslation();
  const today = useToday();

  if (status === 'achieved') {
    return <Badge tone="success" icon={Trophy} label={t('specialPlans.statuses.achieved')} />;
  }
  if (status === 'expired')
    return <Badge tone="muted" label={t('specialPlans.statuses.expired')} />;
  if (today < specialPlan.startDate)
    return <Badge tone="muted" label={t('specialPlans.upcoming')} />;

  const remainingDayCount = countDaysBetween(today, specialPlan.endDate);
  if (remainingDayCount === 0) return <Badge tone="warning" label={t('specialPlans.endsToday')} />;
  return <Badge tone="default" label={t('specialPlans.daysLeft', { count: remainingDayCount })} />;
}
