import { useState } from 'react';

/**
 * Keeps a query's first result that is neither loading nor null. An editor uses it, so that a sync
 * which changes or deletes the record does not discard what is being typed.
 */
export function useFirstResult(result) {
  const [firstResult, setFirstResult] = useState(result);
  if (firstResult == null && result != null) setFirstResult(result);
  return firstResult ?? result;
}
