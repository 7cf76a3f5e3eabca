import { deriveId } from '../records/ids.js';

const ID_NAMESPACE = '6d1f4c0a-93b7-4e52-8a6c-2f0b7d5e91c3';

const defineTag = (key, color, name) => ({ id: deriveId(key, ID_NAMESPACE), color, name });

/**
 * The ids are fixed, so that devices share one tag whatever their language. Stored data depends on
 * the keys and their order.
 */
export const BUILT_IN_TAGS = {
  habits: defineTag('habits', '#10B981', { en: 'Habits', zh: '习惯' }),
  school: defineTag('school', '#3B82F6', { en: 'School', zh: '学习' }),
  reading: defineTag('reading', '#EC4899', { en: 'Reading', zh: '阅读' }),
  home: defineTag('home', '#F59E0B', { en: 'Home', zh: '家务' }),
};

/** Older than any edit, so creating a built-in tag cannot overwrite another device's rename. */
export const BUILT_IN_TAG_TIMESTAMP = '2001-01-01T00:00:00.000Z';

const FLAGS_BY_TAG_ID = new Map(
  Object.values(BUILT_IN_TAGS).map(({ id }, index) => [id, 2 ** index]),
);

export const isBuiltInTag = (tag) => tag.createdAt === BUILT_IN_TAG_TIMESTAMP;

/** The tag's bit in a shard summary's `tagFlags`, or 0 unless it is one of BUILT_IN_TAGS. */
export const getBuiltInTagFlag = (tagId) => FLAGS_BY_TAG_ID.get(tagId) ?? 0;
