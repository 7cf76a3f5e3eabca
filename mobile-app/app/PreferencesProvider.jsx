import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from '../components';
import { useActiveScheme } from '../features/settings';
import { useSetting, useTheme } from '../hooks';
import { changeLanguage } from '../i18n';
import { applySystemPreferences } from './systemPreferences';

function SystemPreferences({ appearance }) {
  const { language } = useTranslation().i18n;
  const pageColor = useTheme().colors.page;

  useEffect(() => {
    applySystemPreferences({ appearance, pageColor, language });
  }, [appearance, pageColor, language]);

  return null;
}

/** Applies the device's theme, text size and language. */
export default function PreferencesProvider({ children }) {
  const { color } = useActiveScheme();
  const appearance = useSetting('appearance');
  const fontScale = useSetting('fontScale');
  const language = useSetting('language');
  // Android and browsers change the system language without restarting the app.
  const systemLanguageTag = useLocales()[0].languageTag;

  useLayoutEffect(() => {
    changeLanguage(language);
  }, [language, systemLanguageTag]);

  return (
    <ThemeProvider primaryColor={color} appearance={appearance} fontScale={fontScale}>
      <SystemPreferences appearance={appearance} />
      {children}
    </ThemeProvider>
  );
}
