import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../../hooks';

export const EDGE_FADE_WIDTH = 28;

/**
 * Fades one side of a scrolling row into the page, to show that the row continues there.
 * @param {{ side: 'left' | 'right' }} props
 */
export default function EdgeFade({ side }) {
  const pageColor = useTheme().colors.page;
  // 'transparent' is transparent black, which iOS would blend through grey.
  const clearColor = colord(pageColor).alpha(0).toRgbString();

  return (
    <LinearGradient
      colors={side === 'left' ? [pageColor, clearColor] : [clearColor, pageColor]}
      start={[0, 0]}
      end={[1, 0]}
      style={[styles.fade, { [side]: -StyleSheet.hairlineWidth }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, bottom: 0, width: EDGE_FADE_WIDTH, pointerEvents: 'none' },
});
