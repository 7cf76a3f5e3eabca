import { Platform } from 'react-native';

/** Phones use their system font by default. Browsers need a font stack. */
export const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, Inter, "Segoe UI", Roboto, system-ui, sans-serif',
});
