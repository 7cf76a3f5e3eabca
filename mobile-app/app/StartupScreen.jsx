import AppWindow from 'lucide-react-native/icons/app-window';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorView, Screen, Skeleton, ThemeProvider } from '../components';

/** Shown until storage is open, or instead of the app when it cannot be opened. */
export default function StartupScreen({ status, onRetry }) {
  const { t } = useTranslation();

  return (
    <ThemeProvider>
      <Screen header={status === 'loading' && <Skeleton height={48} />}>
        {status === 'loading' && <Skeleton count={3} height={180} />}
        {status === 'blocked' && (
          <EmptyState
            icon={AppWindow}
            title={t('shell.blockedTitle')}
            message={t('shell.blockedMessage')}
          />
        )}
        {status === 'newerFormat' && (
          <ErrorView title={t('shell.newerFormatTitle')} message={t('shell.newerFormatMessage')} />
        )}
        {status === 'failed' && (
          <ErrorView
            title={t('shell.readFailedTitle')}
            message={t('shell.readFailedMessage')}
            onRetry={onRetry}
          />
        )}
      </Screen>
    </ThemeProvider>
  );
}
