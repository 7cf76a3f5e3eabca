export { authModule } from './authModule.js';
export { addSessionLookup, requireSession } from './sessionHooks.js';
