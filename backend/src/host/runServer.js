import { createServer } from './server.js';

// Shorter than the 30 s after which process managers commonly send SIGKILL.
const DRAIN_TIMEOUT_MS = 25_000;

async function drainServer(server) {
  server.log.info('Draining');
  setTimeout(() => {
    server.log.error(`Requests were still open after ${DRAIN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, DRAIN_TIMEOUT_MS).unref();
  await server.close();
}

/**
 * Listens until SIGTERM or SIGINT, then finishes the open requests and lets the process end.
 * @param {ReturnType<import('./config.js').readConfig>} config
 * @returns {Promise<string>} The server's URL.
 */
export async function runServer({ host, port, ...serverOptions }) {
  const server = await createServer(serverOptions);
  if (Object.keys(serverOptions.providers).length === 0) {
    server.log.warn('Sign-in is disabled: set APPLE_CLIENT_IDS or GOOGLE_CLIENT_IDS');
  }
  // Not once(): under npm, a signal to the process group arrives twice.
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => drainServer(server));
  return server.listen({ host, port });
}
