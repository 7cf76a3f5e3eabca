import { useEffect, useState } from 'react';
import { useServices } from '../../../services/AppContext';

/** False until the device has reported an enrolled fingerprint or face. */
export function useHasBiometrics() {
  const { biometrics } = useServices();
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => {
    biometrics
      .isAvailable()
      .then(setIsAvailable, (error) => console.warn('Failed to query biometrics', error));
  }, [biometrics]);

  return isAvailable;
}
