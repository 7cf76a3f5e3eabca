import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import AppText from './AppText';

/**
 * The heading of a group of cards or rows.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {React.ReactNode} [props.trailing]
 */
export default function SectionTitle({ title, trailing, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
