import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';

// In a browser, the keyboard can scroll a page without controls only if the page takes focus.
const SCROLL_VIEW_TAB_INDEX = Platform.select({ web: 0 });

/**
 * The frame of a screen: page colour, safe areas, side padding and a centred column on tablets.
 *
 * @param {object} props
 * @param {React.ReactNode} [props.header] Pinned above the content, with the same side padding.
 * @param {React.ReactNode} [props.footer] Pinned below the content.
 * @param {boolean} [props.isScrollable] Set to false when the content is its own list. That list
 *   then sets its own bottom padding from useLayout().
 * @param {boolean} [props.isPadded] Set to false for content that reaches the side edges.
 * @param {boolean} [props.isWide] Uses the whole width of a tablet.
 * @param {boolean} [props.hasTabBar] Lets the content scroll clear of the floating tab bar.
 * @param {React.Ref} [props.scrollRef]
 */
export default function Screen({
  header,
  footer,
  isScrollable = true,
  isPadded = true,
  isWide = false,
  hasTabBar = false,
  scrollRef,
  contentStyle,
  children,
}) {
  const { colors } = useTheme();
  const { insets, tabBarClearance } = useLayout();
  const bottomClearance = hasTabBar ? tabBarClearance : insets.bottom + SPACING.lg;
  const columnStyle = [styles.column, !isWide && styles.narrow];
  const bodyStyle = [columnStyle, styles.body, isPadded && styles.padded];

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header && <View style={[columnStyle, styles.padded, styles.header]}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={SCROLL_VIEW_TAB_INDEX}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            bodyStyle,
            { paddingBottom: footer ? SPACING.lg : bottomClearance },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[bodyStyle, styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View
          style={[columnStyle, styles.padded, styles.footer, { paddingBottom: bottomClearance }]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  narrow: { maxWidth: SIZES.contentMaxWidth },
  padded: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  body: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
