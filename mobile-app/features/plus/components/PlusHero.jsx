import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText, Jar } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useLayout, useTheme } from '../../../hooks';

export default function PlusHero({ title, message, trailing }) {
  const { colors, gradients } = useTheme();
  const { isCompact } = useLayout();

  return (
    <LinearGradient colors={gradients.hero} start={[0, 0]} end={[1, 1]} style={styles.hero}>
      {!isCompact && <Jar color={colors.onHero} fillLevel={1} height={64} />}
      <View style={styles.texts}>
        <AppText variant="title" tone="onHero">
          {title}
        </AppText>
        <AppText variant="small" tone="onHero">
          {message}
        </AppText>
      </View>
      {trailing}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  texts: { flex: 1, gap: SPACING.xxs },
});
