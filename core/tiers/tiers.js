// Every difference between the free tier and Plus.
import { Refusal } from '../actions/Refusal.js';

export const FREE_TIER = {
  memberLimit: 2,
  giftLimit: 5,
  weekOffsetLimit: 1,
  themeIds: ['plum', 'ocean', 'forest', 'sunset', 'rose', 'slate'],
};

export const PLUS_MEMBER_LIMIT = 5;
export const DEFAULT_THEME_ID = 'plum';
export const CUSTOM_THEME_ID = 'custom';

/** Whether the free tier covers a use of a feature. A key also tells the paywall what led there. */
const FREE_TIER_CONDITIONS = {
  members: (memberCount) => memberCount <= FREE_TIER.memberLimit,
  readOnlyMember: (memberIndex) => memberIndex < FREE_TIER.memberLimit,
  memberOrder: (memberCount) => memberCount <= FREE_TIER.memberLimit,
  gifts: (giftCount) => giftCount <= FREE_TIER.giftLimit,
  weeks: (weekOffset) => Math.abs(weekOffset) <= FREE_TIER.weekOffsetLimit,
  themes: (themeId) => FREE_TIER.themeIds.includes(themeId),
  imageAvatars: () => false,
  charts: () => false,
  widgets: () => false,
};

export const PLUS_FEATURES = Object.keys(FREE_TIER_CONDITIONS);

/** @param {{ plus: boolean, expiresAt?: string, lifetime: boolean } | null} entitlement */
export function isPlusActive(entitlement, now) {
  if (!entitlement?.plus) return false;
  if (entitlement.lifetime || !entitlement.expiresAt) return true;
  return Date.parse(now) < Date.parse(entitlement.expiresAt);
}

/**
 * @returns {'free' | 'subscribed' | 'active' | 'lifetime' | 'lapsed'} 'subscribed' and 'lapsed'
 *   have an `expiresAt`; 'active' is Plus whose end the store did not report.
 */
export function getPlusStatus(entitlement, now) {
  if (isPlusActive(entitlement, now)) {
    if (entitlement.lifetime) return 'lifetime';
    return entitlement.expiresAt ? 'subscribed' : 'active';
  }
  const hasExpired = entitlement?.expiresAt && Date.parse(entitlement.expiresAt) <= Date.parse(now);
  return hasExpired ? 'lapsed' : 'free';
}

/**
 * @param {string} feature One of PLUS_FEATURES.
 * @param {number | string} [usage] The count, index, offset or id that the use would reach.
 */
export function isFeatureAvailable(isPlus, feature, usage) {
  return isPlus || FREE_TIER_CONDITIONS[feature](usage);
}

export function assertFeatureAvailable({ isPlus }, feature, usage) {
  if (!isFeatureAvailable(isPlus, feature, usage)) throw new Refusal('plusRequired', { feature });
}

/** The setting is kept during a lapse, so that the theme returns with Plus. */
export function getEffectiveThemeId(isPlus, themeId) {
  return isFeatureAvailable(isPlus, 'themes', themeId) ? themeId : DEFAULT_THEME_ID;
}
