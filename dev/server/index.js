export { TEST_LOGINS } from './loginPage.js';
export { startDevBackend } from './startDevBackend.js';
