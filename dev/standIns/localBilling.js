// A Billing that charges nothing and keeps the entitlement on the device.
import { addMonths, toInstant, toLocalDate } from '@plumjar/core';
import { PurchaseCancelledError } from '@plumjar/mobile-app/services/billing.js';

const STORAGE_KEY = 'dev/entitlement';
const NO_ENTITLEMENT = { plus: false, expiresAt: null, lifetime: false };
const MONTH_COUNTS = { monthly: 1, yearly: 12 };
const OFFERS = [
  { plan: 'monthly', price: '£1.99' },
  { plan: 'yearly', price: '£14.99' },
  { plan: 'lifetime', price: '£34.99' },
];

/**
 * @param {object} options
 * @param {(plan: string) => Promise<'approved' | 'declined' | null>} options.requestPayment Decides
 *   how a purchase ends. Null cancels it.
 * @returns {import('@plumjar/mobile-app/services/billing.js').Billing} With `grantPlus(plan)` and
 *   `revokePlus()`, which need no payment.
 */
export function createLocalBilling({ storage, getCurrentTime, requestPayment }) {
  // The store account's record. It outlives cleared storage, so restore() has something to find.
  let accountEntitlement = null;

  function createEntitlement(plan) {
    if (plan === 'lifetime') return { plus: true, expiresAt: null, lifetime: true };
    const expiryDate = addMonths(toLocalDate(getCurrentTime()), MONTH_COUNTS[plan]);
    return { plus: true, expiresAt: toInstant(expiryDate).toISOString(), lifetime: false };
  }

  async function getEntitlement() {
    return JSON.parse(await storage.getItem(STORAGE_KEY)) ?? NO_ENTITLEMENT;
  }

  async function saveEntitlement(entitlement) {
    await storage.setItem(STORAGE_KEY, JSON.stringify(entitlement));
    accountEntitlement = entitlement;
    return entitlement;
  }

  const grantPlus = (plan) => saveEntitlement(createEntitlement(plan));

  async function purchase(plan) {
    const outcome = await requestPayment(plan);
    if (outcome === null) throw new PurchaseCancelledError(plan);
    if (outcome === 'declined') throw new Error(`Payment for plan "${plan}" was declined`);
    return grantPlus(plan);
  }

  return {
    getOffers: async () => OFFERS,
    getEntitlement,
    purchase,
    restore: async () => saveEntitlement(accountEntitlement ?? (await getEntitlement())),
    grantPlus,
    revokePlus: () => saveEntitlement(NO_ENTITLEMENT),
  };
}
