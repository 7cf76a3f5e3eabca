import { setGiftPinned } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, EditDeleteButtons, Points, Sheet } from '../../../components';
import { SPACING } from '../../../constants';
import { useDispatchAction } from '../../../hooks';
import { useDeleteGift } from '../hooks/useDeleteGift';
import GiftPicture from './GiftPicture';

function GiftDetails({ giftView: { gift, stockLeft, isPinned }, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchAction = useDispatchAction();
  const confirmAndDeleteGift = useDeleteGift();
  const giftId = gift.id;

  function handlePin() {
    onClose();
    dispatchAction(setGiftPinned, { giftId, isPinned: !isPinned });
  }

  function handleEdit() {
    onClose();
    navigation.navigate('EditGift', { giftId });
  }

  function handleDelete() {
    onClose();
    confirmAndDeleteGift(gift);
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
      <EditDeleteButtons onEdit={handleEdit} onDelete={handleDelete} />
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
