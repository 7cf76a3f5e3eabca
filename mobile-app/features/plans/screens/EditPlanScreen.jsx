import { findPlanDraft, getPlanRef, listEditScopes, updatePlan } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { MissingRecord, showToast } from '../../../components';
import { useDispatchAction, useFamilyQuery, useFirstResult, useSetting } from '../../../hooks';
import PlanForm from '../components/editor/PlanForm';
import PlanSkeleton from '../components/PlanSkeleton';
import { usePlanDateFormat } from '../hooks/usePlanDateFormat';
import { chooseEditScope } from '../services/scopePrompts';

export default function EditPlanScreen({ route }) {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const formatPlanDate = usePlanDateFormat();
  const weekStart = useSetting('weekStart');
  const region = useSetting('holidayRegion');
  // A deep link can replace the parameters, and the draft must not be saved to another plan.
  const planRef = useFirstResult(getPlanRef(route.params ?? {}));
  const initialDraft = useFirstResult(
    useFamilyQuery(findPlanDraft, { planRef, weekStart, region }),
  );

  function reportOffscreenChanges(draft, scope) {
    const becomesSeries = initialDraft.repeat.kind === 'none' && draft.repeat.kind !== 'none';
    if (scope === 'future' || becomesSeries) {
      showToast({ message: t('plans.editor.seriesSaved') });
    } else if (draft.date !== initialDraft.date) {
      showToast({ message: t('plans.moved', { date: formatPlanDate(draft.date) }) });
    }
  }

  async function saveDraft(draft) {
    const scope = await chooseEditScope(listEditScopes(initialDraft, draft));
    if (!scope || !(await dispatchAction(updatePlan, { planRef, draft, scope }))) return false;
    reportOffscreenChanges(draft, scope);
    return true;
  }

  if (initialDraft === undefined) return <PlanSkeleton title={t('plans.editor.editTitle')} />;
  if (initialDraft === null) return <MissingRecord />;
  return (
    <PlanForm title={t('plans.editor.editTitle')} initialDraft={initialDraft} onSave={saveDraft} />
  );
}
