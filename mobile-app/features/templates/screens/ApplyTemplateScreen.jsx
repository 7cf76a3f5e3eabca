import { isValidDate, undoTemplate } from '@plumjar/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord, playHaptic, showToast } from '../../../components';
import { useDispatchAction, useToday } from '../../../hooks';
import AppliedResult from '../components/AppliedResult';
import ApplyForm from '../components/ApplyForm';
import { useTemplate } from '../hooks/useTemplate';

/** The preview of a template and, once it is applied, the result. */
export default function ApplyTemplateScreen({ route }) {
  const { t } = useTranslation();
  const { templateId, startDate } = route.params;
  const [result, setResult] = useState(null);
  const dispatchAction = useDispatchAction();
  const template = useTemplate(templateId);
  const today = useToday();

  async function undoApplication({ appliedRefs }) {
    if (!(await dispatchAction(undoTemplate, appliedRefs))) return;
    setResult(null);
    showToast({ tone: 'info', message: t('templates.result.undone') });
  }

  function handleApplied(nextResult) {
    setResult(nextResult);
    playHaptic('success');
    showToast({
      message: t('templates.result.added', { count: nextResult.appliedRefs.planRefs.length }),
      actionLabel: t('common.undo'),
      onAction: () => undoApplication(nextResult),
    });
  }

  if (!template) return <MissingRecord />;
  if (result)
    return (
      <AppliedResult title={template.name} {...result} onUndo={() => undoApplication(result)} />
    );

  const initialStartDate = isValidDate(startDate) && startDate > today ? startDate : today;
  return (
    <ApplyForm template={template} initialStartDate={initialStartDate} onApplied={handleApplied} />
  );
}
