import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../text/AppText';
import { FONT_FAMILY } from '../text/fontFamily';

// Without a maximum, browsers accept six-digit years.
const DEFAULT_MAX_BY_MODE = { date: '9999-12-31' };

const INPUT_CSS = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: `0 ${SPACING.sm}px 0 ${SPACING.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: FONT_FAMILY,
};

/**
 * The input of DateTimeField in a browser. The browser's own input is transparent until it has
 * focus, so that the field shows `text`, which is in the app's language.
 */
export default function DateTimeInput({
  ref,
  mode,
  label,
  value,
  text,
  min,
  max,
  isFocused,
  onChange,
  onFocus,
  onBlur,
}) {
  const { colors, typography, isDark } = useTheme();

  return (
    <View style={styles.container}>
      <AppText aria-hidden tone={value ? 'default' : 'muted'} style={isFocused && styles.hidden}>
        {text}
      </AppText>
      <input
        ref={ref}
        type={mode}
        aria-label={label}
        value={value ?? ''}
        min={min}
        max={max ?? DEFAULT_MAX_BY_MODE[mode]}
        onChange={(event) => onChange(event.target.value || null)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={onFocus}
        onBlur={onBlur}
        style={{
          ...INPUT_CSS,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontSize: typography.button.fontSize,
          opacity: isFocused ? 1 : 0,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  hidden: { opacity: 0 },
});
