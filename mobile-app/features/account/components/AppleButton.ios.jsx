import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';
import { RADII } from '../../../constants';
import { useTheme } from '../../../hooks';
import { BRAND_BUTTON_HEIGHT } from './BrandButton';

const { BLACK, WHITE } = AppleAuthenticationButtonStyle;

/** The system's own button, which iOS labels and translates. */
export default function AppleButton({ onPress }) {
  const { isDark } = useTheme();

  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDark ? WHITE : BLACK}
      cornerRadius={RADII.control}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: BRAND_BUTTON_HEIGHT },
});
