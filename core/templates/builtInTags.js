import { deriveId } from '../records/ids.js';

const ID_NAMESPACE = '6d1f4c0a-93b7-4e52-8a6c-2f0b7d5e91c3';

const defineTag = (key, color, name) => ({ id: deriveId(key, ID_NAMESPACE), color, name });

/** The ids are fixed, so that devices share one tag whatever their language. Never change a key. */
export const BUILT_IN_TAGS = {
  habits: defineTag('habits', '#10B981', { en: 'Habits', zh: '习惯' }),
  school: defineTag('school', '#3B82F6', { en: 'School', zh: '学习' }),
  reading: defineTag('reading', '#EC4899', { en: 'Reading', zh: '阅读' }),
  home: defineTag('home', '#F59E0B', { en: 'Home', zh: '家务' }),
};
