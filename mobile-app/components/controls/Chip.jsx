import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import ColorDot from '../display/ColorDot';
import AppText from '../text/AppText';
import Emoji from '../text/Emoji';
import Touchable from './Touchable';

const ICON_SIZE = 16;

/**
 * A pill-shaped button. Other props go to Touchable.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.emoji]
 * @param {React.ElementType} [props.icon] A Lucide icon.
 * @param {string} [props.color] Shown as a dot before the label.
 * @param {React.ReactNode} [props.leading] Any other content before the label.
 * @param {boolean} [props.isSelected]
 * @param {boolean} [props.isDisabled]
 */
export default function Chip({
  label,
  emoji,
  icon: Icon,
  color,
  leading,
  isSelected = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { tones } = useTheme();
  const tone = isSelected ? 'onPrimary' : 'default';

  return (
    <Touchable
      aria-label={label}
      haptic="selection"
      isDisabled={isDisabled}
      style={[
        styles.chip,
        { backgroundColor: tones[tone].background },
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {leading}
      {emoji ? <Emoji emoji={emoji} size={ICON_SIZE} /> : null}
      {color ? <ColorDot color={color} size={10} /> : null}
      {Icon && <Icon size={ICON_SIZE} color={tones[tone].foreground} />}
      <AppText
        variant={isSelected ? 'smallStrong' : 'small'}
        tone={tone}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
