import { createTemplateDraft } from '@plumjar/core';
import { MissingRecord } from '../../../components';
import TemplateForm from '../components/TemplateForm';
import { useTemplate } from '../hooks/useTemplate';

/** Edits the route's `templateId`, or creates a template, which starts as a copy of `sourceId`. */
export default function TemplateEditorScreen({ route }) {
  const { templateId, sourceId } = route.params ?? {};
  const template = useTemplate(templateId ?? sourceId);

  if (templateId && !template) return <MissingRecord />;
  return (
    <TemplateForm
      templateId={template?.builtIn ? undefined : templateId}
      initialDraft={createTemplateDraft(template)}
    />
  );
}
