import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import FieldRow from '../forms/FieldRow';
import Button from './Button';

/** The pair of buttons at the end of a record's details. */
export default function EditDeleteButtons({ onEdit, onDelete }) {
  const { t } = useTranslation();

  return (
    <FieldRow>
      <Button variant="secondary" icon={Pencil} label={t('common.edit')} onPress={onEdit} />
      <Button variant="danger" icon={Trash} label={t('common.delete')} onPress={onDelete} />
    </FieldRow>
  );
}
