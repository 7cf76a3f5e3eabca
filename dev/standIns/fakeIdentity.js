import { chooseOption } from '@plumjar/mobile-app/components';
import { TEST_LOGINS } from '../server/loginPage';

/**
 * Stands in for the providers' sign-in pages when there is no local provider.
 * @returns {import('@plumjar/mobile-app/services/identity.js').Identity}
 */
export function createFakeIdentity(fakeBackend) {
  async function requestCredentials(provider) {
    const login = await chooseOption({
      title: 'Test sign-in',
      message: 'These accounts are kept in memory, so a reload signs you out.',
      options: TEST_LOGINS.map((value) => ({ value, label: value })),
    });
    return login && fakeBackend.createCredentials(login, provider);
  }

  return { providers: ['apple', 'google'], requestCredentials };
}
