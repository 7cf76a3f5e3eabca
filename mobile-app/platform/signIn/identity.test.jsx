// Runs the real expo-auth-session. Only the system's sheets and the network are mocked.
import { createHash } from 'node:crypto';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { listSignInClients } from './accountConfig';
import { createIdentity } from './identity';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const SETTINGS = {
  appleServicesId: 'app.plumjar.web',
  googleWebClientId: 'web.apps.googleusercontent.com',
  googleIosClientId: 'ios.apps.googleusercontent.com',
  googleIosUrlScheme: 'com.googleusercontent.apps.ios',
  androidRedirectUrl: 'https://example.org/android/sign-in',
};

const hashText = (text, encoding) => createHash('sha256').update(text).digest(encoding);
const parseQuery = (url) => Object.fromEntries(new URL(url).searchParams);
const getAuthorizationParams = () => parseQuery(openAuthSessionAsync.mock.lastCall[0]);

function createPlatformIdentity(platform, settings = SETTINGS) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createIdentity(listSignInClients(settings));
}

function mockRedirect(params) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}#${new URLSearchParams({ state: parseQuery(url).state, ...params })}`,
  }));
}

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => ({
    headers: new Map([['content-type', 'application/json']]),
    json: async () => ({ id_token: 'exchanged-token' }),
  }));
});

test('a provider without its settings is not offered', () => {
  expect(createPlatformIdentity('ios', {}).providers).toEqual(['apple']);
  expect(createPlatformIdentity('android', {}).providers).toEqual([]);
});

test('Apple on iOS receives the hash of the nonce and no scope', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'apple-token' });
  const { idToken, nonce } = await createPlatformIdentity('ios').requestCredentials('apple');
  expect(idToken).toBe('apple-token');
  expect(signInAsync).toHaveBeenLastCalledWith({
    nonce: hashText(nonce, 'hex'),
    requestedScopes: [],
  });
});

test("cancelling Apple's sheet resolves to null", async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  expect(await createPlatformIdentity('ios').requestCredentials('apple')).toBeNull();
});

test('Google on iOS exchanges a code with the PKCE verifier', async () => {
  mockRedirect({ code: 'google-code' });
  const { idToken } = await createPlatformIdentity('ios').requestCredentials('google');
  const tokenParams = new URLSearchParams(fetch.mock.lastCall[1].body);
  expect(idToken).toBe('exchanged-token');
  expect(tokenParams.get('code')).toBe('google-code');
  expect(getAuthorizationParams()).toMatchObject({
    redirect_uri: 'com.googleusercontent.apps.ios:/sign-in',
    code_challenge: hashText(tokenParams.get('code_verifier'), 'base64url'),
  });
});

test.each([
  [
    'apple',
    {
      client_id: SETTINGS.appleServicesId,
      response_type: 'code id_token',
      response_mode: 'fragment',
    },
  ],
  [
    'google',
    {
      client_id: SETTINGS.googleWebClientId,
      response_type: 'id_token',
      scope: 'openid',
      prompt: 'select_account',
    },
  ],
])('%s on Android returns its ID token through the App Link', async (provider, expectedParams) => {
  mockRedirect({ id_token: 'token' });
  const { idToken, nonce } = await createPlatformIdentity('android').requestCredentials(provider);
  expect(idToken).toBe('token');
  expect(getAuthorizationParams()).toEqual({
    ...expectedParams,
    redirect_uri: SETTINGS.androidRedirectUrl,
    nonce: hashText(nonce, 'hex'),
    state: expect.any(String),
  });
});

test("declining on the provider's page resolves to null", async () => {
  mockRedirect({ error: 'access_denied' });
  expect(await createPlatformIdentity('android').requestCredentials('google')).toBeNull();
});

test("a redirect with another request's state is rejected", async () => {
  mockRedirect({ id_token: 'token', state: 'other' });
  const request = createPlatformIdentity('android').requestCredentials('google');
  await expect(request).rejects.toMatchObject({ code: 'provider' });
});
