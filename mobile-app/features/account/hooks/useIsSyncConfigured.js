import { useServices } from '../../../services/AppContext';

/** Whether this build has a backend and a way to sign in to it. */
export function useIsSyncConfigured() {
  const { backend, identity } = useServices();
  return Boolean(backend) && identity.providers.length > 0;
}
