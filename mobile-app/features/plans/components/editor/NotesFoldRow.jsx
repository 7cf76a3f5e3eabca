import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, FoldRow, TextField } from '../../../../components';

export default function NotesFoldRow() {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const { errors } = useFormState({ control });
  const notes = useWatch({ control, name: 'notes' });

  return (
    <FoldRow
      icon={TextAlignStart}
      title={t('plans.fields.notes')}
      summary={notes}
      hasError={Boolean(errors.notes)}
    >
      <Field
        control={control}
        name="notes"
        component={TextField}
        label={t('plans.fields.notes')}
        isLabelHidden
        multiline
      />
    </FoldRow>
  );
}
