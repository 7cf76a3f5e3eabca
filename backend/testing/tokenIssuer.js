// A minimal identity provider: signs ID tokens, and serves its public key on loopback.
import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { SignJWT, exportJWK, generateKeyPair } from 'jose';

const AUDIENCE = 'plumjar-tests';
const HEADER = { alg: 'RS256', kid: 'test-key' };
const TOKEN_LIFETIME_SECONDS = 600;

export async function startTokenIssuer() {
  const { publicKey, privateKey } = await generateKeyPair(HEADER.alg);
  const keySet = { keys: [{ ...(await exportJWK(publicKey)), ...HEADER }] };
  const server = createServer((request, response) => {
    response.writeHead(200, { 'content-type': 'application/json', connection: 'close' });
    response.end(JSON.stringify(keySet));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const provider = { issuers: [url], audiences: [AUDIENCE], jwksUrl: `${url}/jwks` };

  return {
    /** For createServer. */
    providers: { apple: provider, google: provider },

    /** A body for POST /auth/session. `claims` override the valid defaults. */
    async createCredentials(subject, claims = {}) {
      const nonce = randomUUID();
      const payload = {
        iss: url,
        aud: AUDIENCE,
        sub: subject,
        exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
        nonce: hash('sha256', nonce),
        ...claims,
      };
      const idToken = await new SignJWT(payload).setProtectedHeader(HEADER).sign(privateKey);
      return { provider: 'google', idToken, nonce };
    },

    async close() {
      await once(server.close(), 'close');
    },
  };
}
