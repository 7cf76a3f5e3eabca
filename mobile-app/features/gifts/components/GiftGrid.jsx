import { checkGiftCapacity } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, EmptyState, IconDisc, Touchable } from '../../../components';
import { RADII, SIZES, SPACING } from '../../../constants';
import { useDispatchAction, useLayout, useTheme } from '../../../hooks';
import GiftCard from './GiftCard';

const MIN_PHONE_COLUMN_WIDTH = 150;
const MIN_TABLET_COLUMN_WIDTH = 220;
const CELL_PADDING = SPACING.md / 2;

/** A member's gifts, followed by a tile that adds one. The handlers receive a GiftView. */
export default function GiftGrid({ memberId, giftViews, onOpen, onRedeem }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, textScale, isTablet } = useLayout();
  const navigation = useNavigation();
  const dispatchAction = useDispatchAction();

  async function handleAdd() {
    if (await dispatchAction(checkGiftCapacity, { memberId })) navigation.navigate('NewGift');
  }

  if (giftViews.length === 0) {
    return (
      <EmptyState
        icon={Gift}
        title={t('gifts.emptyTitle')}
        message={t('gifts.emptyMessage')}
        actionLabel={t('gifts.newTitle')}
        onAction={handleAdd}
      />
    );
  }

  const minColumnWidth = (isTablet ? MIN_TABLET_COLUMN_WIDTH : MIN_PHONE_COLUMN_WIDTH) * textScale;
  const columnCount = Math.max(1, Math.floor(width / minColumnWidth));
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` }];

  return (
    <View style={styles.grid}>
      {giftViews.map((giftView) => (
        <View key={giftView.gift.id} style={cellStyle}>
          <GiftCard
            giftView={giftView}
            onOpen={() => onOpen(giftView)}
            onRedeem={() => onRedeem(giftView)}
          />
        </View>
      ))}
      <View style={cellStyle}>
        <Touchable onPress={handleAdd} style={[styles.addTile, { borderColor: colors.track }]}>
          <IconDisc icon={Plus} size={SIZES.touchTarget} />
          <AppText variant="button" tone="primary">
            {t('gifts.newTitle')}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  addTile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
});
