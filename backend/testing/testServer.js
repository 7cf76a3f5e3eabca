import { randomUUID } from 'node:crypto';
import { createServer } from '../src/host/server.js';
import { createScratchDatabase } from './scratchDatabase.js';
import { sendRequest, signInClient } from './testClient.js';
import { startTokenIssuer } from './tokenIssuer.js';

/**
 * Starts the real backend on loopback, with a scratch database and a token issuer of its own.
 * @param {Partial<import('../src/host/server.js').ServerOptions>} [options]
 */
export async function startTestServer(options) {
  const database = await createScratchDatabase();
  const issuer = await startTokenIssuer();
  const server = await createServer({
    databaseUrl: database.url,
    providers: issuer.providers,
    rateLimit: Number.MAX_SAFE_INTEGER,
    ...options,
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    database,
    issuer,
    sendRequest: (method, path, requestOptions) => sendRequest(url, method, path, requestOptions),
    /** Resolves to a TestClient. The same subject gives the same account; none gives a new one. */
    signIn: (subject = randomUUID()) => signInClient(url, issuer, subject),
    /** Resolves to `deviceCount` clients of one new account. */
    signInDevices(deviceCount) {
      const subject = randomUUID();
      return Promise.all(
        Array.from({ length: deviceCount }, () => signInClient(url, issuer, subject)),
      );
    },
    async close() {
      await server.close();
      await Promise.all([issuer.close(), database.drop()]);
    },
  };
}
