import { createPlatformServices } from '@plumjar/mobile-app/platform';
import { createLocalBilling } from './standIns/localBilling';
import { requestTestPayment } from './standIns/requestTestPayment';

export function createDevServices() {
  const platformServices = createPlatformServices();
  return {
    ...platformServices,
    billing: createLocalBilling({ ...platformServices, requestPayment: requestTestPayment }),
  };
}
