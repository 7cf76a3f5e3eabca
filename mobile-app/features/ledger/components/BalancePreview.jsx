import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Points } from '../../../components';
import { RADII, SIZES, SPACING } from '../../../constants';
import { useLayout, useTheme } from '../../../hooks';

function BalanceColumn({ label, balance, tone }) {
  const { isCompact } = useLayout();
  return (
    <View style={styles.column}>
      <AppText variant="detail" tone="muted">
        {label}
      </AppText>
      <Points value={balance} variant={isCompact ? 'bodyStrong' : 'title'} tone={tone} />
    </View>
  );
}

/** A balance before and after a change of `delta` that has not been made yet. */
export default function BalancePreview({ balance, delta }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.box, { backgroundColor: colors.inset }]}>
      <BalanceColumn label={t('ledger.balanceNow')} balance={balance} tone="default" />
      <ArrowRight size={SIZES.icon} color={colors.textMuted} />
      <BalanceColumn label={t('ledger.balanceAfter')} balance={balance + delta} tone="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADII.tile,
  },
  column: { flex: 1, alignItems: 'center' },
});
