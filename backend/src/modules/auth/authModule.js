// Sign-in, sign-out and account deletion.
import * as v from 'valibot';
import { parseJsonBody } from '../../shared/parseJsonBody.js';
import { deleteAccount, upsertAccount } from './accountRepository.js';
import { createIdTokenVerifier, createInvalidIdTokenError } from './idTokenVerifier.js';
import { consumeNonce, deleteExpiredNonces } from './nonceRepository.js';
import { requireSession } from './sessionHooks.js';
import { createSession, deleteExpiredSessions, deleteSession } from './sessionRepository.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

const signInSchema = v.object({ provider: v.string(), idToken: v.string(), nonce: v.string() });

function signIn(connection, identity) {
  return connection.runTransaction(async () => {
    const isFirstUse = await consumeNonce(connection, identity);
    if (!isFirstUse) throw createInvalidIdTokenError('nonce was already used');
    const accountId = await upsertAccount(connection, identity);
    return { token: await createSession(connection, accountId), accountId };
  });
}

function scheduleCleanup(server, database) {
  async function deleteExpiredRows() {
    try {
      await deleteExpiredSessions(database);
      await deleteExpiredNonces(database);
    } catch (error) {
      server.log.warn({ err: error }, 'Deleting expired sessions and nonces failed');
    }
  }
  const timer = setInterval(deleteExpiredRows, CLEANUP_INTERVAL_MS).unref();
  server.addHook('onReady', deleteExpiredRows);
  server.addHook('onClose', async () => clearInterval(timer));
}

export async function authModule(server, { database, providers }) {
  const verifyIdToken = createIdTokenVerifier(providers);
  scheduleCleanup(server, database);

  server.post('/auth/session', async (request) => {
    const identity = await verifyIdToken(parseJsonBody(request.body, signInSchema));
    return database.withConnection((connection) => signIn(connection, identity));
  });

  server.delete('/auth/session', { preParsing: requireSession }, async (request, reply) => {
    await deleteSession(database, request.session);
    return reply.code(204).send();
  });

  server.delete('/account', { preParsing: requireSession }, async (request, reply) => {
    await deleteAccount(database, request.session.accountId);
    return reply.code(204).send();
  });
}
