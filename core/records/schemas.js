// The stored and synced records. Objects are loose, so that fields from a newer version survive.
import * as v from 'valibot';
import { MAX_SYNC_RECORD_BYTES } from '../sync/protocolLimits.js';
import {
  LIMITS,
  colorField,
  createIntegerField,
  createListField,
  createRequiredTextField,
  createTextField,
  dateField,
  emojiField,
  encodeIssue,
  flagField,
  idField,
  imageIdField,
  isInlineImage,
  monthField,
  quadrantField,
  timeField,
  timestampField,
} from './fields.js';
import { getApprovalRequestId, getGiftPinId, getPlanSkipId, getPlanStateId } from './ids.js';

export const REPEAT_KINDS = ['none', 'daily', 'weekdays', 'monthDays', 'schoolDays'];
export const AVATAR_TYPES = ['emoji', 'color', 'image'];
export const TURN_UNITS = ['occurrence', 'week'];
export const LEDGER_TYPES = [
  'planDone',
  'planUndo',
  'planNotDone',
  'notDoneUndo',
  'specialAchieved',
  'specialUndo',
  'redeem',
  'redeemCancel',
  'manual',
];

// A correction can reverse one payment from each of many devices, so totals exceed LIMITS.points.
const MAX_TOTAL = 1e9;

const orderField = v.nullish(createIntegerField(-MAX_TOTAL, MAX_TOTAL), 0);
const planPointsField = v.nullish(createIntegerField(0, LIMITS.planPoints), 0);
const costField = createIntegerField(1, LIMITS.points);
const homeMonthField = v.nullish(monthField);

export const repeatRuleFields = {
  kind: v.picklist(REPEAT_KINDS),
  weekdays: createListField(createIntegerField(0, 6), 7),
  monthDays: createListField(createIntegerField(1, 31), 31),
  includesLastDay: v.nullish(v.boolean()),
  startDate: dateField,
  endDate: dateField,
  interval: v.nullish(createIntegerField(1, LIMITS.repeatInterval)),
  anchorDate: v.nullish(dateField),
  weekStart: v.nullish(v.picklist([0, 1])),
  region: v.nullish(createTextField(8)),
  turn: v.nullish(
    v.looseObject({
      unit: v.picklist(TURN_UNITS),
      index: createIntegerField(0, 99),
      count: createIntegerField(1, 100),
    }),
  ),
};

/** The fields that a series copies to each of its occurrences. */
export const planContentFields = {
  title: createRequiredTextField(LIMITS.title),
  emoji: emojiField,
  time: v.nullish(timeField),
  tagId: v.nullish(idField),
  quadrant: quadrantField,
  points: planPointsField,
  penalty: planPointsField,
  notes: v.nullish(createTextField(LIMITS.notes), ''),
  reminderTimes: createListField(timeField, LIMITS.reminderCount),
  needsApproval: v.nullish(v.boolean()),
};

export const imageFields = {
  mimeType: v.picklist(['image/jpeg', 'image/png', 'image/webp']),
  data: v.pipe(
    v.string(),
    v.maxLength(Math.ceil(LIMITS.imageBytes / 3) * 4, encodeIssue('invalidImage')),
    v.base64(encodeIssue('invalidImage')),
  ),
};

function createRecordSchema(fields) {
  return v.looseObject({
    id: idField,
    createdAt: timestampField,
    updatedAt: timestampField,
    deleted: flagField,
    ...fields,
  });
}

/** For records of which each owner has at most one. Any other id would allow a second. */
function createDerivedIdSchema(fields, getExpectedId) {
  return v.pipe(
    createRecordSchema(fields),
    v.forward(
      v.check((record) => record.id === getExpectedId(record), encodeIssue('invalidDerivedId')),
      ['id'],
    ),
  );
}

const templateRepeatSchema = v.looseObject({
  ...repeatRuleFields,
  startDate: v.nullish(dateField),
  endDate: v.nullish(dateField),
});

/** Screens render `icon` as text, so an image there moves to the field for images. */
const moveInlineIcon = (gift) =>
  isInlineImage(gift?.icon) ? { ...gift, icon: null, imageId: gift.icon } : gift;

const planChildFields = { planId: idField, memberId: idField, homeMonth: homeMonthField };

