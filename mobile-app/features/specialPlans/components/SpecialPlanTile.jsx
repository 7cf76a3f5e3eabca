import { isImportant } from '@plumjar/core';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useTheme } from '../../../hooks';
import SpecialPlanLink from './SpecialPlanLink';
import SpecialPlanProgress from './SpecialPlanProgress';

/** The small card of a special plan on the week board. */
export default function SpecialPlanTile({ view, style }) {
  const { colors } = useTheme();
  const { emoji, title, quadrant } = view.specialPlan;

  return (
    <SpecialPlanLink view={view} style={[styles.tile, style]}>
      <View style={styles.header}>
        <AppText variant="label" numberOfLines={1} style={styles.title}>
          {emoji ? `${emoji} ${title}` : title}
        </AppText>
        {isImportant(quadrant) && <Flag size={14} color={colors.primary} />}
      </View>
      <SpecialPlanProgress view={view} variant="caption" />
    </SpecialPlanLink>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.tile,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
});
