import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useTheme } from '../../../hooks';

/** The balance widget. It takes WidgetContent's `balance`. */
export default function BalancePreview({ title, amount, unit, message }) {
  const { gradients, shadows } = useTheme();

  return (
    <LinearGradient
      colors={gradients.hero}
      style={[styles.widget, { boxShadow: shadows.floating }]}
    >
      <AppText variant="bodyStrong" tone="onHero" numberOfLines={1}>
        {title}
      </AppText>
      {amount !== '' && (
        <View>
          <AppText variant="display" tone="onHero" numberOfLines={1} adjustsFontSizeToFit>
            {amount}
          </AppText>
          <AppText variant="label" tone="onHero">
            {unit}
          </AppText>
        </View>
      )}
      <AppText variant="caption" tone="onHero">
        {message}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  widget: {
    width: 158,
    minHeight: 158,
    justifyContent: 'space-between',
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
});
