import Bell from 'lucide-react-native/icons/bell';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Screen, TitleBar } from '../../../components';
import { AccountRow } from '../../account';
import { useLastBackupText } from '../../backup';
import { PlusCard } from '../../plus';
import DisplaySettings from '../components/DisplaySettings';
import LocaleSettings from '../components/LocaleSettings';
import SettingsGroup from '../components/SettingsGroup';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const lastBackupText = useLastBackupText();

  return (
    <Screen header={<TitleBar leading="menu" isLarge title={t('routes.Settings')} />}>
      <PlusCard />
      <SettingsGroup title={t('settings.groups.data')}>
        <Card isList>
          <AccountRow />
          <ListRow
            icon={HardDriveDownload}
            title={t('settings.backup')}
            subtitle={lastBackupText}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon={ShieldCheck}
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.device')}>
        <Card isList>
          <ListRow
            icon={Lock}
            title={t('settings.parentLock')}
            onPress={() => navigation.navigate('ParentLock')}
          />
          <ListRow
            icon={Bell}
            title={t('settings.reminders')}
            onPress={() => navigation.navigate('Reminders')}
          />
          <ListRow
            icon={LayoutGrid}
            title={t('settings.widgets')}
            onPress={() => navigation.navigate('Widgets')}
          />
        </Card>
      </SettingsGroup>
      <DisplaySettings />
      <LocaleSettings />
    </Screen>
  );
}
