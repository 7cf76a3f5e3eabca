import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { SignJWT, UnsecuredJWT, decodeJwt, decodeProtectedHeader, generateKeyPair } from 'jose';
import {
  blockCommits,
  buildCompletedPlan,
  startTestServer,
  startTokenIssuer,
} from '../../../testing/index.js';
import { createServer } from '../../host/server.js';

const server = await startTestServer();
const { database, issuer } = server;
const otherKeyPair = await generateKeyPair('RS256');
after(() => server.close());

const postSession = (body) => server.sendRequest('POST', '/auth/session', { body });

const getSyncStatus = async (client) =>
  (await client.sendRequest('POST', '/sync', { body: {} })).status;

function setSessionExpiry({ accountId }, interval) {
  return database.query(
    'UPDATE sessions SET expires_at = now() + $2::interval WHERE account_id = $1',
    [accountId, interval],
  );
}

function findAccountRows({ accountId }) {
  return database.query(
    `SELECT accounts::text AS row_text FROM accounts WHERE id = $1
     UNION ALL SELECT sessions::text FROM sessions WHERE account_id = $1
     UNION ALL SELECT commits::text FROM commits WHERE account_id = $1
     UNION ALL SELECT records::text FROM records WHERE account_id = $1`,
    [accountId],
  );
}

function resignToken(idToken, headerOverrides, key) {
  const header = { ...decodeProtectedHeader(idToken), ...headerOverrides };
  return new SignJWT(decodeJwt(idToken)).setProtectedHeader(header).sign(key);
}

test('simultaneous first sign-ins of one subject share an account', async () => {
  const subject = randomUUID();
  const [phone, tablet] = await Promise.all([server.signIn(subject), server.signIn(subject)]);
  assert.equal(phone.accountId, tablet.accountId);
});

test('the same subject at another provider is another account', async () => {
  const google = await postSession(await issuer.createCredentials('shared'));
  const apple = await postSession({
    ...(await issuer.createCredentials('shared')),
    provider: 'apple',
  });
  assert.deepEqual([google.status, apple.status], [200, 200]);
  assert.notEqual(google.body.accountId, apple.body.accountId);
});

const INVALID_CLAIMS = {
  'a past expiry': { exp: Math.floor(Date.now() / 1000) - 60 },
  'no expiry': { exp: undefined },
  'another audience': { aud: 'another-app' },
  'another issuer': { iss: 'another-issuer' },
  'another nonce': { nonce: hash('sha256', 'another-nonce') },
  'no nonce': { nonce: undefined },
  'an empty subject': { sub: '' },
};

for (const [description, claims] of Object.entries(INVALID_CLAIMS)) {
  test(`an ID token with ${description} gets 401`, async () => {
    const { status, body } = await postSession(await issuer.createCredentials('subject', claims));
    assert.deepEqual([status, body.code], [401, 'invalidIdToken']);
  });
}

const TOKEN_CORRUPTIONS = {
  'is not a JWT': () => 'not-a-token',
  'is unsigned': (idToken) => new UnsecuredJWT(decodeJwt(idToken)).encode(),
  'is signed with another key': (idToken) => resignToken(idToken, {}, otherKeyPair.privateKey),
  'names an unknown key': (idToken) =>
    resignToken(idToken, { kid: 'unknown' }, otherKeyPair.privateKey),
  'uses a symmetric algorithm': (idToken) =>
    resignToken(idToken, { alg: 'HS256' }, Buffer.alloc(32)),
};

for (const [description, corruptToken] of Object.entries(TOKEN_CORRUPTIONS)) {
  test(`an ID token that ${description} gets 401`, async () => {
    const credentials = await issuer.createCredentials('subject');
    const idToken = await corruptToken(credentials.idToken);
    assert.equal((await postSession({ ...credentials, idToken })).status, 401);
  });
}

test('a provider that is not enabled gets 401', async () => {
  const credentials = await issuer.createCredentials('subject');
  assert.equal((await postSession({ ...credentials, provider: 'constructor' })).status, 401);
});

test('an ID token signs in once, even when it is sent twice at the same time', async () => {
  const credentials = await issuer.createCredentials('subject');
  const responses = await Promise.all([postSession(credentials), postSession(credentials)]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401]);
});

test('a missing field gets 400 with its name', async () => {
  const { status, body } = await postSession({ provider: 'google', nonce: 'nonce' });
  assert.deepEqual([status, body.message], [400, 'idToken: is missing']);
});

