import { MAX_SYNC_REQUEST_BYTES } from '@plumjar/core';
import { requireSession } from '../auth/index.js';
import { serializeSyncReply } from './syncReply.js';
import { parseSyncRequest } from './syncRequest.js';
import { syncAccount } from './syncService.js';

const BYTES_PER_MEGABYTE = 1_000_000;

export async function syncModule(server, { database, quotaMegabytes }) {
  const quotaBytes = quotaMegabytes * BYTES_PER_MEGABYTE;
  const routeOptions = { preParsing: requireSession, bodyLimit: MAX_SYNC_REQUEST_BYTES };

  server.post('/sync', routeOptions, async (request, reply) => {
    // Parsing waits for a connection, so the pool's size bounds the batches held in memory.
    const result = await database.withConnection((connection) =>
      syncAccount(
        connection,
        request.session.accountId,
        parseSyncRequest(request.body),
        quotaBytes,
      ),
    );
    return reply.type('application/json; charset=utf-8').send(serializeSyncReply(result));
  });
}
