import { LIMITS } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { Field, FieldRow, NumberField, TextField, TimeField } from '../../../components';
import { PLAN_EMOJI } from '../../../constants';
import { QuadrantFoldRow } from '../../tags';
import EmojiTextField from './EmojiTextField';
import ItemScheduleFields from './ItemScheduleFields';

export default function ItemFields({ path }) {
  const { t } = useTranslation();

  return (
    <>
      <EmojiTextField
        name={`${path}.title`}
        emojiName={`${path}.emoji`}
        emojiOptions={PLAN_EMOJI}
        label={t('plans.fields.title')}
      />
      <FieldRow>
        <Field
          name={`${path}.points`}
          component={NumberField}
          label={t('plans.fields.points')}
          max={LIMITS.planPoints}
        />
        <Field
          name={`${path}.time`}
          component={TimeField}
          label={t('plans.fields.time')}
          placeholder={t('plans.fields.noTime')}
          isClearable
        />
      </FieldRow>
      <ItemScheduleFields path={path} />
      <Field
        name={`${path}.tagName`}
        component={TextField}
        label={t('tags.tag')}
        hint={t('templates.editor.tagHint')}
      />
      <QuadrantFoldRow name={`${path}.quadrant`} />
    </>
  );
}
