// A gift stores its total stock. What is left is derived, so concurrent redemptions both count.
import { findMember } from '../members/memberQueries.js';
import { getBalance } from '../points/ledgerQueries.js';
import { compareByCreation, compareStrings } from '../records/ordering.js';
import {
  findLiveRecord,
  getShard,
  listFamilyRecords,
  listMemberShardKeys,
  listMemberSummaries,
} from '../snapshot/readSnapshot.js';
import { listRecords } from '../snapshot/shard.js';
import { sumBy } from '../utils/collections.js';

/** The balance that fills the jar while no gift is pinned. */
const DEFAULT_JAR_CAPACITY = 100;

/**
 * @typedef {object} GiftView
 * @property {object} gift
 * @property {number | null} stockLeft Null when unlimited; never negative.
 * @property {number} missingPoints 0 when the member can afford it.
 * @property {boolean} isPinned Whether the member is saving for it.
 */

export function countActiveRedemptions(snapshot, gift) {
  const summaries = listMemberSummaries(snapshot, gift.memberId);
  return sumBy(summaries, ({ redeemedCounts }) => redeemedCounts[gift.id] ?? 0);
}

export function findGiftPin(snapshot, memberId) {
  return listFamilyRecords(snapshot, 'giftPins').find((pin) => pin.memberId === memberId);
}

/** @returns {GiftView} */
export function createGiftView(snapshot, gift) {
  return {
    gift,
    stockLeft:
      gift.stock == null ? null : Math.max(0, gift.stock - countActiveRedemptions(snapshot, gift)),
    missingPoints: Math.max(0, gift.cost - getBalance(snapshot, gift.memberId)),
    isPinned: findGiftPin(snapshot, gift.memberId)?.giftId === gift.id,
  };
}

export function listGifts(snapshot, memberId) {
  return listFamilyRecords(snapshot, 'gifts').filter((gift) => gift.memberId === memberId);
}

/** @returns {GiftView[]} Cheapest first. */
export function listGiftViews(snapshot, memberId) {
  return listGifts(snapshot, memberId)
    .sort((left, right) => left.cost - right.cost || compareByCreation(left, right))
    .map((gift) => createGiftView(snapshot, gift));
}

/** @returns {GiftView | null} */
export function findGiftView(snapshot, giftId) {
  const gift = findLiveRecord(snapshot, 'gifts', { id: giftId });
  return gift && findMember(snapshot, gift.memberId) ? createGiftView(snapshot, gift) : null;
}

/** Null if the gift has no photo or is deleted. */
export function findGiftImageId(snapshot, giftId) {
  return findLiveRecord(snapshot, 'gifts', { id: giftId })?.imageId ?? null;
}

/**
 * @returns {{ balance: number, hasGifts: boolean, pinnedGiftView: GiftView | null, fillLevel: number }}
 *   `fillLevel` is the balance as a share of the pinned gift's cost, from 0 to 1.
 */
export function getJarView(snapshot, memberId) {
  const balance = getBalance(snapshot, memberId);
  const gifts = listGifts(snapshot, memberId);
  const pinnedGiftId = findGiftPin(snapshot, memberId)?.giftId;
  const pinnedGift = gifts.find(({ id }) => id === pinnedGiftId);
  const capacity = pinnedGift?.cost ?? DEFAULT_JAR_CAPACITY;
  return {
    balance,
    hasGifts: gifts.length > 0,
    pinnedGiftView: pinnedGift ? createGiftView(snapshot, pinnedGift) : null,
    fillLevel: Math.min(1, Math.max(0, balance / capacity)),
  };
}

/** @returns {{ redemptions: object[], hasMore: boolean }} The newest `limit`, cancelled ones too. */
export function getRedemptionPage(snapshot, { memberId, limit = Infinity }) {
  const hasRedemptions = ({ redeemedCounts }) => Object.keys(redeemedCounts).length > 0;
  const redemptions = [];
  for (const shardKey of listMemberShardKeys(snapshot, memberId, hasRedemptions).reverse()) {
    if (redemptions.length > limit) break;
    const records = listRecords(getShard(snapshot, shardKey), 'redemptions');
    redemptions.push(...records.filter(({ deleted }) => !deleted).reverse());
  }
  redemptions.sort((left, right) => compareStrings(right.redeemedAt, left.redeemedAt));
  return { redemptions: redemptions.slice(0, limit), hasMore: redemptions.length > limit };
}
