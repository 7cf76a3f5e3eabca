import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button, chooseOption } from '../../../components';

/** Brings an existing family to a new device before anyone creates its members a second time. */
export default function ReturningUserButton({ onRestore }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function handlePress() {
    const source = await chooseOption({
      icon: Users,
      title: t('members.returning.title'),
      message: t('members.returning.message'),
      options: [
        { value: 'account', icon: Cloud, label: t('members.returning.signIn') },
        { value: 'backup', icon: HardDriveUpload, label: t('members.returning.restore') },
      ],
    });
    if (source === 'account') navigation.navigate('Account', { from: 'firstRun' });
    if (source === 'backup') onRestore();
  }

  return <Button variant="text" label={t('members.returning.action')} onPress={handlePress} />;
}
