import { useTranslation } from 'react-i18next';

const NO_RATE = '—';

/** Returns a function that words a PlanTally, such as "67% · 0 pending · 1 not done". */
export function useDaySummary() {
  const { t } = useTranslation();

  return function formatDaySummary({ percent, pendingCount, notDoneCount }) {
    if (percent === null) return NO_RATE;
    const parts = [`${percent}%`, t('plans.pendingCount', { count: pendingCount })];
    if (notDoneCount > 0) parts.push(t('plans.notDoneCount', { count: notDoneCount }));
    return parts.join(' · ');
  };
}
