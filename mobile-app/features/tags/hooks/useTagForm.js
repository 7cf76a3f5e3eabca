import { listTagNodes, tagDraftSchema } from '@plumjar/core';
import { PALETTE } from '../../../constants';
import { useEditorForm, useFamilyQuery } from '../../../hooks';

function pickUnusedColor(nodes) {
  const isUnused = ({ color }) => nodes.every(({ tag }) => tag.color !== color);
  return (PALETTE.find(isUnused) ?? PALETTE[0]).color;
}

/** @param {{ tag?: object, parentId?: string | null }} [node] Without `tag`, the form adds one. */
export function useTagForm({ tag, parentId = null } = {}) {
  const nodes = useFamilyQuery(listTagNodes);
  return useEditorForm({
    schema: tagDraftSchema,
    defaultValues: { name: tag?.name ?? '', color: tag?.color ?? pickUnusedColor(nodes), parentId },
  });
}
