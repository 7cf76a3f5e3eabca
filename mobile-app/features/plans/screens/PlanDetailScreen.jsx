import { findPlanDetail, getPlanRef } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { Card, MissingRecord, Screen, SectionTitle, TitleBar } from '../../../components';
import { useFamilyQuery, useToday } from '../../../hooks';
import { LedgerEntryRow } from '../../ledger';
import { SilentRemindersNotice } from '../../reminders';
import ActionList from '../components/detail/ActionList';
import ExtensionBanner from '../components/detail/ExtensionBanner';
import PlanHeader from '../components/detail/PlanHeader';
import PlanProperties from '../components/detail/PlanProperties';
import StatusButtons from '../components/detail/StatusButtons';
import PlanSkeleton from '../components/PlanSkeleton';

// Not a modal route: iOS would present every screen pushed from it as a modal, above the toasts.
export default function PlanDetailScreen({ route }) {
  const { t } = useTranslation();
  const planRef = getPlanRef(route.params ?? {});
  const detail = useFamilyQuery(findPlanDetail, { planRef, today: useToday() });

  if (detail === undefined) return <PlanSkeleton title={t('plans.detail.title')} />;
  if (detail === null) return <MissingRecord />;

  return (
    <Screen
      header={<TitleBar title={t('plans.detail.title')} leading="close" />}
      footer={<StatusButtons detail={detail} />}
    >
      <Card>
        <PlanHeader planView={detail.planView} />
        <PlanProperties detail={detail} />
      </Card>
      {detail.planView.plan.reminderTimes.length > 0 && <SilentRemindersNotice />}
      {detail.canExtend && <ExtensionBanner series={detail.series} />}
      <ActionList detail={detail} />
      {detail.entries.length > 0 && (
        <>
          <SectionTitle title={t('plans.detail.entries')} />
          <Card isList>
            {detail.entries.map((entry) => (
              <LedgerEntryRow key={entry.id} entry={entry} />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
