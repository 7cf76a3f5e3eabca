// Turns the tag names of a template's items into the family's tags.
import { deriveId } from '../records/ids.js';
import { getNameKey } from '../records/names.js';
import { getNextOrder } from '../records/ordering.js';
import { createRecord } from '../records/revisions.js';
import { findRecord } from '../snapshot/readSnapshot.js';
import { BUILT_IN_TAGS, BUILT_IN_TAG_TIMESTAMP } from '../tags/builtInTags.js';
import { findTag, listTagNodes } from '../tags/tagTree.js';

const NEW_TAG_COLORS = ['#8B5CF6', '#06B6D4', '#F97316', '#84CC16', '#EF4444'];

/**
 * Reviving a deleted tag would tag its old plans again and take back its children. Its successor
 * has a derived id, so devices still agree on it.
 */
function getUndeletedTagId(snapshot, id) {
  const isDeleted = findRecord(snapshot, 'tags', { id })?.deleted;
  return isDeleted ? getUndeletedTagId(snapshot, deriveId('successor', id)) : id;
}

/** Prefers a tag of that name, then the built-in tag under whatever name it has now. */
function findOrCreateTag(snapshot, tags, name, context) {
  const hasSameName = (candidate) => getNameKey(candidate) === getNameKey({ name });
  const namedTag = tags.find(hasSameName);
  if (namedTag) return namedTag;

  const fields = { name, parentId: null, order: getNextOrder(tags) };
  const builtInTag = Object.values(BUILT_IN_TAGS).find((tag) =>
    Object.values(tag.name).some((translation) => hasSameName({ name: translation })),
  );
  if (!builtInTag) {
    const color = NEW_TAG_COLORS[tags.length % NEW_TAG_COLORS.length];
    return createRecord({ ...fields, color }, context);
  }
  const id = getUndeletedTagId(snapshot, builtInTag.id);
  return (
    tags.find((tag) => tag.id === id) ??
    createRecord({ ...fields, id, color: builtInTag.color }, { now: BUILT_IN_TAG_TIMESTAMP })
  );
}

/** @returns {{ tagIdsByName: Map<string, string>, newTags: object[] }} */
export function resolveTagNames(snapshot, names, context) {
  const tags = listTagNodes(snapshot).map(({ tag }) => tag);
  const tagIdsByName = new Map();
  for (const name of new Set(names)) {
    const tag = findOrCreateTag(snapshot, tags, name, context);
    if (!tags.includes(tag)) tags.push(tag);
    tagIdsByName.set(name, tag.id);
  }
  return { tagIdsByName, newTags: tags.filter(({ id }) => !findTag(snapshot, id)) };
}
