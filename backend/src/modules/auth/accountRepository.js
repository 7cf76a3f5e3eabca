/** @returns {Promise<string>} The id of the identity's account, which is created on first use. */
export async function upsertAccount(connection, { provider, subject }) {
  // DO NOTHING would return no row for an existing account.
  const { rows } = await connection.query(
    `INSERT INTO accounts (provider, subject) VALUES ($1, $2)
     ON CONFLICT (provider, subject) DO UPDATE SET subject = excluded.subject
     RETURNING id`,
    [provider, subject],
  );
  return rows[0].id;
}

/** The schema cascades to the account's sessions, commits and records. */
export async function deleteAccount(database, accountId) {
  await database.query('DELETE FROM accounts WHERE id = $1', [accountId]);
}
