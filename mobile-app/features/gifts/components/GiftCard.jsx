import { findRedemptionRefusal } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Points, Touchable } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import GiftPicture from './GiftPicture';

function getStatusText(t, { stockLeft, missingPoints, isPinned }) {
  if (stockLeft === 0) return t('gifts.noneLeft');
  const parts = [];
  if (isPinned) parts.push(t('gifts.pinned'));
  else if (missingPoints > 0) parts.push(t('gifts.toGo', { missingPoints }));
  if (stockLeft !== null) parts.push(t('gifts.stockLeft', { stockLeft }));
  return parts.length > 0 ? parts.join(' · ') : t('gifts.unlimited');
}

/** Redeem only looks muted when it would be refused, so that pressing it can give the reason. */
export default function GiftCard({ giftView, onOpen, onRedeem }) {
  const { t } = useTranslation();
  const { name, cost, icon, imageId } = giftView.gift;
  const statusText = getStatusText(t, giftView);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[name, t('common.points', { count: cost }), statusText].join(', ')}
        onPress={onOpen}
        style={styles.body}
      >
        <View style={styles.header}>
          <GiftPicture icon={icon} imageId={imageId} />
          <Points value={cost} />
        </View>
        <AppText variant="button">{name}</AppText>
        <AppText variant="caption" tone="muted">
          {statusText}
        </AppText>
      </Touchable>
      <Button
        variant={findRedemptionRefusal(giftView) ? 'neutral' : 'primary'}
        label={t('gifts.redeem')}
        aria-label={t('gifts.redeemNamed', { name })}
        onPress={onRedeem}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 6, padding: 14 },
  body: { flexGrow: 1, borderRadius: RADII.cell },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginBottom: 6,
  },
});
