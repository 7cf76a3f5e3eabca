import * as v from 'valibot';
import { Refusal, parseDraft, requireRecord } from '../actions/Refusal.js';
import { LIMITS, colorField, createRequiredTextField, idField } from '../records/fields.js';
import { getNextOrder, reorderRecords } from '../records/ordering.js';
import { createRecord, deleteRecord, reviseIfChanged } from '../records/revisions.js';
import { listParentCandidates, listTagNodes } from './tagTree.js';

export const tagDraftSchema = v.object({
  name: createRequiredTextField(LIMITS.tagName),
  color: colorField,
  parentId: v.nullish(idField, null),
});

const requireTag = (snapshot, tagId) => requireRecord(snapshot, 'tags', { id: tagId });

function listChildTags(snapshot, parentId) {
  return listTagNodes(snapshot)
    .filter((node) => node.parentId === parentId)
    .map(({ tag }) => tag);
}

function assertValidParent(snapshot, tagId, parentId) {
  if (parentId === null) return;
  requireTag(snapshot, parentId);
  if (!listParentCandidates(snapshot, tagId).some(({ tag }) => tag.id === parentId)) {
    throw new Refusal('tagCycle');
  }
}

export function createTag(snapshot, { draft }, context) {
  const fields = parseDraft(tagDraftSchema, draft);
  assertValidParent(snapshot, null, fields.parentId);
  const order = getNextOrder(listChildTags(snapshot, fields.parentId));
  return { tags: [createRecord({ ...fields, order }, context)] };
}

export function updateTag(snapshot, { tagId, draft }, context) {
  const tag = requireTag(snapshot, tagId);
  const fields = parseDraft(tagDraftSchema, draft);
  assertValidParent(snapshot, tagId, fields.parentId);
  const siblings = listChildTags(snapshot, fields.parentId);
  const order = siblings.includes(tag) ? tag.order : getNextOrder(siblings);
  return { tags: reviseIfChanged(tag, { ...fields, order }, context) };
}

export function reorderTags(snapshot, { parentId, tagIds }) {
  return { tags: reorderRecords(listChildTags(snapshot, parentId), tagIds) };
}

/** One tombstone is enough: tagTree.js untags the plans and lifts the children. */
export function deleteTag(snapshot, { tagId }, context) {
  return { tags: [deleteRecord(requireTag(snapshot, tagId), context)] };
}
