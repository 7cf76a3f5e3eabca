import { GIFT_EMOJI } from '../../../constants';

/** @param {string | null} [icon] A gift's `icon` or a redemption's `giftIcon`; both are optional. */
export const getGiftEmoji = (icon) => icon || GIFT_EMOJI[0];
