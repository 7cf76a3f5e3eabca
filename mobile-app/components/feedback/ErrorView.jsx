import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import EmptyState from './EmptyState';

/**
 * Replaces content that failed to load or render.
 *
 * @param {object} props
 * @param {string} [props.title]
 * @param {string} [props.message]
 * @param {() => void} [props.onRetry]
 */
export default function ErrorView({ title, message, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title ?? t('components.errorTitle')}
      message={message ?? t('components.errorMessage')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
      style={{ backgroundColor: colors.page }}
    />
  );
}
