import { compareByOrder } from '../records/ordering.js';
import { findLiveRecord, listFamilyRecords } from '../snapshot/readSnapshot.js';
import { BUILT_IN_TEMPLATES } from './builtInTemplates.js';

/** @param {'en' | 'zh'} language */
export function listBuiltInTemplates(language) {
  return BUILT_IN_TEMPLATES.map((template) => ({
    ...template,
    builtIn: true,
    name: template.name[language],
    items: template.items.map((item) => ({
      dayOffset: 0,
      ...item,
      title: item.title[language],
      tagName: item.tagName[language],
    })),
    gifts: template.gifts.map((gift) => ({ ...gift, name: gift.name[language] })),
  }));
}

export const listOwnTemplates = (snapshot) =>
  [...listFamilyRecords(snapshot, 'templates')].sort(compareByOrder);

/** A built-in template in `language`, one of the family's own, or null. */
export function findTemplate(snapshot, { templateId, language }) {
  const builtInTemplate = listBuiltInTemplates(language).find(({ id }) => id === templateId);
  return builtInTemplate ?? findLiveRecord(snapshot, 'templates', { id: templateId });
}
