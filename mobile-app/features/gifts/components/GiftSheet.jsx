import { deleteGift, setGiftPinned } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, FieldRow, Points, Sheet, confirm } from '../../../components';
import { SPACING } from '../../../constants';
import { useDispatchAction } from '../../../hooks';
import GiftPicture from './GiftPicture';

function GiftDetails({ giftView: { gift, stockLeft, isPinned }, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchAction = useDispatchAction();
  const giftId = gift.id;

  function handlePin() {
    onClose();
    dispatchAction(setGiftPinned, { giftId, isPinned: !isPinned });
  }

  function handleEdit() {
    onClose();
    navigation.navigate('EditGift', { giftId });
  }

  async function handleDelete() {
    onClose();
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('gifts.deleteTitle', { name: gift.name }),
      message: t('gifts.deleteMessage'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatchAction(deleteGift, { giftId });
  }

  return (
    <>
      <View style={styles.summary}>
        <GiftPicture icon={gift.icon} imageId={gift.imageId} size={112} />
        <Points value={gift.cost} variant="title" />
        <AppText variant="small" tone="muted">
          {stockLeft === null ? t('gifts.unlimited') : t('gifts.stockLeft', { stockLeft })}
        </AppText>
      </View>
      <Button
        size="large"
        variant={isPinned ? 'neutral' : 'primary'}
        icon={isPinned ? PinOff : Pin}
        label={isPinned ? t('gifts.unpin') : t('gifts.pin')}
        haptic="medium"
        onPress={handlePin}
      />
      <FieldRow>
        <Button variant="secondary" icon={Pencil} label={t('common.edit')} onPress={handleEdit} />
        <Button variant="danger" icon={Trash} label={t('common.delete')} onPress={handleDelete} />
      </FieldRow>
    </>
  );
}

/** Pins, edits or deletes a gift. The sheet is open while `giftView` is set. */
export default function GiftSheet({ giftView, onClose }) {
  return (
    <Sheet isOpen={Boolean(giftView)} title={giftView?.gift.name} onClose={onClose}>
      {giftView && <GiftDetails giftView={giftView} onClose={onClose} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs },
});
