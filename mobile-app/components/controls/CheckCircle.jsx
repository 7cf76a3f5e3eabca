import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import PopIn from '../feedback/PopIn';
import Touchable from './Touchable';

const ICON_SIZE_RATIO = 0.56;

// The colours are keys of `theme.colors`.
const APPEARANCE_BY_STATUS = {
  done: { Icon: Check, iconColor: 'onSuccessFill', fillColor: 'successFill' },
  notDone: { Icon: X, iconColor: 'danger', fillColor: 'dangerTint' },
  waiting: { Icon: Hourglass, iconColor: 'warning', fillColor: 'warningTint' },
  excused: { Icon: Minus, iconColor: 'textMuted', fillColor: 'track' },
};

function StatusCircle({ status, size }) {
  const { colors } = useTheme();
  const dimensions = { width: size, height: size };

  if (status === 'pending') {
    return (
      <View style={[styles.circle, styles.ring, dimensions, { borderColor: colors.outline }]} />
    );
  }
  const { Icon, iconColor, fillColor } = APPEARANCE_BY_STATUS[status];
  return (
    <View style={[styles.circle, dimensions, { backgroundColor: colors[fillColor] }]}>
      <Icon size={Math.round(size * ICON_SIZE_RATIO)} color={colors[iconColor]} strokeWidth={2.5} />
    </View>
  );
}

/**
 * The checkbox of a plan or goal item. It pops when it becomes done. Other props go to Touchable.
 *
 * @param {object} props
 * @param {string} props.label The accessible name.
 * @param {'pending'|'done'|'notDone'|'waiting'|'excused'} props.status
 * @param {number} [props.size] The diameter of the circle. The touch target is at least 44.
 * @param {(circle: React.ReactNode) => React.ReactNode} [props.renderContent] Wraps the circle.
 */
export default function CheckCircle({
  label,
  status,
  size = 30,
  renderContent = (circle) => circle,
  style,
  ...touchableProps
}) {
  const isDone = status === 'done';
  // A circle that is done when it mounts does not animate.
  const [hasBeenUnchecked, setHasBeenUnchecked] = useState(!isDone);
  if (!isDone && !hasBeenUnchecked) setHasBeenUnchecked(true);

  const circle = <StatusCircle status={status} size={size} />;

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={status === 'waiting' ? 'mixed' : isDone}
      haptic={isDone ? 'light' : 'success'}
      style={[styles.circle, style]}
      {...touchableProps}
    >
      {renderContent(isDone && hasBeenUnchecked ? <PopIn>{circle}</PopIn> : circle)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  ring: { borderWidth: 2 },
});
