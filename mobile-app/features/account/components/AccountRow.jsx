import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useSyncSummary } from '../hooks/useSyncSummary';

/** The link to the Account screen, with the state of sync. */
export default function AccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text, icon, tone } = useSyncSummary();

  return (
    <ListRow
      icon={icon}
      tone={tone === 'warning' ? tone : undefined}
      title={t('account.title')}
      subtitle={text}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
