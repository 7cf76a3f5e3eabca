// Turns a template into ordinary plans and gifts. The preview and the action share each decision.
import * as v from 'valibot';
import { Refusal, parseDraft } from '../actions/Refusal.js';
import { addDays } from '../dates/localDate.js';
import { createGifts } from '../gifts/giftActions.js';
import { listGifts } from '../gifts/giftQueries.js';
import { listDuplicatePlans, suppressDuplicatePlans } from '../plans/duplicatePlans.js';
import { createPlans } from '../plans/planActions.js';
import { pickPlanContent } from '../plans/planDraft.js';
import { dateField, flagField, memberIdsField } from '../records/fields.js';
import { getNameKey } from '../records/names.js';
import { concatRecordSets } from '../records/recordSet.js';
import { repeatDates } from '../repeats/repeatDates.js';
import { isFeatureAvailable } from '../tiers/tiers.js';
import { createRuleOfLength, getRepeatDayCount } from './templateRepeat.js';
import { resolveTagNames } from './templateTags.js';

/**
 * @typedef {object} TemplateApplication
 * @property {object} template
 * @property {{ memberIds: string[], startDate: string, includesGifts: boolean }} draft
 * @property {0 | 1} weekStart
 * @property {string | null} region Whose holidays a school-day repeat follows.
 */

export const templateApplicationDraftSchema = v.object({
  memberIds: memberIdsField,
  startDate: dateField,
  includesGifts: flagField,
});

function scheduleItems({ template, weekStart, region }, startDate) {
  return template.items.map((item) => {
    const pattern = {
      kind: 'none',
      ...item.repeat,
      anchorDate: null,
      turn: null,
      weekStart,
      region,
    };
    const dayCount = item.repeat ? getRepeatDayCount(item.repeat) : 1;
    const rule = createRuleOfLength(pattern, dayCount, addDays(startDate, item.dayOffset));
    return { item, rule, dates: repeatDates(rule) };
  });
}

/** For each member and gift: 'new', 'owned' (one of that name exists) or 'overLimit'. */
function listGiftOutcomes(snapshot, template, { memberIds, includesGifts }, isPlus) {
  if (!includesGifts) return [];
  return memberIds.flatMap((memberId) => {
    const nameKeys = listGifts(snapshot, memberId).map(getNameKey);
    const missingGifts = template.gifts.filter((gift) => !nameKeys.includes(getNameKey(gift)));
    return template.gifts.map((gift) => {
      if (!missingGifts.includes(gift)) return { memberId, gift, outcome: 'owned' };
      const giftCount = nameKeys.length + missingGifts.indexOf(gift) + 1;
      const outcome = isFeatureAvailable(isPlus, 'gifts', giftCount) ? 'new' : 'overLimit';
      return { memberId, gift, outcome };
    });
  });
}

/**
 * @param {TemplateApplication & { isPlus: boolean }} application
 * @returns {null | { itemDates: string[][], planCount: number, firstDate?: string,
 *   lastDate?: string, giftCounts: { new: number, owned: number, overLimit: number } }} Null while
 *   the draft is invalid.
 */
export function previewTemplate(snapshot, application) {
  const { template, draft, isPlus } = application;
  const { success, output: values } = v.safeParse(templateApplicationDraftSchema, draft);
  if (!success) return null;

  const itemDates = scheduleItems(application, values.startDate).map(({ dates }) => dates);
  const allDates = itemDates.flat().sort();
  const giftOutcomes = listGiftOutcomes(snapshot, template, values, isPlus);
  const countGifts = (outcome) => giftOutcomes.filter((entry) => entry.outcome === outcome).length;
  return {
    itemDates,
    planCount: allDates.length * values.memberIds.length,
    firstDate: allDates[0],
    lastDate: allDates.at(-1),
    giftCounts: {
      new: countGifts('new'),
      owned: countGifts('owned'),
      overLimit: countGifts('overLimit'),
    },
  };
}

/**
 * The number of previewed plans that the members already have. Unlike previewTemplate(), it reads
 * month shards.
 * @param {TemplateApplication} application
 */
export function countDuplicateTemplatePlans(snapshot, application) {
  const { success, output: values } = v.safeParse(
    templateApplicationDraftSchema,
    application.draft,
  );
  if (!success) return 0;
  const candidates = scheduleItems(application, values.startDate).flatMap(({ item, dates }) =>
    values.memberIds.flatMap((memberId) => dates.map((date) => ({ ...item, memberId, date }))),
  );
  return listDuplicatePlans(snapshot, candidates).length;
}

/** Keeps a duplicate's tombstone only in a series that also has new plans. */
function omitDuplicates(snapshot, { plans, series = [] }) {
  const getGroupId = (plan) => plan.seriesId ?? plan.id;
  const checkedPlans = suppressDuplicatePlans(snapshot, plans);
  const liveGroupIds = new Set(checkedPlans.filter(({ deleted }) => !deleted).map(getGroupId));
  if (liveGroupIds.size === 0) throw new Refusal('templateAlreadyApplied');
  return {
    series: series.filter(({ id }) => liveGroupIds.has(id)),
    plans: checkedPlans.filter((plan) => liveGroupIds.has(getGroupId(plan))),
  };
}

/**
 * Leaves out the plans that a member already has, and an item whose repeat matches no day.
 * @param {TemplateApplication} application
 */
export function applyTemplate(snapshot, application, context) {
  const { template, draft } = application;
  const values = parseDraft(templateApplicationDraftSchema, draft);
  const schedules = scheduleItems(application, values.startDate).filter(
    ({ dates }) => dates.length > 0,
  );
  if (schedules.length === 0) throw new Refusal('templateMakesNoPlans');

  const tagNames = schedules.map(({ item }) => item.tagName).filter(Boolean);
  const { tagIdsByName, newTags } = resolveTagNames(snapshot, tagNames, context);
  const planChanges = schedules.map(({ item, rule }) => {
    const content = pickPlanContent({ ...item, tagId: tagIdsByName.get(item.tagName) });
    const planDraft = {
      ...content,
      memberIds: values.memberIds,
      date: rule.startDate,
      repeat: rule,
    };
    return createPlans(snapshot, { draft: planDraft }, context);
  });
  const gifts = listGiftOutcomes(snapshot, template, values, context.isPlus)
    .filter(({ outcome }) => outcome === 'new')
    .map(({ memberId, gift }) => ({ ...gift, memberIds: [memberId] }))
    .flatMap((giftDraft) => createGifts(snapshot, { draft: giftDraft }, context).gifts)
    .map((gift) => ({ ...gift, templateId: template.id }));
  return concatRecordSets([
    { tags: newTags, gifts },
    omitDuplicates(snapshot, concatRecordSets(planChanges)),
  ]);
}
