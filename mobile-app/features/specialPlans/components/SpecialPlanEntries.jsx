import { listSubjectEntries } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle, Skeleton } from '../../../components';
import { useFamilyQuery } from '../../../hooks';
import { LedgerEntryRow } from '../../ledger';

export default function SpecialPlanEntries({ specialPlan: { id, memberId, homeMonth } }) {
  const { t } = useTranslation();
  const entries = useFamilyQuery(listSubjectEntries, { id, memberId, homeMonth });

  if (!entries) return <Skeleton height={68} />;
  if (entries.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('specialPlans.entries')} />
      <Card isList>
        {entries.map((entry) => (
          <LedgerEntryRow key={entry.id} entry={entry} />
        ))}
      </Card>
    </>
  );
}
