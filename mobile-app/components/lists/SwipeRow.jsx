import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { SwipeDirection } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADII, SIZES } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import SwipeArea from '../controls/SwipeArea';
import { playHaptic } from '../feedback/haptics';

const PANEL_WIDTH = 80;

function ActionPanel({ icon: Icon, tone }) {
  const { foreground, background } = useTheme().tones[tone];

  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: background }]}>
      <Icon size={SIZES.icon} color={foreground} />
    </View>
  );
}

const renderEditPanel = () => <ActionPanel icon={Pencil} tone="primary" />;
const renderDeletePanel = () => <ActionPanel icon={Trash} tone="danger" />;

/**
 * Adds swipe shortcuts to a row in a Card. Offer the same actions as buttons too, because screen
 * reader and keyboard users cannot swipe.
 *
 * @param {object} props
 * @param {() => void} [props.onEdit] Called by a swipe to the right.
 * @param {() => void} [props.onDelete] Called by a swipe to the left. It must confirm or offer undo.
 */
export default function SwipeRow({ onEdit, onDelete, style, children }) {
  const { colors } = useTheme();
  const swipeableRef = useRef(null);

  function handleOpen(direction) {
    playHaptic('light');
    swipeableRef.current?.close();
    if (direction === SwipeDirection.RIGHT) onEdit();
    else onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={onEdit ? renderEditPanel : undefined}
      renderRightActions={onDelete ? renderDeletePanel : undefined}
      onSwipeableWillOpen={handleOpen}
      containerStyle={style}
      childrenContainerStyle={{ backgroundColor: colors.card }}
    >
      <SwipeArea>{children}</SwipeArea>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: PANEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
