// An account's history is its list of commits. Its head is the latest one.

/**
 * @typedef {object} History
 * @property {import('./cursor.js').Cursor} head
 * @property {boolean} includesCursor
 * @property {number} storedBytes
 */

const HISTORY_QUERY = `
  SELECT last_sequence, last_commit_id, stored_bytes, EXISTS (
    SELECT FROM commits WHERE account_id = $1 AND commits.id = $2 AND commits.last_sequence >= $3
  ) AS includes_cursor
  FROM accounts WHERE id = $1`;

/** @returns {Promise<History | undefined>} Undefined if the account does not exist. */
async function queryHistory(connection, statement, accountId, cursor) {
  const values = [accountId, cursor.commitId, cursor.sequence];
  const { rows } = await connection.query({ ...statement, values });
  const [row] = rows;
  if (!row) return undefined;
  return {
    head: { sequence: Number(row.last_sequence), commitId: row.last_commit_id },
    includesCursor: row.includes_cursor,
    storedBytes: Number(row.stored_bytes),
  };
}

export function findHistory(connection, accountId, cursor) {
  return queryHistory(connection, { name: 'find-history', text: HISTORY_QUERY }, accountId, cursor);
}

/** Holds the account's row lock until the transaction ends, so its pushes commit in order. */
export function lockHistory(connection, accountId, cursor) {
  const statement = { name: 'lock-history', text: `${HISTORY_QUERY} FOR NO KEY UPDATE` };
  return queryHistory(connection, statement, accountId, cursor);
}

export async function appendCommit(connection, accountId, { commitId, sequence }, addedBytes) {
  await connection.query({
    name: 'append-commit',
    text: `WITH new_commit AS (
             INSERT INTO commits (account_id, id, last_sequence) VALUES ($1, $2, $3)
           )
           UPDATE accounts
           SET last_commit_id = $2, last_sequence = $3, stored_bytes = stored_bytes + $4
           WHERE id = $1`,
    values: [accountId, commitId, sequence, addedBytes],
  });
}
