import { Refusal, requireRecord } from '../actions/Refusal.js';
import { getMonthKey } from '../dates/localDate.js';
import { createRecord, reviseRecord, reviseWithLowPriority } from '../records/revisions.js';
import { findRecord } from '../snapshot/readSnapshot.js';
import { createGiftView } from './giftQueries.js';

/**
 * Why a gift cannot be redeemed now.
 * @param {import('./giftQueries.js').GiftView} giftView
 * @returns {{ code: string, params: object } | null}
 */
export function findRedemptionRefusal({ stockLeft, missingPoints }) {
  if (stockLeft === 0) return { code: 'outOfStock', params: {} };
  if (missingPoints > 0) return { code: 'notEnoughPoints', params: { missingPoints } };
  return null;
}

/**
 * The caller creates `redemptionId` once per confirmation, so a second press changes nothing.
 * `confirmedCost`, if given, is the cost that the user saw. A sync may have changed it since.
 */
export function redeemGift(snapshot, { giftId, redemptionId, confirmedCost }, context) {
  const gift = requireRecord(snapshot, 'gifts', { id: giftId });
  const ref = { id: redemptionId, memberId: gift.memberId, homeMonth: getMonthKey(context.now) };
  if (findRecord(snapshot, 'redemptions', ref)) return {};
  if (confirmedCost !== undefined && confirmedCost !== gift.cost) {
    throw new Refusal('giftCostChanged');
  }

  const refusal = findRedemptionRefusal(createGiftView(snapshot, gift));
  if (refusal) throw new Refusal(refusal.code, refusal.params);

  const fields = {
    ...ref,
    giftId,
    giftName: gift.name,
    giftIcon: gift.icon,
    cost: gift.cost,
    status: 'active',
    redeemedAt: context.now,
  };
  return { redemptions: [createRecord(fields, context)] };
}

export function cancelRedemption(snapshot, { redemptionRef }, context) {
  const redemption = requireRecord(snapshot, 'redemptions', redemptionRef);
  if (redemption.status === 'cancelled') return {};
  const fields = { status: 'cancelled', cancelledAt: context.now };
  return { redemptions: [reviseRecord(redemption, fields, context)] };
}

export function setRedemptionHandedOver(snapshot, { redemptionRef, isHandedOver }, context) {
  const redemption = requireRecord(snapshot, 'redemptions', redemptionRef);
  if (redemption.status === 'cancelled') throw new Refusal('redemptionCancelled');
  if (isHandedOver === Boolean(redemption.handedOverAt)) return {};
  const handedOverAt = isHandedOver ? context.now : null;
  return { redemptions: reviseWithLowPriority(redemption, { handedOverAt }) };
}
