import * as v from 'valibot';
import { parseDraft, requireRecord } from '../actions/Refusal.js';
import { deleteImage, newImageField, replaceImage } from '../images/images.js';
import {
  LIMITS,
  createRequiredTextField,
  createTypedIntegerField,
  emojiField,
  imageIdField,
  memberIdsField,
} from '../records/fields.js';
import { getGiftPinId } from '../records/ids.js';
import { concatRecordSets } from '../records/recordSet.js';
import { createRecord, deleteRecord, reviseIfChanged, upsertRecord } from '../records/revisions.js';
import { assertFeatureAvailable } from '../tiers/tiers.js';
import { countActiveRedemptions, findGiftPin, listGifts } from './giftQueries.js';

/** Blank text means unlimited. */
const stockLeftField = v.pipe(
  v.unknown(),
  v.transform((input) => (String(input).trim() === '' ? null : input)),
  v.nullable(createTypedIntegerField(0, LIMITS.stock)),
);

export const giftDraftSchema = v.object({
  memberIds: memberIdsField,
  name: createRequiredTextField(LIMITS.giftName),
  cost: createTypedIntegerField(1, LIMITS.points),
  icon: emojiField,
  imageId: imageIdField,
  newImage: newImageField,
  stockLeft: v.optional(stockLeftField, null),
});

const requireGift = (snapshot, giftId) => requireRecord(snapshot, 'gifts', { id: giftId });

function getStockTotal(snapshot, gift, stockLeft, initialStockLeft) {
  if (stockLeft === initialStockLeft) return gift.stock;
  return stockLeft === null ? null : stockLeft + countActiveRedemptions(snapshot, gift);
}

/** Changes nothing. Screens dispatch it to get the refusal before a form is filled in. */
export function checkGiftCapacity(snapshot, { memberId }, context) {
  assertFeatureAvailable(context, 'gifts', listGifts(snapshot, memberId).length + 1);
  return {};
}

/** Each member in `draft.memberIds` gets a separate copy. */
export function createGifts(snapshot, { draft }, context) {
  const { memberIds, name, cost, icon, newImage, stockLeft } = parseDraft(giftDraftSchema, draft);
  return concatRecordSets(
    memberIds.map((memberId) => {
      checkGiftCapacity(snapshot, { memberId }, context);
      const { imageId, images } = replaceImage(snapshot, { newImage }, context);
      const fields = { memberId, name, cost, icon, imageId, stock: stockLeft };
      return { images, gifts: [createRecord(fields, context)] };
    }),
  );
}

/**
 * `initialStockLeft` is the number that the editor opened with. While it is unchanged the total is
 * kept, so a redemption that syncs in meanwhile is not restocked.
 */
export function updateGift(snapshot, { giftId, draft, initialStockLeft }, context) {
  const gift = requireGift(snapshot, giftId);
  const { name, cost, icon, newImage, stockLeft } = parseDraft(giftDraftSchema, draft);
  const { imageId, images } = replaceImage(
    snapshot,
    { currentImageId: gift.imageId, newImage, keepsCurrent: draft.imageId != null },
    context,
  );
  const stock = getStockTotal(snapshot, gift, stockLeft, initialStockLeft);
  return { images, gifts: reviseIfChanged(gift, { name, cost, icon, imageId, stock }, context) };
}

export function deleteGift(snapshot, { giftId }, context) {
  const gift = requireGift(snapshot, giftId);
  return {
    images: deleteImage(snapshot, gift.imageId, context),
    gifts: [deleteRecord(gift, context)],
  };
}

/** A member saves for at most one gift. */
export function setGiftPinned(snapshot, { giftId, isPinned }, context) {
  const { memberId } = requireGift(snapshot, giftId);
  const pin = findGiftPin(snapshot, memberId);
  if (isPinned === (pin?.giftId === giftId)) return {};
  const fields = { id: getGiftPinId(memberId), memberId, giftId: isPinned ? giftId : null };
  return { giftPins: [upsertRecord(pin, fields, context)] };
}
