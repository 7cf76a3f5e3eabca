import pg from 'pg';
import { waitUntil } from './waitUntil.js';

/** Holds every push open after it has written its records and before it commits. */
export async function blockCommits(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('BEGIN; LOCK commits IN EXCLUSIVE MODE');

  async function countBlockedQueries() {
    // pg_stat_activity would not change within this transaction.
    const { rowCount } = await client.query(
      `SELECT FROM pg_locks WHERE NOT granted AND pid IN (
         SELECT pid FROM pg_locks JOIN pg_database ON oid = database
         WHERE datname = current_database()
       )`,
    );
    return rowCount;
  }

  return {
    waitForBlockedQueries: (count) => waitUntil(async () => (await countBlockedQueries()) >= count),
    release: () => client.end(),
  };
}
