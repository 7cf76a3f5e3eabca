import { readFileSync } from 'node:fs';

const routeTable = readFileSync(
  new URL('../../mobile-app/app/navigation/routes.js', import.meta.url),
  'utf8',
);

/** The path of every route. The table is read as text, because Node cannot import its screens. */
export const ROUTE_PATHS = Array.from(
  routeTable.matchAll(/\bpath: '([^']+)'/g),
  ([, path]) => path,
);
