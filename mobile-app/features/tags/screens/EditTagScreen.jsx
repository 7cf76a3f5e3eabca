import { findTagNode } from '@plumjar/core';
import { MissingRecord } from '../../../components';
import { useFamilyQuery, useFirstResult } from '../../../hooks';
import TagForm from '../components/TagForm';

export default function EditTagScreen({ route }) {
  const node = useFirstResult(useFamilyQuery(findTagNode, route.params?.tagId));
  return node ? <TagForm tag={node.tag} parentId={node.parentId} /> : <MissingRecord />;
}
