import { groupBy } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, SwipeRow } from '../../../components';
import { useDeleteTag } from '../hooks/useDeleteTag';
import TagMarker from './TagMarker';

const getRootId = ({ tag, ancestorIds }) => ancestorIds[0] ?? tag.id;

function TagRow({ node }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestDeletion = useDeleteTag();
  const { id, name } = node.tag;

  const handleEdit = () => navigation.navigate('EditTag', { tagId: id });
  const handleAddChild = () => navigation.navigate('NewTag', { parentId: id });

  return (
    <SwipeRow onEdit={handleEdit} onDelete={() => requestDeletion(node.tag)}>
      <ListRow
        aria-label={t('tags.editNamed', { name })}
        title={name}
        leading={<TagMarker node={node} />}
        accessory={null}
        onPress={handleEdit}
        trailing={
          <IconButton
            icon={Plus}
            label={t('tags.addChild', { name })}
            variant="plain"
            tone="primary"
            onPress={handleAddChild}
          />
        }
      />
    </SwipeRow>
  );
}

/** One card for each top-level tag and its descendants. */
export default function TagTree({ nodes }) {
  return Array.from(groupBy(nodes, getRootId), ([rootId, subtreeNodes]) => (
    <Card key={rootId} isList role="group" aria-label={subtreeNodes[0].tag.name}>
      {subtreeNodes.map((node) => (
        <TagRow key={node.tag.id} node={node} />
      ))}
    </Card>
  ));
}
