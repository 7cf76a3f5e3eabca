import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { StyleSheet, View } from 'react-native';
import { ColorDot } from '../../../components';
import { SPACING } from '../../../constants';
import { useTheme } from '../../../hooks';

const INDENT_WIDTH = 20;
// Deeper levels share one indent, so that their names still fit on a small phone.
const MAX_INDENT_COUNT = 3;

/** A tag's colour, indented by the depth of its TagNode. */
export default function TagMarker({ node: { tag, ancestorIds } }) {
  const { colors } = useTheme();
  const depth = ancestorIds.length;
  const indentCount = Math.min(Math.max(depth - 1, 0), MAX_INDENT_COUNT);

  return (
    <View style={[styles.marker, { marginLeft: indentCount * INDENT_WIDTH }]}>
      {depth > 0 && <CornerDownRight size={16} color={colors.outline} />}
      <ColorDot color={tag.color} size={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 3 },
});
