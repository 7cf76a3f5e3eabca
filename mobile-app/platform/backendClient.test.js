import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { createBackendClient } from './backendClient.js';

/** Sends one sync request to a loopback server that answers with `writeReply(response)`. */
async function syncWithServer(context, writeReply, timeoutMs) {
  const server = createServer((request, response) => writeReply(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return createBackendClient({ baseUrl, timeoutMs }).sync('token', { cursor: null, changes: {} });
}

for (const [status, code] of [
  [429, 'rateLimited'],
  [503, 'unavailable'],
]) {
  test(`a ${status} carries its Retry-After`, async (context) => {
    const writeReply = (response) => response.writeHead(status, { 'Retry-After': '7' }).end();
    await assert.rejects(syncWithServer(context, writeReply), { code, retryAfterMs: 7000 });
  });
}

test('Retry-After may be a date', async (context) => {
  context.mock.method(Date, 'now', () => Date.parse('2027-01-11T09:00:00Z'));
  const writeReply = (response) =>
    response.writeHead(503, { 'Retry-After': 'Mon, 11 Jan 2027 09:00:30 GMT' }).end();
  await assert.rejects(syncWithServer(context, writeReply), { retryAfterMs: 30_000 });
});

test("a captive portal's page is a network failure, not an acknowledgement", async (context) => {
  const writeReply = (response) => response.end('<html>Log in to Wi-Fi</html>');
  await assert.rejects(syncWithServer(context, writeReply), { code: 'network' });
});

test('a reply that is cut off is a network failure', async (context) => {
  const writeReply = (response) => response.write('{"cursor":', () => response.destroy());
  await assert.rejects(syncWithServer(context, writeReply), { code: 'network' });
});

test('a server that never answers is a network failure after the timeout', async (context) => {
  await assert.rejects(
    syncWithServer(context, () => {}, 20),
    { code: 'network' },
  );
});
