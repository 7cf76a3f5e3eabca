import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { readConfig } from './config.js';

const DATABASE_URL = 'postgres://user:password@127.0.0.1/plumjar';

test('the example settings are valid and enable no provider', () => {
  const settings = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));
  assert.deepEqual(readConfig(settings).providers, {});
});

test('client ids enable their provider as its audiences', () => {
  const { providers } = readConfig({ DATABASE_URL, APPLE_CLIENT_IDS: ' app.ios, app.web,' });
  assert.deepEqual(Object.keys(providers), ['apple']);
  assert.deepEqual(providers.apple.audiences, ['app.ios', 'app.web']);
});

test('trusted proxies may be addresses or CIDR ranges', () => {
  const config = readConfig({ DATABASE_URL, TRUSTED_PROXIES: '127.0.0.1,10.0.0.0/8,fd00::/64' });
  assert.deepEqual(config.trustedProxies, ['127.0.0.1', '10.0.0.0/8', 'fd00::/64']);
});

test('a blank setting takes its default', () => {
  assert.equal(readConfig({ DATABASE_URL, PORT: ' ' }).port, 3000);
});

test('one error names every invalid setting', () => {
  assert.throws(() => readConfig({ PORT: 'eighty' }), {
    message: 'DATABASE_URL: is missing; PORT: expected an integer from 0 to 65535',
  });
});

const INVALID_SETTINGS = [
  ['DATABASE_URL', 'mysql://user:password@127.0.0.1/plumjar'],
  ['CORS_ORIGINS', '*'],
  ['CORS_ORIGINS', 'https://app.example.com/week'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['RATE_LIMIT', '-5'],
  ['LOG_LEVEL', 'verbose'],
];

for (const [name, value] of INVALID_SETTINGS) {
  test(`${name}=${value} is refused by name, without its value`, () => {
    assert.throws(
      () => readConfig({ DATABASE_URL, [name]: value }),
      ({ message }) => message.startsWith(`${name}: expected`) && !message.includes(value),
    );
  });
}
