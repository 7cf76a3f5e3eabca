// Verifies OpenID Connect ID tokens. No claim but the subject is kept.
import { hash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { HttpError } from '../../shared/HttpError.js';

/** @typedef {{ provider: string, subject: string, nonceHash: Buffer, expiresAt: Date }} Identity */

const CLOCK_TOLERANCE_SECONDS = 5;
// OpenID Connect limits a subject to 255 ASCII characters.
const SUBJECT_PATTERN = /^[ -~]{1,255}$/;

export const createInvalidIdTokenError = (reason) =>
  new HttpError(401, 'invalidIdToken', `idToken: ${reason}`);

/** A provider outage is a 503, since a 401 would tell the user that their sign-in was wrong. */
function createKeyResolver(jwksUrl) {
  const resolveKey = createRemoteJWKSet(new URL(jwksUrl));
  return async (header) => {
    try {
      return await resolveKey(header);
    } catch (cause) {
      const isTokenFault =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokenFault) throw cause;
      const message = "The provider's signing keys are unavailable";
      throw new HttpError(503, 'providerUnavailable', message, { cause });
    }
  };
}

async function verifyClaims(idToken, { resolveKey, issuers, audiences }) {
  try {
    const { payload } = await jwtVerify(idToken, resolveKey, {
      algorithms: ['RS256'],
      issuer: issuers,
      audience: audiences,
      requiredClaims: ['exp', 'sub', 'nonce'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return payload;
  } catch (error) {
    throw error instanceof errors.JOSEError ? createInvalidIdTokenError(error.message) : error;
  }
}

/**
 * @param {import('../../host/server.js').ServerOptions['providers']} providers
 * @returns {(body: { provider: string, idToken: string, nonce: string }) => Promise<Identity>}
 */
export function createIdTokenVerifier(providers) {
  const providersByName = new Map(
    Object.entries(providers).map(([name, { issuers, audiences, jwksUrl }]) => [
      name,
      { issuers, audiences, resolveKey: createKeyResolver(jwksUrl) },
    ]),
  );

  return async ({ provider, idToken, nonce }) => {
    if (!providersByName.has(provider)) throw createInvalidIdTokenError('provider is not enabled');
    const claims = await verifyClaims(idToken, providersByName.get(provider));
    const nonceHash = hash('sha256', nonce, 'buffer');
    if (claims.nonce !== nonceHash.toString('hex')) {
      throw createInvalidIdTokenError('"nonce" claim is not the SHA-256 of nonce');
    }
    if (typeof claims.sub !== 'string' || !SUBJECT_PATTERN.test(claims.sub)) {
      throw createInvalidIdTokenError('"sub" claim is not 1 to 255 ASCII characters');
    }
    return { provider, subject: claims.sub, nonceHash, expiresAt: new Date(claims.exp * 1000) };
  };
}
