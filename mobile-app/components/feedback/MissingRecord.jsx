import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/useGoBack';
import Screen from '../layout/Screen';
import EmptyState from './EmptyState';

/** A whole screen for a link to a record that does not exist. `title` and `message` are optional. */
export default function MissingRecord({ title, message }) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <Screen>
      <EmptyState
        icon={SearchX}
        title={title ?? t('components.missingTitle')}
        message={message ?? t('components.missingMessage')}
        actionLabel={t('components.goBack')}
        onAction={goBack}
      />
    </Screen>
  );
}
