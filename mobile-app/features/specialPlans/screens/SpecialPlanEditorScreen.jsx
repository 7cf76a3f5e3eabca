import { findSpecialPlanView } from '@plumjar/core';
import { MissingRecord } from '../../../components';
import { useFamilyQuery, useFirstResult, useToday } from '../../../hooks';
import SpecialPlanForm from '../components/SpecialPlanForm';

export default function SpecialPlanEditorScreen({ route }) {
  const specialPlanId = route.params?.specialPlanId;
  const today = useToday();
  const view = useFirstResult(useFamilyQuery(findSpecialPlanView, { specialPlanId, today }));

  if (specialPlanId && !view) return <MissingRecord />;
  return <SpecialPlanForm view={view} />;
}
