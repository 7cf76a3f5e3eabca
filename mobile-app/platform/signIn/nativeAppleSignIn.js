import { signInAsync } from 'expo-apple-authentication';

/** Shows the iOS system sheet, and requests no name or email. Resolves to null on cancellation. */
export async function requestAppleIdToken(nonce) {
  try {
    const { identityToken } = await signInAsync({ nonce, requestedScopes: [] });
    return identityToken;
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}
