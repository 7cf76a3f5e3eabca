import Trash from 'lucide-react-native/icons/trash';
import { confirm } from '../../../components';
import { i18n } from '../../../i18n';

export function confirmMemberDeletion({ name }) {
  return confirm({
    icon: Trash,
    title: i18n.t('members.deleteTitle', { name }),
    message: i18n.t('members.deleteMessage', { name }),
    isDestructive: true,
  });
}
