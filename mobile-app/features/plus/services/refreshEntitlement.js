import isEqual from 'fast-deep-equal';

/** Replaces the cached entitlement with the store's. Never rejects: a failure keeps the cache. */
export async function refreshEntitlement(billing, settingsStore) {
  const cachedEntitlement = settingsStore.getState().entitlement;
  try {
    const entitlement = await billing.getEntitlement();
    if (isEqual(entitlement, cachedEntitlement)) return;
    // Closing the payment sheet resumes the app, so this reply can be older than a purchase.
    await settingsStore.update((settings) =>
      settings.entitlement === cachedEntitlement ? { entitlement } : {},
    );
  } catch (error) {
    console.warn('Failed to refresh the entitlement', error);
  }
}
