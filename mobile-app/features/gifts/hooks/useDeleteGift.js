import { deleteGift } from '@plumjar/core';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../components';
import { useDispatchAction } from '../../../hooks';

/** Returns a function that asks, deletes a gift, and resolves to whether it was deleted. */
export function useDeleteGift() {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();

  return async function confirmAndDeleteGift({ id, name }) {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('gifts.deleteTitle', { name }),
      message: t('gifts.deleteMessage'),
      isDestructive: true,
    });
    return isConfirmed && (await dispatchAction(deleteGift, { giftId: id })) !== null;
  };
}
