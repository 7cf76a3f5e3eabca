import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card, ListRow, confirm, showToast } from '../../../components';
import { useTheme } from '../../../hooks';
import { useStores } from '../../../services/AppContext';
import { useAccountCommand } from '../hooks/useAccountCommand';

export default function AccountActions() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { syncEngine } = useStores();

  const [handleSignOut] = useAccountCommand(async () => {
    const { unsentCount } = syncEngine.getState();
    const isConfirmed = await confirm({
      icon: LogOut,
      title: t('account.signOut.title'),
      message:
        unsentCount > 0
          ? t('account.signOut.unsentMessage', { count: unsentCount })
          : t('account.signOut.message'),
    });
    if (isConfirmed) await syncEngine.signOut();
  });

  const [deleteAccount, isDeleting] = useAccountCommand(async () => {
    await syncEngine.deleteAccount();
    showToast({ message: t('account.deletion.done') });
  });

  async function handleDeletePress() {
    const isConfirmed = await confirm({
      isDestructive: true,
      title: t('account.deletion.title'),
      message: t('account.deletion.message'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await deleteAccount();
  }

  return (
    <Card isList>
      <ListRow
        icon={LogOut}
        title={t('account.signOut.action')}
        accessory={null}
        onPress={handleSignOut}
      />
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('account.deletion.action')}
        accessory={isDeleting ? <ActivityIndicator aria-hidden color={colors.danger} /> : null}
        isDisabled={isDeleting}
        onPress={handleDeletePress}
      />
    </Card>
  );
}
