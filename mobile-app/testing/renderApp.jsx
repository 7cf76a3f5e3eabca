import { toInstant } from '@plumjar/core';
import { createIdGenerator } from '@plumjar/core/testing/testFamily';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../app/App';
import { createPlatformServices } from '../platform';
import { createSeededStorage } from './seededStorage';

const DEFAULT_TODAY = '2027-01-11';

/**
 * Renders the real app, with the real phone services over in-memory storage and a fixed clock.
 * @param {object} [options]
 * @param {import('@plumjar/core/testing/testFamily').TestFamily} [options.family]
 * @param {object} [options.settings]
 * @param {string} [options.path] The deep link that opens the app.
 * @param {object} [options.services] Replaces individual services.
 * @returns {Promise<object>} The services.
 */
export async function renderApp({ family, settings, path = '/week', services } = {}) {
  const appServices = {
    ...createPlatformServices(),
    createId: createIdGenerator('app'),
    getCurrentTime: () => toInstant(family?.today ?? DEFAULT_TODAY),
    storage: await createSeededStorage({ family, settings }),
    ...services,
  };
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`plumjar:/${path}`);

  render(<App services={appServices} />);
  await act(async () => {});
  return appServices;
}
