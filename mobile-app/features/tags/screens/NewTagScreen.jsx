import { findTag } from '@plumjar/core';
import { useFamilyQuery } from '../../../hooks';
import TagForm from '../components/TagForm';

export default function NewTagScreen({ route }) {
  const parent = useFamilyQuery(findTag, route.params?.parentId);
  return <TagForm parentId={parent?.id} />;
}
