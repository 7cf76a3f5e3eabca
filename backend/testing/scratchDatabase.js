import { randomBytes } from 'node:crypto';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;
const EXAMPLE_URL = 'postgres://user:password@127.0.0.1:5432/postgres';

/** Runs one statement on a connection of its own, and returns the rows. */
async function runQuery(databaseUrl, text, values) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** @returns {Promise<string | undefined>} One line on why DATABASE_URL is unusable, if it is. */
export async function findDatabaseProblem() {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) return `Set DATABASE_URL to a PostgreSQL server, such as ${EXAMPLE_URL}`;
  try {
    const [role] = await runQuery(
      serverUrl,
      'SELECT rolcreatedb OR rolsuper AS can_create FROM pg_roles WHERE rolname = current_user',
    );
    return role.can_create ? undefined : 'The role in DATABASE_URL needs the CREATEDB privilege';
  } catch (error) {
    return `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`;
  }
}

/**
 * Creates an empty database on the server at DATABASE_URL.
 * @returns {Promise<{ url: string, query: Function, drop: () => Promise<void> }>}
 *   `query(text, values)` resolves to the rows.
 */
export async function createScratchDatabase() {
  const problem = await findDatabaseProblem();
  if (problem) throw new Error(problem);

  const serverUrl = process.env.DATABASE_URL;
  const name = `plumjar_scratch_${randomBytes(8).toString('hex')}`;
  await runQuery(serverUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    query: (text, values) => runQuery(url.href, text, values),
    async drop() {
      await runQuery(serverUrl, `DROP DATABASE ${name}`);
    },
  };
}
