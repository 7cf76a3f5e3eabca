import { useTranslation } from 'react-i18next';
import { useDateFormat, useSetting } from '../../../hooks';

const NO_BREAK_SPACE = '\u00A0';

export function useLastBackupText() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const lastBackupAt = useSetting('lastBackupAt');
  return lastBackupAt
    ? t('backup.lastBackup', { date: formatDate(lastBackupAt).replaceAll(' ', NO_BREAK_SPACE) })
    : t('backup.noBackup');
}
