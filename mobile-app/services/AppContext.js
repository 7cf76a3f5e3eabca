import { createContext, useContext } from 'react';

/** The app's one context: `{ services, stores }`. Its value never changes after start-up. */
export const AppContext = createContext(null);

/** @returns {import('./interfaces.js').Services} */
export const useServices = () => useContext(AppContext).services;

/** The result of store/openStores.js, and `syncEngine`. */
export const useStores = () => useContext(AppContext).stores;
