import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildCompletion, buildPlans, startTestServer } from '../../../testing/index.js';
import { findFragments, findRelatedRecords } from './recordRepository.js';

const server = await startTestServer();
after(() => server.close());

// The planner's statistics know one account, and then a second one fills up.
const analyzedClient = await server.signIn();
await analyzedClient.sync({ plans: buildPlans(100) });
await server.database.query('ANALYZE records');
const client = await server.signIn();
const plans = buildPlans(1000);
await client.sync({ plans });
await client.sync({ plans: buildPlans(900), ...buildCompletion(plans[0]) });

/** Runs a repository function, and returns the executed plan of its query. */
async function explainQuery(findRows, criteria) {
  let planRows;
  async function query(text, values) {
    planRows = await server.database.query(`EXPLAIN ANALYZE ${text}`, values);
    return { rows: [] };
  }
  await findRows({ query }, client.accountId, criteria);
  return planRows.map((row) => row['QUERY PLAN']).join('\n');
}

test('a lookup by id reads no other rows of a new account', async () => {
  const ids = [plans[0].id];
  const queryPlan = await explainQuery(findRelatedRecords, { ids, subjectIds: ids });
  assert.doesNotMatch(queryPlan, /Rows Removed by Filter/);
});

test('a page reads no other rows of a new account', async () => {
  const window = { afterSequence: 0, lastSequence: 10, maxBytes: 1e6 };
  assert.doesNotMatch(await explainQuery(findFragments, window), /Rows Removed by Filter/);
});
