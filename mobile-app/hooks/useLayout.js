import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '../constants';
import { useTheme } from './useTheme';

const COMPACT_MAX_WIDTH = 330;

/**
 * Describes the window. `textScale` combines the app's and the system's font scale, `isCompact`
 * means that the window is narrow for that scale, and `tabBarClearance` is the bottom padding that
 * a list needs under the floating tab bar.
 */
export function useLayout() {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textScale = useTheme().fontScale * systemFontScale;
  return {
    width,
    height,
    insets,
    textScale,
    isTablet: width >= SIZES.tabletMinWidth,
    isCompact: width / textScale < COMPACT_MAX_WIDTH,
    tabBarClearance: SIZES.tabBarClearance + insets.bottom,
  };
}
