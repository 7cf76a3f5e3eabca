import { getAppRedirectUri } from '@plumjar/mobile-app/platform/signIn/accountConfig';

/** start.js sets the variable. A browser test sets the global, since its export is already built. */
function readDevBackendAddresses() {
  return globalThis.plumjarDevBackend ?? JSON.parse(process.env.EXPO_PUBLIC_DEV_BACKEND ?? 'null');
}

/** Points the real sign-in code at the local provider. Returns null without a dev backend. */
export function readDevAccountConfig() {
  const addresses = readDevBackendAddresses();
  if (!addresses) return null;
  const client = {
    discovery: { authorizationEndpoint: `${addresses.providerUrl}/authorize` },
    clientId: addresses.clientId,
    redirectUri: getAppRedirectUri(),
    responseType: 'id_token',
    scopes: ['openid'],
  };
  return {
    backendUrl: addresses.url,
    signInClients: ['apple', 'google'].map((provider) => ({ ...client, provider })),
  };
}
