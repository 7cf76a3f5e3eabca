import { createPlatformServices } from '@plumjar/mobile-app/platform';
import { createLocalBilling } from './standIns/localBilling';

export function createDevServices() {
  const platformServices = createPlatformServices();
  return {
    ...platformServices,
    billing: createLocalBilling(platformServices),
  };
}
