import { FREE_TIER, PLUS_MEMBER_LIMIT } from '@plumjar/core';
import { COLOR_SCHEMES } from '../../../constants';

/** Interpolation values for the paywall's texts, so that they always match the rules. */
export const TIER_LIMITS = {
  freeMemberLimit: FREE_TIER.memberLimit,
  freeGiftLimit: FREE_TIER.giftLimit,
  freeSchemeCount: FREE_TIER.themeIds.length,
  plusMemberLimit: PLUS_MEMBER_LIMIT,
  plusSchemeCount: COLOR_SCHEMES.length,
};
