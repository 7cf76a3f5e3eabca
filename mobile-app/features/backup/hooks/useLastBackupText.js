import { useTranslation } from 'react-i18next';
import { useDateFormat, useSetting } from '../../../hooks';

export function useLastBackupText() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const lastBackupAt = useSetting('lastBackupAt');
  return lastBackupAt
    ? t('backup.lastBackup', { date: formatDate(lastBackupAt) })
    : t('backup.noBackup');
}
