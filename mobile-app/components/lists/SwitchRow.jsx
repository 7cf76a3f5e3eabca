import { Platform, StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import ListRow from './ListRow';

const THUMB_COLOR = '#FFFFFF';
const THUMB_PROPS = Platform.select({
  android: { thumbColor: THUMB_COLOR },
  web: { thumbColor: THUMB_COLOR, activeThumbColor: THUMB_COLOR },
});

/**
 * A row that toggles a boolean. The whole row is the control; the switch only shows its state.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {React.ElementType} [props.icon] A Lucide icon.
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 * @param {boolean} [props.isDisabled]
 */
export default function SwitchRow({
  title,
  subtitle,
  icon,
  value = false,
  onChange,
  isDisabled = false,
  style,
}) {
  const { colors } = useTheme();

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      icon={icon}
      haptic="selection"
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={style}
      accessory={
        <View aria-hidden inert style={styles.indicator}>
          <Switch
            value={value}
            disabled={isDisabled}
            trackColor={{ false: colors.outline, true: colors.primary }}
            {...THUMB_PROPS}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