/** In dependency order: a record refers only to earlier collections or to its own. */
export const RECORD_SCHEMAS = {
  images: createRecordSchema(imageFields),
  members: createRecordSchema({
    name: createRequiredTextField(LIMITS.memberName),
    avatarType: v.picklist(AVATAR_TYPES),
    // Long enough for an inline image.
    avatarValue: createTextField(MAX_SYNC_RECORD_BYTES),
    order: orderField,
    archived: flagField,
    usesPictureTiles: v.nullish(v.boolean()),
  }),
  tags: createRecordSchema({
    name: createRequiredTextField(LIMITS.tagName),
    color: colorField,
    parentId: v.nullish(idField),
    order: orderField,
  }),
  templates: createRecordSchema({
    builtIn: flagField,
    name: createRequiredTextField(LIMITS.templateName),
    emoji: emojiField,
    order: orderField,
    items: createListField(
      v.looseObject({
        title: planContentFields.title,
        emoji: emojiField,
        dayOffset: v.nullish(createIntegerField(0, 365), 0),
        time: planContentFields.time,
        points: planPointsField,
        quadrant: quadrantField,
        tagName: v.nullish(createTextField(LIMITS.tagName)),
        repeat: v.nullish(templateRepeatSchema),
      }),
      LIMITS.templateItemCount,
    ),
    gifts: createListField(
      v.looseObject({
        name: createRequiredTextField(LIMITS.giftName),
        cost: costField,
        icon: emojiField,
      }),
      LIMITS.templateItemCount,
    ),
  }),
  series: createRecordSchema({
    memberId: idField,
    rule: v.looseObject(repeatRuleFields),
    // The home month of the single plan that the series grew from, which may have been moved.
    originHomeMonth: homeMonthField,
    truncated: v.nullish(v.boolean()),
    ...planContentFields,
  }),
  plans: createRecordSchema({
    memberId: idField,
    homeMonth: homeMonthField,
    date: dateField,
    ...planContentFields,
    seriesId: v.nullish(idField),
    occurrenceDate: v.nullish(dateField),
    detached: v.nullish(v.boolean()),
    droppedByRule: v.nullish(v.boolean()),
  }),
  planStates: createDerivedIdSchema(
    {
      ...planChildFields,
      status: v.picklist(['pending', 'done', 'notDone']),
      amount: v.nullish(createIntegerField(-LIMITS.planPoints, LIMITS.planPoints), 0),
      completedAt: v.nullish(timestampField),
    },
    (state) => getPlanStateId(state.planId),
  ),
  planSkips: createDerivedIdSchema(planChildFields, (skip) => getPlanSkipId(skip.planId)),
  approvalRequests: createDerivedIdSchema(planChildFields, (request) =>
    getApprovalRequestId(request.planId),
  ),
  excuses: createRecordSchema({
    memberId: idField,
    from: dateField,
    to: dateField,
    reason: v.nullish(createTextField(LIMITS.reason), ''),
  }),
  specialPlans: createRecordSchema({
    memberId: idField,
    homeMonth: homeMonthField,
    title: planContentFields.title,
    emoji: emojiField,
    startDate: dateField,
    endDate: dateField,
    tagId: v.nullish(idField),
    quadrant: quadrantField,
    points: createIntegerField(0, LIMITS.points),
  }),
  goalItems: createRecordSchema({
    specialPlanId: idField,
    text: createRequiredTextField(LIMITS.goalItemText),
    order: orderField,
    done: flagField,
    doneAt: v.nullish(timestampField),
  }),
  gifts: v.pipe(
    v.unknown(),
    v.transform(moveInlineIcon),
    createRecordSchema({
      memberId: idField,
      name: createRequiredTextField(LIMITS.giftName),
      cost: costField,
      icon: emojiField,
      imageId: imageIdField,
      stock: v.nullish(createIntegerField(0, MAX_TOTAL)),
      templateId: v.nullish(createTextField(64)),
    }),
  ),
  giftPins: createDerivedIdSchema({ memberId: idField, giftId: v.nullish(idField) }, (pin) =>
    getGiftPinId(pin.memberId),
  ),
  redemptions: createRecordSchema({
    memberId: idField,
    homeMonth: homeMonthField,
    giftId: idField,
    giftName: createRequiredTextField(LIMITS.giftName),
    giftIcon: emojiField,
    cost: costField,
    status: v.picklist(['active', 'cancelled']),
    redeemedAt: timestampField,
    cancelledAt: v.nullish(timestampField),
    handedOverAt: v.nullish(timestampField),
  }),
  ledgerEntries: createRecordSchema({
    deleted: v.nullish(v.literal(false), false),
    memberId: idField,
    homeMonth: homeMonthField,
    delta: createIntegerField(-MAX_TOTAL, MAX_TOTAL),
    type: v.picklist(LEDGER_TYPES),
    refId: v.nullish(idField),
    note: v.nullish(createTextField(LIMITS.notes), ''),
    at: timestampField,
    isCorrection: v.nullish(v.boolean()),
  }),
};

export const COLLECTIONS = Object.keys(RECORD_SCHEMAS);
