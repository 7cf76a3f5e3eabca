// How the app sells Plus. An entry point without a store hands in no Billing.

/** @typedef {'monthly' | 'yearly' | 'lifetime'} PlusPlan */

/**
 * @typedef {object} Offer
 * @property {PlusPlan} plan
 * @property {string} price Formatted by the store, in the buyer's currency.
 */

/**
 * @typedef {object} Entitlement
 * @property {boolean} plus
 * @property {string | null} expiresAt An ISO timestamp: the end of the paid period.
 * @property {boolean} lifetime
 */

/**
 * @typedef {object} Billing Every method rejects if the store fails or cannot be reached.
 * @property {() => Promise<Offer[]>} getOffers In display order. The first is preselected.
 * @property {() => Promise<Entitlement>} getEntitlement Never prompts the user.
 * @property {(plan: PlusPlan) => Promise<Entitlement>} purchase Rejects with
 *   PurchaseCancelledError if the user dismisses the payment. While a payment awaits approval, it
 *   resolves to an entitlement without Plus.
 * @property {() => Promise<Entitlement>} restore Looks for a purchase made on another device.
 */

export class PurchaseCancelledError extends Error {
  constructor(plan) {
    super(`The user cancelled the purchase of plan "${plan}"`);
  }
}
