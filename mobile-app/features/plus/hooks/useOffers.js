import { useEffect, useState } from 'react';
import { useServices } from '../../../services/AppContext';

const LOADING = { status: 'loading', offers: [] };

async function loadOffers(billing) {
  try {
    const offers = await billing.getOffers();
    return { status: offers.length > 0 ? 'ready' : 'failed', offers };
  } catch (error) {
    console.warn('Failed to load the offers', error);
    return { status: 'failed', offers: [] };
  }
}

/** Loads the store's offers. `status` is 'loading', 'ready' or 'failed'. */
export function useOffers() {
  const { billing } = useServices();
  const [result, setResult] = useState(LOADING);
  const isLoading = result === LOADING;

  useEffect(() => {
    if (isLoading) loadOffers(billing).then(setResult);
  }, [billing, isLoading]);

  return { ...result, reloadOffers: () => setResult(LOADING) };
}
