import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '../../constants';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import ToastHost from '../feedback/ToastHost';
import Overlay from './Overlay';
import SheetHeader from './SheetHeader';

const MAX_HEIGHT_RATIO = 0.85;
const CLOSED_INDEX = -1;
const OPEN_INDEX = 0;
const OPEN_ANIMATION = { duration: DURATIONS_MS.sheetOpen, easing: Easing.out(Easing.cubic) };
const CLOSE_ANIMATION = { duration: DURATIONS_MS.sheetClose, easing: Easing.out(Easing.quad) };
// A browser scrolls an `overflow: hidden` container to reveal a field that gets focus mid-animation.
const CONTAINER_OVERFLOW = Platform.select({ web: { overflowX: 'clip', overflowY: 'clip' } });

// The library's own handle and background have untranslated accessible names.
function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

function Scrim({ animatedIndex, onPress }) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() - CLOSED_INDEX }));

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, animatedStyle]}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.fill} />
    </Animated.View>
  );
}

/** The mounted part of a Sheet, with the same props. `isOpen` is false while it closes. */
export default function SheetPanel({
  isOpen,
  onClose,
  title,
  subtitle,
  hasHeader = true,
  isLocked = false,
  isContentDraggable = true,
  children,
}) {
  const { width, height, insets } = useLayout();
  const sheetRef = useRef(null);
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const [dismissCount, setDismissCount] = useState(0);
  const sideMargin = Math.max(0, (width - SIZES.sheetMaxWidth) / 2);

  // `dismissCount` reopens a sheet that was dragged down if its owner keeps `isOpen` true.
  useEffect(() => {
    if (isOpen) sheetRef.current?.snapToIndex(OPEN_INDEX);
    else sheetRef.current?.close(CLOSE_ANIMATION);
  }, [isOpen, dismissCount]);

  function requestClose() {
    if (isOpen && !isLocked) onClose();
  }

  function handleDismiss() {
    requestClose();
    setDismissCount((count) => count + 1);
  }

  return (
    <Overlay label={title} isActive={isOpen} onRequestClose={requestClose}>
      <GestureHandlerRootView
        // iOS would otherwise flatten this view away, and VoiceOver's escape gesture with it.
        collapsable={false}
        onAccessibilityEscape={requestClose}
        style={[styles.fill, !isOpen && styles.closing]}
      >
        <Scrim animatedIndex={animatedIndex} onPress={requestClose} />
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={OPEN_ANIMATION}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          containerStyle={{ marginHorizontal: sideMargin, ...CONTAINER_OVERFLOW }}
          enablePanDownToClose={!isLocked}
          enableContentPanningGesture={isContentDraggable}
          keyboardBlurBehavior="restore"
          maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
          topInset={insets.top}
          onClose={handleDismiss}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
              {hasHeader && (
                <SheetHeader
                  title={title}
                  subtitle={subtitle}
                  isLocked={isLocked}
                  onClose={requestClose}
                />
              )}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        {isOpen && <ToastHost />}
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The second tap of a double tap must reach neither the content nor the screen behind it.
  closing: { pointerEvents: 'box-only' },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: RADII.pill,
    opacity: 0.5,
  },
  content: { gap: SPACING.lg, paddingTop: SPACING.xs, paddingHorizontal: 20 },
});
