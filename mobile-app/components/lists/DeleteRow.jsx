import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import ListRow from './ListRow';

/** The red "Delete" row. Props go to ListRow. */
export default function DeleteRow(rowProps) {
  const { t } = useTranslation();
  return (
    <ListRow icon={Trash} tone="danger" title={t('common.delete')} accessory={null} {...rowProps} />
  );
}
