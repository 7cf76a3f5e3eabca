/** @returns {Promise<boolean>} False if the nonce was used before, on any instance. */
export async function consumeNonce(connection, { nonceHash, expiresAt }) {
  const { rowCount } = await connection.query(
    'INSERT INTO used_nonces (nonce_hash, expires_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [nonceHash, expiresAt],
  );
  return rowCount === 1;
}

/** The extra hour covers clock skew between the database and the instance that checks a token. */
export async function deleteExpiredNonces(database) {
  await database.query("DELETE FROM used_nonces WHERE expires_at < now() - interval '1 hour'");
}
