import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptHost, ToastHost, dismissPrompt } from '../components';
import { SignInPromptHost } from '../features/account';
import { HiddenWhileLocked, ParentLockHost } from '../features/parentLock';
import { useTheme } from '../hooks';
import BackgroundTasks from './BackgroundTasks';
import { LINKING } from './navigation/linking';
import RootNavigator from './navigation/RootNavigator';

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { primary, page: background, card, text, border } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text, border } };
}

/** The navigators, and everything that outlives a screen. */
export default function AppShell() {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer
      linking={LINKING}
      theme={navigationTheme}
      documentTitle={{ formatter: () => t('common.appName') }}
      // A link or the browser's back button can remove the screen that opened the prompt.
      onStateChange={dismissPrompt}
    >
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <ParentLockHost>
        <RootNavigator />
        <BackgroundTasks />
        <HiddenWhileLocked>
          <SignInPromptHost />
        </HiddenWhileLocked>
        <PromptHost />
        <ToastHost />
      </ParentLockHost>
    </NavigationContainer>
  );
}
