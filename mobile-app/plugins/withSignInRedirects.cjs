function createAppLinkFilter(redirectUrl) {
  if (!redirectUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_ANDROID_REDIRECT_URL: expected an https URL, got ${redirectUrl}`);
  }
  const { hostname, pathname } = new URL(redirectUrl);
  return {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, path: pathname }],
  };
}

/** Registers the redirect URLs from .env, through which a browser sign-in returns to the app. */
module.exports = function withSignInRedirects(config) {
  const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_URL_SCHEME;
  const androidRedirectUrl = process.env.EXPO_PUBLIC_ANDROID_REDIRECT_URL;
  if (iosUrlScheme) config.ios.scheme = iosUrlScheme;
  if (androidRedirectUrl) {
    const { intentFilters = [] } = config.android;
    config.android.intentFilters = [...intentFilters, createAppLinkFilter(androidRedirectUrl)];
  }
  return config;
};
