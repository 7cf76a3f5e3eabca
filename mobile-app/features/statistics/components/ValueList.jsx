import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { SPACING } from '../../../constants';
import { useTheme } from '../../../hooks';

/** The text alternative of a chart. */
export default function ValueList({ label, items }) {
  const { colors } = useTheme();

  return (
    <View role="list" aria-label={label}>
      {items.map((item, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          style={[styles.row, { borderColor: colors.track }]}
        >
          <AppText variant="small">{item.label}</AppText>
          <AppText variant="small" tone="muted">
            {item.value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
});
