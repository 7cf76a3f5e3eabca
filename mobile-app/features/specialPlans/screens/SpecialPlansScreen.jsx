import { SPECIAL_PLAN_STATUSES, getSpecialPlanPage } from '@plumjar/core';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, EmptyState, Screen, SegmentedControl } from '../../../components';
import { useActiveMember, usePagedQuery, useToday } from '../../../hooks';
import { MemberBar } from '../../members';
import SpecialPlanLink from '../components/SpecialPlanLink';
import SpecialPlanSummary from '../components/SpecialPlanSummary';

const PAGE_SIZE = 10;

export default function SpecialPlansScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('active');
  const filter = { memberId: useActiveMember().id, today: useToday(), status };
  const { page, loadMore } = usePagedQuery(getSpecialPlanPage, filter, PAGE_SIZE);

  const handleAdd = () => navigation.navigate('NewSpecialPlan');

  return (
    <Screen header={<MemberBar />}>
      <AppText role="heading" variant="title">
        {t('routes.SpecialPlans')}
      </AppText>
      <SegmentedControl
        optionRole="tab"
        options={SPECIAL_PLAN_STATUSES.map((value) => ({
          value,
          label: t(`specialPlans.statuses.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      {page.views.map((view) => (
        <SpecialPlanLink key={view.specialPlan.id} view={view}>
          <SpecialPlanSummary view={view} />
        </SpecialPlanLink>
      ))}
      {page.hasMore && <Button variant="text" label={t('common.showMore')} onPress={loadMore} />}
      {status === 'active' && page.views.length > 0 && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('specialPlans.newTitle')}
          onPress={handleAdd}
        />
      )}
      {page.views.length === 0 && (
        <EmptyState
          icon={Target}
          title={t(`specialPlans.empty.${status}.title`)}
          message={t(`specialPlans.empty.${status}.message`)}
          actionLabel={t('specialPlans.newTitle')}
          onAction={status === 'active' ? handleAdd : undefined}
        />
      )}
    </Screen>
  );
}
