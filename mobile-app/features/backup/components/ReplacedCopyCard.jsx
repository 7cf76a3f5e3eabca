import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card, IconButton, ListRow, confirm } from '../../../components';
import { reportSaveFailure, useDateFormat } from '../../../hooks';
import { useServices, useStores } from '../../../services/AppContext';
import { discardReplacedCopy, readReplacedCopy } from '../../account';

/**
 * Offers the copy that "Use cloud data" kept, if there is one.
 * @param {{ onRestore: (readBackup: () => Promise<object>) => void }} props
 */
export default function ReplacedCopyCard({ onRestore }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { storage } = useServices();
  const { familyStore } = useStores();
  const savedAt = useStore(familyStore, ({ syncState }) => syncState.replacedCopy?.savedAt);

  async function readCopy() {
    return { exportedAt: savedAt, records: await readReplacedCopy({ storage, familyStore }) };
  }

  async function handleDiscard() {
    const isConfirmed = await confirm({
      title: t('backup.copy.discardTitle'),
      message: t('backup.copy.discardMessage'),
      isDestructive: true,
    });
    if (isConfirmed) await discardReplacedCopy({ storage, familyStore }).catch(reportSaveFailure);
  }

  if (!savedAt) return null;
  return (
    <Card isList>
      <ListRow
        icon={RotateCcw}
        title={t('backup.copy.title')}
        subtitle={t('backup.copy.subtitle', { date: formatDate(savedAt) })}
        accessory={null}
        onPress={() => onRestore(readCopy)}
        trailing={
          <IconButton
            icon={Trash}
            label={t('backup.copy.discard')}
            variant="plain"
            tone="muted"
            onPress={handleDiscard}
          />
        }
      />
    </Card>
  );
}
