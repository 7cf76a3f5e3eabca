import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { SIZES, SPACING } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { FONT_FAMILY } from '../text/fontFamily';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';
import { useFocusState } from './useFocusState';

/**
 * A labelled text input. Other props, including `ref`, go to TextInput.
 *
 * @param {object} props
 * @param {string} props.label Also the accessible name.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChange
 * @param {string} [props.error]
 * @param {string} [props.hint]
 * @param {boolean} [props.isLabelHidden]
 * @param {boolean} [props.multiline]
 * @param {React.ReactNode} [props.leading] Inside the border, before the text.
 * @param {React.ReactNode} [props.trailing] Inside the border, after the text.
 * @param {React.ReactNode} [props.sideControl] Before the border and level with it.
 */
export default function TextField({
  label,
  value,
  onChange,
  onBlur,
  error,
  hint,
  isLabelHidden = false,
  multiline = false,
  leading,
  trailing,
  sideControl,
  style,
  inputStyle,
  ...inputProps
}) {
  const { colors, typography, isDark } = useTheme();
  const { isFocused, handleFocus, handleBlur } = useFocusState(onBlur);
  const isInSheet = useBottomSheetInternal(true) !== null;
  // A sheet avoids the keyboard only for its own input, which needs APIs that browsers lack.
  const Input = isInSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      sideControl={sideControl}
      style={style}
    >
      <InputBox isFocused={isFocused} hasError={Boolean(error)}>
        {leading}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          multiline={multiline}
          // iOS keeps the caret above the keyboard only if the surrounding view does the scrolling.
          scrollEnabled={multiline ? false : undefined}
          autoComplete="off"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          style={[
            styles.input,
            multiline && styles.multiline,
            { color: colors.text, fontSize: typography.body.fontSize },
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILY,
    // InputBox shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
