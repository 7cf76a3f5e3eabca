import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const BUILD_DIRECTORIES = { production: '../../mobile-app/dist', dev: '../../dev/dist' };

/**
 * Serves a web export on a free loopback port.
 * @param {'production' | 'dev'} build
 */
export async function serveBuild(build) {
  const directory = fileURLToPath(new URL(BUILD_DIRECTORIES[build], import.meta.url));
  const server = createServer(sirv(directory, { single: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