test("an outage of the provider's key server gets 503", async (context) => {
  const stoppedIssuer = await startTokenIssuer();
  await stoppedIssuer.close();
  const { providers } = stoppedIssuer;
  const instance = await createServer({ databaseUrl: database.url, providers, logLevel: 'silent' });
  context.after(() => instance.close());

  const body = await stoppedIssuer.createCredentials('subject');
  const response = await instance.inject({ method: 'POST', url: '/auth/session', body });
  assert.deepEqual([response.statusCode, response.json().code], [503, 'providerUnavailable']);
});

test("the provider's e-mail address and name are not stored", async () => {
  const claims = { email: 'parent@example.com', name: 'Parent Example' };
  const { body } = await postSession(await issuer.createCredentials(randomUUID(), claims));
  const rows = await findAccountRows(body);
  assert.equal(rows.length, 2);
  assert.doesNotMatch(JSON.stringify(rows), /parent/i);
});

test('only the hash of a session token is stored', async () => {
  const client = await server.signIn();
  const storedText = JSON.stringify(await findAccountRows(client));
  assert.ok(storedText.includes(hash('sha256', client.token)));
  assert.ok(!storedText.includes(client.token));
});

for (const route of ['POST /sync', 'DELETE /auth/session', 'DELETE /account']) {
  test(`${route} gets 401 without a valid session token`, async () => {
    const [method, path] = route.split(' ');
    for (const token of [undefined, 'unknown-token']) {
      assert.equal((await server.sendRequest(method, path, { token })).status, 401);
    }
  });
}

test('an expired session gets 401', async () => {
  const client = await server.signIn();
  await setSessionExpiry(client, '-1 second');
  assert.equal(await getSyncStatus(client), 401);
});

test('using a session extends it to 90 days', async () => {
  const client = await server.signIn();
  await setSessionExpiry(client, '1 hour');
  await client.sync();
  const rows = await database.query(
    `SELECT round(extract(epoch FROM expires_at - now()) / 86400)::int AS day_count
     FROM sessions WHERE account_id = $1`,
    [client.accountId],
  );
  assert.deepEqual(rows, [{ day_count: 90 }]);
});

test('a starting instance deletes expired sessions and nonces, and no others', async () => {
  const countRows = () =>
    database.query('SELECT count(*) FROM sessions UNION ALL SELECT count(*) FROM used_nonces');
  await database.query('TRUNCATE sessions, used_nonces');
  await setSessionExpiry(await server.signIn(), '-1 day');
  await database.query("UPDATE used_nonces SET expires_at = now() - interval '1 day'");
  await server.signIn();

  const instance = await createServer({ databaseUrl: database.url, providers: {} });
  await instance.ready();
  await instance.close();
  assert.deepEqual(await countRows(), [{ count: '1' }, { count: '1' }]);
});

test('signing out revokes that session only', async () => {
  const [phone, tablet] = await server.signInDevices(2);
  assert.equal((await phone.sendRequest('DELETE', '/auth/session')).status, 204);
  assert.deepEqual([await getSyncStatus(phone), await getSyncStatus(tablet)], [401, 200]);
});

test('deleting an account erases all of its rows', async () => {
  const [phone, tablet] = await server.signInDevices(2);
  await tablet.sync(buildCompletedPlan());
  assert.equal((await phone.sendRequest('DELETE', '/account')).status, 204);
  assert.deepEqual(await findAccountRows(phone), []);
});

test('deleting an account leaves the same record ids in other accounts', async () => {
  const [client, otherClient] = [await server.signIn(), await server.signIn()];
  const changes = buildCompletedPlan();
  await client.sync(changes);
  await otherClient.sync(changes);
  await client.sendRequest('DELETE', '/account');
  assert.deepEqual(await otherClient.fetchAllRecords(), changes);
});

test('deleting an account during a push erases the pushed records too', async () => {
  const [phone, tablet] = await server.signInDevices(2);
  const commitBlock = await blockCommits(database.url);
  const pushPromise = tablet.sync(buildCompletedPlan());
  await commitBlock.waitForBlockedQueries(1);
  const deletionPromise = phone.sendRequest('DELETE', '/account');
  await commitBlock.waitForBlockedQueries(2);
  await Promise.all([commitBlock.release(), pushPromise, deletionPromise]);
  assert.deepEqual(await findAccountRows(phone), []);
});
