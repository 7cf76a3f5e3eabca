import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import Printer from 'lucide-react-native/icons/printer';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  ListRow,
  ProgressBar,
  PromptSummary,
  Screen,
  TitleBar,
} from '../../../components';
import { useOpenMainScreen, useSetting } from '../../../hooks';
import ReplacedCopyCard from '../components/ReplacedCopyCard';
import RestoreSheet from '../components/RestoreSheet';
import { useLastBackupText } from '../hooks/useLastBackupText';
import { useRestore } from '../hooks/useRestore';
import { useSaveBackup } from '../hooks/useSaveBackup';

export default function BackupScreen({ navigation }) {
  const { t } = useTranslation();
  const openMainScreen = useOpenMainScreen();
  const hasBackup = useSetting('lastBackupAt') !== null;
  const lastBackupText = useLastBackupText();
  const { saveBackup, isSaving, progress } = useSaveBackup();
  const { restoreFromFile, restoreFromSource, sheetProps } = useRestore();

  return (
    <Screen header={<TitleBar leading="back" title={t('settings.backup')} />}>
      <Card>
        <PromptSummary
          icon={hasBackup ? ShieldCheck : Shield}
          tone={hasBackup ? 'success' : 'primary'}
          title={lastBackupText}
          message={t('backup.intro')}
        />
        {isSaving && <ProgressBar label={t('backup.saving')} progress={progress} />}
        <Button
          size="large"
          icon={HardDriveDownload}
          label={t('backup.save')}
          isBusy={isSaving}
          onPress={saveBackup}
        />
        <Button
          size="large"
          variant="secondary"
          icon={HardDriveUpload}
          label={t('backup.restore.action')}
          isDisabled={isSaving}
          onPress={restoreFromFile}
        />
        <AppText variant="detail" tone="muted" isCentered>
          {t('backup.privacyHint')}
        </AppText>
      </Card>
      <ReplacedCopyCard onRestore={restoreFromSource} />
      <Card isList>
        <ListRow
          icon={FileSpreadsheet}
          title={t('backup.csv.title')}
          subtitle={t('backup.csv.subtitle')}
          onPress={() => navigation.navigate('Spreadsheet')}
        />
        <ListRow
          icon={Printer}
          title={t('routes.PrintWeek')}
          subtitle={t('backup.print.subtitle')}
          onPress={() => openMainScreen('PrintWeek')}
        />
      </Card>
      <RestoreSheet {...sheetProps} />
    </Screen>
  );
}
