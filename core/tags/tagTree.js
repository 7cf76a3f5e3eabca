// The tree is derived from parentId. A deleted parent or a cycle, which two devices can create
// between them, is resolved here identically on each, with no further write.
import { compareByOrder, compareStrings } from '../records/ordering.js';
import { findLiveRecord, getFamilyCollection } from '../snapshot/readSnapshot.js';
import { groupBy, memoizeByIdentity } from '../utils/collections.js';
import { BUILT_IN_TAG_TIMESTAMP, getBuiltInTagFlag } from './builtInTags.js';

/**
 * @typedef {object} TagNode
 * @property {object} tag
 * @property {string | null} parentId The effective parent.
 * @property {string[]} ancestorIds From the root down to the parent. Its length is the depth.
 */

const compareByUpdate = (left, right) =>
  compareStrings(left.updatedAt, right.updatedAt) || compareStrings(left.id, right.id);

/** Follows stored parent ids upwards, until the root or the first repeat. */
function listStoredAncestors(tag, tagsById) {
  const ancestors = new Set();
  let ancestor = tagsById.get(tag.parentId);
  while (ancestor && !ancestors.has(ancestor)) {
    ancestors.add(ancestor);
    ancestor = tagsById.get(ancestor.parentId);
  }
  return [...ancestors];
}

/** In a cycle, the least recently changed tag becomes a root, so the later move stands. */
function getEffectiveParentId(tag, tagsById) {
  const liveAncestors = listStoredAncestors(tag, tagsById).filter(({ deleted }) => !deleted);
  const isInCycle = liveAncestors.includes(tag);
  if (isInCycle && [...liveAncestors].sort(compareByUpdate)[0] === tag) return null;
  return liveAncestors[0]?.id ?? null;
}

const buildTagNodes = memoizeByIdentity((tagsById) => {
  const liveTags = [...tagsById.values()].filter(({ deleted }) => !deleted).sort(compareByOrder);
  const tagsByParent = groupBy(liveTags, (tag) => getEffectiveParentId(tag, tagsById));
  const listSubtree = (parentId, ancestorIds) =>
    (tagsByParent.get(parentId) ?? []).flatMap((tag) => [
      { tag, parentId, ancestorIds },
      ...listSubtree(tag.id, [...ancestorIds, tag.id]),
    ]);
  return listSubtree(null, []);
});

/**
 * Whether `tag` is a built-in tag that nobody has edited and nothing uses, as after a template's
 * undo. It is hidden rather than deleted, since a tombstone would untag another device's plans.
 */
function isUnusedBuiltInTag(snapshot, tag, nodes) {
  const flag = getBuiltInTagFlag(tag.id);
  if (flag === 0 || tag.updatedAt !== BUILT_IN_TAG_TIMESTAMP) return false;
  const hasPlans = Object.values(snapshot.summaries).some(({ tagFlags = 0 }) => tagFlags & flag);
  return !hasPlans && nodes.every(({ parentId }) => parentId !== tag.id);
}

/** @returns {TagNode[]} Depth first, in display order. */
export function listTagNodes(snapshot) {
  const nodes = buildTagNodes(getFamilyCollection(snapshot, 'tags'));
  return nodes.filter(({ tag }) => !isUnusedBuiltInTag(snapshot, tag, nodes));
}

/** Null for an unset or deleted tag, which leaves its plans untagged. */
export const findTag = (snapshot, tagId) => findLiveRecord(snapshot, 'tags', { id: tagId });

/** The tags that `tagId` may move under: all but itself and its descendants. */
export function listParentCandidates(snapshot, tagId) {
  return listTagNodes(snapshot).filter(
    ({ tag, ancestorIds }) => tag.id !== tagId && !ancestorIds.includes(tagId),
  );
}

/** @returns {TagNode | null} */
export function findTagNode(snapshot, tagId) {
  return listTagNodes(snapshot).find(({ tag }) => tag.id === tagId) ?? null;
}

/** @returns {{ parent: object | null, tags: object[] }[]} Each set of two or more siblings. */
export function listTagSiblingGroups(snapshot) {
  const nodesByParent = groupBy(listTagNodes(snapshot), ({ parentId }) => parentId);
  return Array.from(nodesByParent, ([parentId, nodes]) => ({
    parent: findTag(snapshot, parentId),
    tags: nodes.map(({ tag }) => tag),
  })).filter(({ tags }) => tags.length > 1);
}
