import { cancelRedemption, findGiftImageId, setRedemptionHandedOver } from '@plumjar/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Button, Card, Chip, Points, confirm } from '../../../components';
import { SPACING } from '../../../constants';
import { useDateFormat, useDispatchAction, useFamilyQuery, useLayout } from '../../../hooks';
import GiftPicture from './GiftPicture';

function RedemptionActions({ redemption }) {
  const { t } = useTranslation();
  const dispatchAction = useDispatchAction();
  const { id, memberId, homeMonth, giftName: name, cost } = redemption;
  const redemptionRef = { id, memberId, homeMonth };
  const isHandedOver = Boolean(redemption.handedOverAt);

  const handleHandOver = () =>
    dispatchAction(setRedemptionHandedOver, { redemptionRef, isHandedOver: !isHandedOver });

  async function handleCancel() {
    const isConfirmed = await confirm({
      icon: Undo2,
      title: t('gifts.cancelTitle', { name }),
      message: t(isHandedOver ? 'gifts.cancelHandedOverMessage' : 'gifts.cancelMessage', {
        count: cost,
      }),
      cancelLabel: t('gifts.keep'),
    });
    if (isConfirmed) await dispatchAction(cancelRedemption, { redemptionRef });
  }

  return (
    <View style={styles.footer}>
      <Chip
        role="checkbox"
        aria-checked={isHandedOver}
        icon={isHandedOver ? CircleCheck : Circle}
        label={isHandedOver ? t('gifts.handedOver') : t('gifts.markHandedOver')}
        isSelected={isHandedOver}
        onPress={handleHandOver}
      />
      <Button
        variant="text"
        label={t('common.cancel')}
        aria-label={t('gifts.cancelNamed', { name })}
        onPress={handleCancel}
      />
    </View>
  );
}

export default function RedemptionCard({ redemption }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { isCompact } = useLayout();
  const imageId = useFamilyQuery(findGiftImageId, redemption.giftId);
  const isCancelled = redemption.status === 'cancelled';
  const accentTone = isCancelled ? 'muted' : 'primary';

  return (
    <Card role="group" aria-label={redemption.giftName}>
      <View style={styles.summary}>
        {!isCompact && (
          <GiftPicture icon={redemption.giftIcon} imageId={imageId} tone={accentTone} />
        )}
        <View style={styles.texts}>
          <AppText variant="bodyStrong" tone={isCancelled ? 'muted' : 'default'}>
            {redemption.giftName}
          </AppText>
          <AppText variant="detail" tone="muted">
            {formatDateTime(redemption.redeemedAt)}
          </AppText>
        </View>
        <Points value={redemption.cost} tone={accentTone} />
      </View>
      {isCancelled ? (
        <View style={styles.footer}>
          <Badge tone="muted" icon={Undo2} label={t('gifts.cancelled')} />
        </View>
      ) : (
        <RedemptionActions redemption={redemption} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
