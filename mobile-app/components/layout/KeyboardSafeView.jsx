import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';

/** Wraps a Screen that has text fields, and keeps it above the keyboard. */
export default function KeyboardSafeView({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      // An edge-to-edge Android window does not resize for the keyboard, so it needs padding too.
      behavior="padding"
      // The keyboard covers the bottom inset that the footer reserves.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
