export { TEST_LOGINS } from './loginPage.js';
export { DEV_CLIENT_ID } from './openIdProvider.js';
export { startDevBackend } from './startDevBackend.js';
