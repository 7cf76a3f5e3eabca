import { getEffectiveThemeId } from '@plumjar/core';
import { useLayoutEffect } from 'react';
import { ThemeProvider } from '../components';
import { getSchemeColor } from '../constants';
import { useIsPlus, useSetting } from '../hooks';
import { changeLanguage } from '../i18n';

/** Applies the device's theme, text size and language. */
export default function PreferencesProvider({ children }) {
  const themeId = getEffectiveThemeId(useIsPlus(), useSetting('theme'));
  const customColor = useSetting('customColor');
  const appearance = useSetting('appearance');
  const fontScale = useSetting('fontScale');
  const language = useSetting('language');

  useLayoutEffect(() => {
    changeLanguage(language);
  }, [language]);

  return (
    <ThemeProvider
      primaryColor={themeId === 'custom' ? customColor : getSchemeColor(themeId)}
      appearance={appearance}
      fontScale={fontScale}
    >
      {children}
    </ThemeProvider>
  );
}
