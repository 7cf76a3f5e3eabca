import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import Jar from './Jar';

const JAR_HEIGHT_RATIO = 0.66;
const RADIUS_RATIO = 0.3;

export default function Logo({ size = 44 }) {
  const { colors, gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients.hero}
      style={[styles.tile, { width: size, height: size, borderRadius: size * RADIUS_RATIO }]}
    >
      <Jar color={colors.onHero} height={size * JAR_HEIGHT_RATIO} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
