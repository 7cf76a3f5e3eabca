// Turns the build's settings (.env.example) into this platform's sign-in clients.
import { makeRedirectUri } from 'expo-auth-session';
import { Platform } from 'react-native';

/**
 * @typedef {object} AccountConfig
 * @property {string} [backendUrl]
 * @property {import('./identity.js').SignInClient[]} signInClients
 */

// Apple answers any scope with a form POST, which a static page or an App Link cannot receive.
const APPLE_BROWSER_CLIENT = {
  provider: 'apple',
  discovery: { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' },
  responseType: 'code id_token',
  extraParams: { response_mode: 'fragment' },
};

const GOOGLE_CLIENT = {
  provider: 'google',
  discovery: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
  },
  scopes: ['openid'],
  prompt: 'select_account',
};

/** `/sign-in` on the page's origin, or under the app's URL scheme on a phone. */
export const getAppRedirectUri = () => makeRedirectUri({ path: 'sign-in' });

function listIosClients({ googleIosClientId, googleIosUrlScheme }) {
  return [
    { provider: 'apple', isNative: true },
    {
      ...GOOGLE_CLIENT,
      responseType: 'code',
      clientId: googleIosClientId,
      redirectUri: googleIosUrlScheme && `${googleIosUrlScheme}:/sign-in`,
    },
  ];
}

function listWebClients({ appleServicesId, googleWebClientId }, redirectUri) {
  return [
    { ...APPLE_BROWSER_CLIENT, clientId: appleServicesId, redirectUri },
    { ...GOOGLE_CLIENT, responseType: 'id_token', clientId: googleWebClientId, redirectUri },
  ];
}

function listPlatformClients(settings) {
  if (Platform.OS === 'ios') return listIosClients(settings);
  if (Platform.OS === 'android') return listWebClients(settings, settings.androidRedirectUrl);
  return listWebClients(settings, getAppRedirectUri());
}

/** Omits a provider whose settings are incomplete. */
export const listSignInClients = (settings) =>
  listPlatformClients(settings).filter(
    ({ isNative, clientId, redirectUri }) => isNative || (clientId && redirectUri),
  );

/** Expo inlines a variable only where its full name is written out. @returns {AccountConfig} */
export function readAccountConfig() {
  return {
    backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL,
    signInClients: listSignInClients({
      appleServicesId: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
      googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      googleIosUrlScheme: process.env.EXPO_PUBLIC_GOOGLE_IOS_URL_SCHEME,
      androidRedirectUrl: process.env.EXPO_PUBLIC_ANDROID_REDIRECT_URL,
    }),
  };
}
