import assert from 'node:assert/strict';
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createScratchDatabase, sendRequest } from '@plumjar/backend/testing/index.js';
import { TEST_LOGINS, startDevBackend } from './index.js';

const database = await createScratchDatabase();
const backend = await startDevBackend({ databaseUrl: database.url });
after(async () => {
  await backend.close();
  await database.drop();
});

function requestAuthorization(params) {
  const query = new URLSearchParams({
    client_id: backend.clientId,
    redirect_uri: 'plumjar://sign-in',
    ...params,
  });
  return fetch(`${backend.providerUrl}/authorize?${query}`, { redirect: 'manual' });
}

async function getRedirectUrl(nonce, params) {
  const response = await requestAuthorization({ nonce: hash('sha256', nonce), ...params });
  return new URL(response.headers.get('location'));
}

async function runIdTokenFlow(login) {
  const nonce = randomUUID();
  const url = await getRedirectUrl(nonce, { login, response_type: 'id_token' });
  return { nonce, idToken: new URLSearchParams(url.hash.slice(1)).get('id_token') };
}

async function runCodeFlow(login) {
  const nonce = randomUUID();
  const codeVerifier = randomBytes(32).toString('base64url');
  const url = await getRedirectUrl(nonce, {
    login,
    response_type: 'code',
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    code_challenge_method: 'S256',
  });
  const body = new URLSearchParams({
    grant_type: 'authorization_code',
    client_id: backend.clientId,
    code: url.searchParams.get('code'),
    code_verifier: codeVerifier,
  });
  const response = await fetch(`${backend.providerUrl}/token`, { method: 'POST', body });
  return { nonce, idToken: (await response.json()).id_token };
}

async function getAccountId(provider, credentials) {
  const { status, body } = await sendRequest(backend.url, 'POST', '/auth/session', {
    body: { provider, ...credentials },
  });
  assert.equal(status, 200, body.message);
  return body.accountId;
}

test('the login page offers every test login', async () => {
  const html = await (await requestAuthorization({ response_type: 'code' })).text();
  for (const login of TEST_LOGINS) assert.ok(html.includes(`>${login}</button>`), login);
});

test('the login page escapes the request parameters', async () => {
  const html = await (await requestAuthorization({ state: '"><b>' })).text();
  assert.match(html, /value="&#34;&#62;&#60;b&#62;"/);
});

test('the code flow and the id_token flow reach the same account', async () => {
  assert.equal(
    await getAccountId('google', await runCodeFlow(TEST_LOGINS[0])),
    await getAccountId('google', await runIdTokenFlow(TEST_LOGINS[0])),
  );
});

test('each login has its own account', async () => {
  assert.notEqual(
    await getAccountId('apple', await runCodeFlow(TEST_LOGINS[0])),
    await getAccountId('apple', await runCodeFlow(TEST_LOGINS[1])),
  );
});
