import { listParentCandidates } from '@plumjar/core';
import ListTree from 'lucide-react-native/icons/list-tree';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ColorSwatches, Field, FoldRow, TextField } from '../../../components';
import { useFamilyQuery } from '../../../hooks';
import TagOptions from './TagOptions';

/** The fields of a form from useTagForm(). `tagId` is absent for a new tag. */
export default function TagFields({ control, tagId }) {
  const { t } = useTranslation();
  const parentId = useWatch({ control, name: 'parentId' });
  const parentNodes = useFamilyQuery(listParentCandidates, tagId);
  const parent = parentNodes.find(({ tag }) => tag.id === parentId)?.tag;

  return (
    <>
      <Field
        control={control}
        name="name"
        component={TextField}
        label={t('tags.name')}
        autoFocus={!tagId}
        returnKeyType="done"
      />
      <Field control={control} name="color" component={ColorSwatches} label={t('tags.color')} />
      {parentNodes.length > 0 && (
        <FoldRow
          icon={ListTree}
          title={t('tags.parent')}
          summary={parent?.name ?? t('tags.topLevel')}
        >
          <Field
            control={control}
            name="parentId"
            component={TagOptions}
            nodes={parentNodes}
            label={t('tags.parent')}
            emptyLabel={t('tags.topLevel')}
          />
        </FoldRow>
      )}
    </>
  );
}
