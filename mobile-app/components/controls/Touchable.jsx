import { Platform, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS, SIZES } from '../../constants';
import { playHaptic } from '../feedback/haptics';

// react-native-web handles the Space key only for the button role.
const SPACE_KEY_ROLES = new Set(['checkbox', 'radio', 'switch', 'tab']);

/**
 * The base of everything that can be pressed. The pressed state is a plain style, so an instance
 * holds no animated value and is cheap to mount. Other props go to Pressable.
 *
 * @param {object} props
 * @param {string} [props.role]
 * @param {() => void} props.onPress Called without the press event.
 * @param {string} [props.haptic] An effect of playHaptic().
 * @param {boolean} [props.isDisabled]
 */
export default function Touchable({
  role = 'button',
  onPress,
  haptic,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.scaled;

  function handlePress() {
    if (haptic) playHaptic(haptic);
    onPress?.();
  }

  function handleKeyDown(event) {
    if (event.key !== ' ' || isDisabled) return;
    event.preventDefault();
    if (!event.repeat) handlePress();
  }

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      onKeyDown={SPACE_KEY_ROLES.has(role) ? handleKeyDown : undefined}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    ...Platform.select({
      web: {
        transitionProperty: 'transform',
        transitionDuration: `${DURATIONS_MS.press}ms`,
        userSelect: 'none',
      },
    }),
  },
  scaled: { opacity: 0.9, transform: [{ scale: 0.96 }] },
  dimmed: { opacity: 0.7 },
});
