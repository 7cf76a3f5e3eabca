import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useLayout } from '../../../hooks';

/** Chooses one of the store's `offers`. `value` is the chosen offer's plan. */
export default function OfferPicker({ offers, value, onChange }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();

  return (
    <View
      role="radiogroup"
      aria-label={t('plus.offers')}
      style={[styles.offers, !isCompact && styles.row]}
    >
      {offers.map(({ plan, price }) => (
        <Card
          key={plan}
          role="radio"
          aria-checked={plan === value}
          isHighlighted={plan === value}
          haptic="selection"
          onPress={() => onChange(plan)}
          style={[styles.offer, !isCompact && styles.column]}
        >
          <AppText variant="smallStrong" tone={plan === value ? 'primary' : 'muted'}>
            {t(`plus.plans.${plan}.name`)}
          </AppText>
          <AppText variant="heading" isCentered>
            {price}
          </AppText>
          <AppText variant="caption" tone="muted" isCentered>
            {t(`plus.plans.${plan}.period`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  offers: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  offer: {
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tile,
  },
});
