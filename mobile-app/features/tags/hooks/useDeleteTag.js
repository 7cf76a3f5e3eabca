import { deleteTag } from '@plumjar/core';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../components';
import { useDispatchAction } from '../../../hooks';

/** Returns a function that asks for confirmation, and resolves to whether it deleted the tag. */
export function useDeleteTag() {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();

  return async function requestDeletion({ id, name }) {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('tags.deleteTitle', { name }),
      message: t('tags.deleteMessage'),
      isDestructive: true,
    });
    return isConfirmed && (await dispatchAction(deleteTag, { tagId: id })) !== null;
  };
}
