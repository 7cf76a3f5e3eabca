import { useEffect, useState } from 'react';
import { useStores } from '../../../services/AppContext';

/** Downloads the account. `preview` and `error` are both undefined meanwhile. */
export function useChoicePreview() {
  const { syncEngine } = useStores();
  const [result, setResult] = useState(null);
  const isLoading = result === null;

  useEffect(() => {
    if (!isLoading) return;
    syncEngine.previewChoice().then(
      (preview) => setResult({ preview }),
      (error) => setResult({ error }),
    );
  }, [isLoading, syncEngine]);

  return { ...result, reloadPreview: () => setResult(null) };
}
