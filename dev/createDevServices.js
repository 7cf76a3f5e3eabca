import { createPlatformServices } from '@plumjar/mobile-app/platform';
import { readDevAccountConfig } from './readDevAccountConfig';
import { createFakeBackend } from './standIns/fakeBackend';
import { createFakeIdentity } from './standIns/fakeIdentity';
import { createLocalBilling } from './standIns/localBilling';
import { requestTestPayment } from './standIns/requestTestPayment';

/** `fakeBackend` is for the dev panel. The app knows only `backend`. */
function createServicesWithFakeBackend() {
  const platformServices = createPlatformServices({ signInClients: [] });
  const fakeBackend = createFakeBackend(platformServices);
  const identity = createFakeIdentity(fakeBackend);
  return { ...platformServices, backend: fakeBackend, fakeBackend, identity };
}

export function createDevServices() {
  const accountConfig = readDevAccountConfig();
  const services = accountConfig
    ? createPlatformServices(accountConfig)
    : createServicesWithFakeBackend();
  return {
    ...services,
    billing: createLocalBilling({ ...services, requestPayment: requestTestPayment }),
  };
}
