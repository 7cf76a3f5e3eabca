import { createServer } from '@plumjar/backend/src/host/server.js';
import { DEV_CLIENT_ID, startOpenIdProvider } from './openIdProvider.js';

// Test logins have no password, so neither server is reachable from the network.
const HOST = '127.0.0.1';

// The app's server chooses its port after the backend has started.
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/**
 * Starts the real backend, with a local OpenID provider standing in for both Apple and Google.
 * @param {{ databaseUrl: string, port?: number, providerPort?: number }} options
 *   An omitted port is chosen by the system.
 * @returns {Promise<{ url: string, providerUrl: string, clientId: string, close: () => Promise<void> }>}
 */
export async function startDevBackend({ databaseUrl, port = 0, providerPort = 0 }) {
  const openIdProvider = await startOpenIdProvider({ host: HOST, port: providerPort });
  const provider = {
    issuers: [openIdProvider.url],
    audiences: [DEV_CLIENT_ID],
    jwksUrl: `${openIdProvider.url}/jwks`,
  };

  let server;
  async function close() {
    await Promise.all([server?.close(), openIdProvider.close()]);
  }

  try {
    const providers = { apple: provider, google: provider };
    server = await createServer({ databaseUrl, providers, corsOrigins: [LOOPBACK_ORIGIN_PATTERN] });
    const url = await server.listen({ host: HOST, port });
    return { url, providerUrl: openIdProvider.url, clientId: DEV_CLIENT_ID, close };
  } catch (error) {
    await close();
    throw error;
  }
}
