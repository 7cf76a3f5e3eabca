import { CUSTOM_THEME_ID } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { EditorScreen, Field } from '../../../components';
import {
  useDiscardGuard,
  useEditorForm,
  useFeatureGate,
  useSetting,
  useUpdateSettings,
} from '../../../hooks';
import ColorPicker from '../components/ColorPicker';
import { useActiveScheme } from '../hooks/useActiveScheme';
import { customColorDraftSchema, parseColorCode } from '../services/colorCode';

export default function CustomColorScreen() {
  const { t } = useTranslation();
  const scheme = useActiveScheme();
  const customColor = useSetting('customColor');
  const requestFeature = useFeatureGate();
  const updateSettings = useUpdateSettings();
  const { control, formState, handleSubmit } = useEditorForm({
    schema: customColorDraftSchema,
    defaultValues: { code: customColor ?? scheme.color },
  });
  const { leaveEditor } = useDiscardGuard(formState.isDirty);

  async function saveColor({ code }) {
    if (!requestFeature('themes', CUSTOM_THEME_ID)) return;
    const patch = { theme: CUSTOM_THEME_ID, customColor: parseColorCode(code) };
    if (await updateSettings(patch)) leaveEditor();
  }

  return (
    <EditorScreen title={t('settings.customColor.title')} onSave={handleSubmit(saveColor)}>
      <Field control={control} name="code" component={ColorPicker} />
    </EditorScreen>
  );
}
