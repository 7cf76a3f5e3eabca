import { StyleSheet, View } from 'react-native';
import { RADII, SIZES } from '../../constants';
import { useTheme } from '../../hooks/useTheme';

/** The border around an input, which shows its focus and error states. */
export default function InputBox({ isFocused, hasError, children }) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: colors.track },
        isFocused && { borderColor: colors.primary },
        hasError && { borderColor: colors.danger },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADII.control,
  },
});
