import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { AppErrorBoundary } from '../components';
import { AppContext } from '../services/AppContext';
import AppShell from './AppShell';
import PreferencesProvider from './PreferencesProvider';
import StartupScreen from './StartupScreen';
import { useStartup } from './useStartup';

/** @param {{ services: import('../services/interfaces').Services }} props */
export default function App({ services }) {
  const { status, appContext, retryStartup } = useStartup(services);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppErrorBoundary>
          {status === 'ready' ? (
            <AppContext value={appContext}>
              <PreferencesProvider>
                <AppShell />
              </PreferencesProvider>
            </AppContext>
          ) : (
            <StartupScreen status={status} onRetry={retryStartup} />
          )}
        </AppErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
