import { reorderTags } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { ColorDot, ListRow, ReorderList, SectionTitle } from '../../../components';
import { useDispatchAction } from '../../../hooks';

/** Reorders `tags`, which are the children of `parent`, or the top level if it is null. */
export default function SiblingOrderList({ parent, tags, scrollRef }) {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();

  function handleReorder(orderedTags) {
    const tagIds = orderedTags.map(({ id }) => id);
    return dispatchAction(reorderTags, { parentId: parent?.id ?? null, tagIds });
  }

  return (
    <>
      <SectionTitle title={parent ? t('tags.inside', { name: parent.name }) : t('tags.topLevel')} />
      <ReorderList
        items={tags}
        getLabel={({ name }) => name}
        scrollRef={scrollRef}
        onReorder={handleReorder}
        renderItem={({ name, color }) => (
          <ListRow title={name} leading={<ColorDot color={color} size={14} />} />
        )}
      />
    </>
  );
}
