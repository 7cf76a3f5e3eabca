import { createContext } from 'react';

/**
 * Holds a ref that is true during a swipe, when every Touchable inside ignores presses. In a
 * browser, releasing the mouse after a swipe also clicks the element under it.
 */
export const SwipeContext = createContext({ current: false });
