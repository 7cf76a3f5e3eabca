import { createContext, useContext } from 'react';
import { createTheme } from '../constants';

// The default value lets the root error boundary render outside ThemeProvider.
export const ThemeContext = createContext(createTheme());

/** Returns `{ colors, tones, gradients, shadows, typography, isDark, fontScale }`. */
export function useTheme() {
  return useContext(ThemeContext);
}
