import { listMembers } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { useFamilyQuery } from '../../../hooks';
import { usePlanDateFormat } from './usePlanDateFormat';

/** Returns a function that describes new plans: how many, for whom, and from which date. */
export function useCreationSummary() {
  const { t } = useTranslation();
  const formatPlanDate = usePlanDateFormat();
  const members = useFamilyQuery(listMembers);

  return function formatCreationSummary(plans) {
    const names = members
      .filter(({ id }) => plans.some(({ memberId }) => memberId === id))
      .map(({ name }) => name)
      .join(t('plans.listSeparator'));
    const dates = [...new Set(plans.map(({ date }) => date))].sort();
    const params = { names, date: formatPlanDate(dates[0]) };
    return dates.length === 1
      ? t('plans.editor.addedOnDate', params)
      : t('plans.editor.addedFromDate', { ...params, planCount: plans.length });
  };
}
