import { useTranslation } from 'react-i18next';
import { EmojiField, Field, TextField } from '../../../components';

/** The form value `name` as text, with a picker for the form value `emojiName` beside it. */
export default function EmojiTextField({ name, label, emojiName, emojiOptions }) {
  const { t } = useTranslation();

  return (
    <Field
      name={name}
      component={TextField}
      label={label}
      sideControl={
        <Field
          name={emojiName}
          component={EmojiField}
          label={t('templates.editor.picture')}
          options={emojiOptions}
          isClearable
        />
      }
    />
  );
}
