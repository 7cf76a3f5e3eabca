// Only a token's hash is stored, so a copy of the database signs nobody in.
import { hash, randomBytes } from 'node:crypto';

/** @typedef {{ accountId: string, tokenHash: Buffer }} Session */

const TOKEN_BYTES = 32;
const SESSION_LIFETIME = '90 days';
const RENEWAL_INTERVAL = '1 day';

const hashToken = (token) => hash('sha256', token, 'buffer');

/** @returns {Promise<string>} The bearer token. */
export async function createSession(connection, accountId) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await connection.query(
    `INSERT INTO sessions (token_hash, account_id, expires_at)
     VALUES ($1, $2, now() + $3::interval)`,
    [hashToken(token), accountId, SESSION_LIFETIME],
  );
  return token;
}

/**
 * Finds an unexpired session and extends it, with at most one write per RENEWAL_INTERVAL.
 * @returns {Promise<Session | null>}
 */
export async function resumeSession(database, token) {
  const tokenHash = hashToken(token);
  const { rows } = await database.query({
    name: 'find-session',
    text: `SELECT account_id, expires_at < now() + $2::interval - $3::interval AS needs_renewal
           FROM sessions WHERE token_hash = $1 AND expires_at > now()`,
    values: [tokenHash, SESSION_LIFETIME, RENEWAL_INTERVAL],
  });
  const [row] = rows;
  if (!row) return null;
  if (row.needs_renewal) {
    await database.query(
      'UPDATE sessions SET expires_at = now() + $2::interval WHERE token_hash = $1',
      [tokenHash, SESSION_LIFETIME],
    );
  }
  return { accountId: row.account_id, tokenHash };
}

export async function deleteSession(database, { tokenHash }) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteExpiredSessions(database) {
  await database.query('DELETE FROM sessions WHERE expires_at <= now()');
}
