// A template as the editor holds it. The schema's output is the record's fields.
import * as v from 'valibot';
import {
  DEFAULT_QUADRANT,
  LIMITS,
  createListField,
  createRequiredTextField,
  createTextField,
  createTypedIntegerField,
  emojiField,
  encodeIssue,
} from '../records/fields.js';
import { REPEAT_KINDS, planContentFields, repeatRuleFields } from '../records/schemas.js';
import { CHOSEN_DAY_CHECKS } from '../repeats/repeatDraft.js';
import { createRuleOfLength, getRepeatDayCount } from './templateRepeat.js';

const DEFAULT_GIFT_COST = 20;

const repeatingPatternSchema = v.pipe(
  v.looseObject({
    kind: v.picklist(REPEAT_KINDS.filter((kind) => kind !== 'none')),
    weekdays: repeatRuleFields.weekdays,
    monthDays: repeatRuleFields.monthDays,
    dayCount: createTypedIntegerField(1, LIMITS.templateDayCount),
  }),
  ...CHOSEN_DAY_CHECKS,
);

function toStoredItem({ dayNumber, repeat: { dayCount, ...pattern }, ...fields }) {
  const repeat = pattern.kind === 'none' ? null : createRuleOfLength(pattern, dayCount);
  return { ...fields, dayOffset: dayNumber - 1, repeat };
}

const itemDraftSchema = v.pipe(
  v.looseObject({
    title: planContentFields.title,
    emoji: emojiField,
    dayNumber: createTypedIntegerField(1, LIMITS.templateDayCount),
    time: planContentFields.time,
    points: createTypedIntegerField(0, LIMITS.planPoints),
    quadrant: planContentFields.quadrant,
    tagName: createTextField(LIMITS.tagName),
    repeat: v.variant('kind', [v.object({ kind: v.literal('none') }), repeatingPatternSchema]),
  }),
  v.transform(toStoredItem),
);

const giftDraftSchema = v.looseObject({
  name: createRequiredTextField(LIMITS.giftName),
  cost: createTypedIntegerField(1, LIMITS.points),
  icon: emojiField,
});

export const templateDraftSchema = v.object({
  name: createRequiredTextField(LIMITS.templateName),
  emoji: emojiField,
  items: v.pipe(
    createListField(itemDraftSchema, LIMITS.templateItemCount),
    v.nonEmpty(encodeIssue('addPlan')),
  ),
  gifts: createListField(giftDraftSchema, LIMITS.templateItemCount),
});

function createPatternDraft(rule) {
  return {
    kind: 'none',
    ...rule,
    weekdays: rule?.kind === 'weekdays' ? rule.weekdays : [1, 2, 3, 4, 5],
    monthDays: rule?.monthDays ?? [],
    dayCount: String(getRepeatDayCount(rule)),
  };
}

/** `dayNumber` counts from 1, which is the start date. */
export function createTemplateItemDraft({
  dayOffset = 0,
  points = 1,
  tagName,
  repeat,
  ...fields
} = {}) {
  return {
    title: '',
    emoji: null,
    time: null,
    quadrant: DEFAULT_QUADRANT,
    ...fields,
    dayNumber: String(dayOffset + 1),
    points: String(points),
    tagName: tagName ?? '',
    repeat: createPatternDraft(repeat),
  };
}

export function createTemplateGiftDraft({ cost = DEFAULT_GIFT_COST, ...fields } = {}) {
  return { name: '', icon: null, ...fields, cost: String(cost) };
}

/** @param {object | null} [template] Without one, the draft has a single blank item. */
export function createTemplateDraft(template) {
  return {
    name: template?.name ?? '',
    emoji: template?.emoji ?? null,
    items: template?.items.map(createTemplateItemDraft) ?? [createTemplateItemDraft()],
    gifts: template?.gifts.map(createTemplateGiftDraft) ?? [],
  };
}
