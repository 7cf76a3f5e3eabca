// Passes the app's preferences to the parts of the interface that the operating system draws.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** @param {{ appearance: 'system' | 'light' | 'dark', pageColor: string }} preferences */
export function applySystemPreferences({ appearance, pageColor }) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  setBackgroundColorAsync(pageColor);
}
