// The connection pool. A database that cannot be reached surfaces as a 503.
import pg from 'pg';
import { HttpError } from '../shared/HttpError.js';

/**
 * @typedef {object} Connection
 * @property {(query: string | pg.QueryConfig, values?: unknown[]) => Promise<pg.QueryResult>} query
 * @property {<T>(callback: () => Promise<T>) => Promise<T>} runTransaction
 *
 * @typedef {object} Database
 * @property {Connection['query']} query
 * @property {<T>(callback: (connection: Connection) => Promise<T>) => Promise<T>} withConnection
 * @property {() => Promise<void>} close
 */

const CONNECT_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 15_000;
const POOL_WAIT_TIMEOUT_MS = 30_000;

// Connection exceptions, rollbacks, exhausted resources, shutdowns, a read-only standby and an
// expired transaction: https://www.postgresql.org/docs/current/errcodes-appendix.html
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25006|25P03)/;

/** The pool applies one timeout both to connecting and to queueing, which may take longer. */
class PooledClient extends pg.Client {
  constructor(options) {
    super({ ...options, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
    // An unhandled 'error' event would end the process. The pending or next query reports it.
    this.on('error', () => {});
  }
}

function throwUnavailable(cause) {
  throw new HttpError(503, 'databaseUnavailable', 'The database is unavailable', { cause });
}

const isTransientError = (error) =>
  !(error instanceof pg.DatabaseError) || TRANSIENT_SQLSTATE_PATTERN.test(error.code);

async function acquireConnection(pool) {
  const client = await pool.connect().catch(throwUnavailable);
  let isBroken = false;

  async function query(statement, values) {
    try {
      return await client.query(statement, values);
    } catch (error) {
      if (!isTransientError(error)) throw error;
      isBroken = true;
      return throwUnavailable(error);
    }
  }

  async function runTransaction(callback) {
    await query('BEGIN');
    try {
      const result = await callback();
      await query('COMMIT');
      return result;
    } catch (error) {
      if (!isBroken) await query('ROLLBACK');
      throw error;
    }
  }

  return { query, runTransaction, release: () => client.release(isBroken) };
}

/** @returns {Database} */
export function createDatabase({ databaseUrl, poolSize, log }) {
  const pool = new pg.Pool({
    Client: PooledClient,
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: POOL_WAIT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases an account's row lock if the instance that holds it loses its network.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', (error) => log.warn({ err: error }, 'Idle database connection failed'));

  async function withConnection(callback) {
    const { release, ...connection } = await acquireConnection(pool);
    try {
      return await callback(connection);
    } finally {
      release();
    }
  }

  return {
    withConnection,
    query: (statement, values) => withConnection(({ query }) => query(statement, values)),
    close: () => pool.end(),
  };
}
