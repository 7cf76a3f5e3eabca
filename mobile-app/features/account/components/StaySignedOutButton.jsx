import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useStores } from '../../../services/AppContext';
import { useAccountCommand } from '../hooks/useAccountCommand';

/** Dismisses the alerts about an expired session. */
export default function StaySignedOutButton() {
  const { t } = useTranslation();
  const [handlePress] = useAccountCommand(useStores().syncEngine.signOut);

  return <Button variant="text" label={t('account.signIn.decline')} onPress={handlePress} />;
}
