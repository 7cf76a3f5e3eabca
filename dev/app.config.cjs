// The app's native configuration, under identifiers of its own. The dev panel erases the device's
// records, so a dev build must never be installed over the real app.
const { expo: appConfig } = require('../mobile-app/app.json');

const APP_ID = appConfig.ios.bundleIdentifier;

/** Rebases a relative path on mobile-app/, and appends `.dev` to APP_ID in an identifier. */
function toDevValue(key, value) {
  if (typeof value !== 'string') return value;
  return value.replace(/^\.\//, '../mobile-app/').replace(APP_ID, `${APP_ID}.dev`);
}

module.exports = {
  ...JSON.parse(JSON.stringify(appConfig, toDevValue)),
  name: 'Plumjar Dev',
  slug: 'plumjar-dev',
};
