// A Billing that charges nothing and keeps the entitlement on the device.
import { addMonths, toInstant, toLocalDate } from '@plumjar/core';

const STORAGE_KEY = 'dev/entitlement';
const NO_ENTITLEMENT = { plus: false, expiresAt: null, lifetime: false };
const MONTH_COUNTS = { monthly: 1, yearly: 12 };

export function createLocalBilling({ storage, getCurrentTime }) {
  async function getEntitlement() {
    return JSON.parse(await storage.getItem(STORAGE_KEY)) ?? NO_ENTITLEMENT;
  }

  async function saveEntitlement(entitlement) {
    await storage.setItem(STORAGE_KEY, JSON.stringify(entitlement));
    return entitlement;
  }

  function purchase(plan) {
    if (plan === 'lifetime')
      return saveEntitlement({ plus: true, expiresAt: null, lifetime: true });
    const expiryDate = addMonths(toLocalDate(getCurrentTime()), MONTH_COUNTS[plan]);
    return saveEntitlement({
      plus: true,
      expiresAt: toInstant(expiryDate).toISOString(),
      lifetime: false,
    });
  }

  return {
    getEntitlement,
    purchase,
    restore: getEntitlement,
    revoke: () => saveEntitlement(NO_ENTITLEMENT),
  };
}
