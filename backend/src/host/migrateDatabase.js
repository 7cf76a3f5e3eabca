import { fileURLToPath } from 'node:url';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECT_TIMEOUT_MS = 10_000;

/** Instances that start together queue on an advisory lock, so each migration runs once. */
export async function migrateDatabase({ databaseUrl, log }) {
  // Not a pooled connection, whose query timeout would abort a long migration.
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger: log,
    });
  } finally {
    await client.end();
  }
}
