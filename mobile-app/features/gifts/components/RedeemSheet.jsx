import { findImageUri } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmSheet, EmojiTile } from '../../../components';
import { useFamilyQuery } from '../../../hooks';
import { BalancePreview } from '../../ledger';
import { getGiftEmoji } from '../services/getGiftEmoji';

/** Confirms a `request` from useRedemption(). The sheet is open while `request` is set. */
export default function RedeemSheet({ request, onConfirm, onClose }) {
  const { t } = useTranslation();
  const imageUri = useFamilyQuery(findImageUri, request?.gift.imageId);

  // The closed sheet stays mounted for its closing animation.
  if (!request) return <ConfirmSheet isOpen={false} />;

  const { gift, balance } = request;
  return (
    <ConfirmSheet
      isOpen
      icon={null}
      emoji={imageUri ? undefined : getGiftEmoji(gift.icon)}
      title={t('gifts.redeemTitle', { name: gift.name })}
      message={t('gifts.redeemMessage', { count: gift.cost })}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {imageUri && <EmojiTile imageUri={imageUri} size={112} style={styles.photo} />}
      <BalancePreview balance={balance} delta={-gift.cost} />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'center' },
});
