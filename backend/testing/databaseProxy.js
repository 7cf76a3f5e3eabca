// A TCP proxy on loopback, so that a test can cut the database off without stopping its server.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const HOST = '127.0.0.1';
const DEFAULT_POSTGRES_PORT = 5432;

export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const server = createServer({ noDelay: true }, (socket) => {
    const upstream = connect(target.port || DEFAULT_POSTGRES_PORT, target.hostname).setNoDelay();
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address();
  const url = new URL(databaseUrl);
  url.host = `${HOST}:${port}`;

  return {
    url: url.href,
    /** Drops the open connections and refuses new ones. */
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
    async restart() {
      await once(server.listen(port, HOST), 'listening');
    },
  };
}
