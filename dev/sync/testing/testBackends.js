// The fake and the real backend behind one interface: the Backend's calls, plus
// createCredentials(subject), backUpAccount(accountId) and restoreAccount(accountId, backup).
import { startTestServer } from '@plumjar/backend/testing/index.js';
import { createIdGenerator } from '@plumjar/core/testing/testFamily.js';
import { createBackendClient } from '@plumjar/mobile-app/platform/backendClient.js';
import { createFakeBackend } from '../../standIns/fakeBackend.js';
import { START_TIME } from './manualClock.js';

const HISTORY_TABLES = ['commits', 'records'];

export function createTestBackend(options) {
  return createFakeBackend({
    createId: createIdGenerator('server'),
    getCurrentTime: () => new Date(START_TIME),
    ...options,
  });
}

export async function startRealBackend() {
  const { url, database, issuer, close } = await startTestServer();

  async function backUpAccount(accountId) {
    const [account] = await database.query('SELECT * FROM accounts WHERE id = $1', [accountId]);
    const backup = { account };
    for (const table of HISTORY_TABLES) {
      backup[table] = await database.query(`SELECT * FROM ${table} WHERE account_id = $1`, [
        accountId,
      ]);
    }
    return backup;
  }

  async function restoreAccount(accountId, backup) {
    await database.query(
      'UPDATE accounts SET last_sequence = $2, last_commit_id = $3 WHERE id = $1',
      [accountId, backup.account.last_sequence, backup.account.last_commit_id],
    );
    for (const table of HISTORY_TABLES) {
      await database.query(`DELETE FROM ${table} WHERE account_id = $1`, [accountId]);
      await database.query(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
        [JSON.stringify(backup[table])],
      );
    }
  }

  return {
    ...createBackendClient({ baseUrl: url }),
    createCredentials: issuer.createCredentials,
    backUpAccount,
    restoreAccount,
    close,
  };
}
