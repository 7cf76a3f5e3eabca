import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants';
import { useServices } from '../../../services/AppContext';
import AppleButton from './AppleButton';
import GoogleButton from './GoogleButton';

export default function ProviderButtons({ onChoose }) {
  const { providers } = useServices().identity;

  return (
    <View style={styles.buttons}>
      {providers.includes('apple') && <AppleButton onPress={() => onChoose('apple')} />}
      {providers.includes('google') && <GoogleButton onPress={() => onChoose('google')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.md },
});
