import { createPlanDraft, createPlans, isValidDate } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components';
import { useActiveMember, useDispatchAction, useSetting, useToday } from '../../../hooks';
import PlanForm from '../components/editor/PlanForm';
import { useCreationSummary } from '../hooks/useCreationSummary';

/** The `date` parameter is the day that the previous screen shows, if it shows one. */
export default function NewPlanScreen({ route }) {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const formatCreationSummary = useCreationSummary();
  const memberId = useActiveMember().id;
  const today = useToday();
  const weekStart = useSetting('weekStart');
  const region = useSetting('holidayRegion');
  const visibleDate = route.params?.date;
  const date = isValidDate(visibleDate) ? visibleDate : today;

  const isVisible = (plan) => plan.memberId === memberId && plan.date === visibleDate;

  async function saveDraft(draft) {
    const changes = await dispatchAction(createPlans, { draft });
    if (!changes) return false;
    if (!changes.plans.every(isVisible)) {
      showToast({ message: formatCreationSummary(changes.plans) });
    }
    return true;
  }

  return (
    <PlanForm
      isNew
      title={t('plans.editor.newTitle')}
      initialDraft={createPlanDraft({ memberId, date, weekStart, region })}
      onSave={saveDraft}
    />
  );
}
