import { DRAWER_ROUTES, STACK_ROUTES, TAB_ROUTES } from './routes';

const mapToPaths = (routes) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

/** `initialRouteName` puts the week board under a linked screen, so there is always a way back. */
export const LINKING = {
  prefixes: ['plumjar://'],
  config: {
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: { Tabs: { screens: mapToPaths(TAB_ROUTES) }, ...mapToPaths(DRAWER_ROUTES) },
      },
      ...mapToPaths(STACK_ROUTES),
    },
  },
};
