import { findTag } from '@plumjar/core';
import Tag from 'lucide-react-native/icons/tag';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, FoldRow } from '../../../components';
import { useFamilyQuery } from '../../../hooks';
import TagField from './TagField';

/** A folded TagField for the form value `tagId`. */
export default function TagFoldRow({ control }) {
  const { t } = useTranslation();
  const tag = useFamilyQuery(findTag, useWatch({ control, name: 'tagId' }));

  return (
    <FoldRow icon={Tag} title={t('tags.tag')} summary={tag?.name}>
      <Field control={control} name="tagId" component={TagField} />
    </FoldRow>
  );
}
