import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../../constants';
import { useTheme } from '../../../hooks';
import PreviewText from './PreviewText';

/** The balance widget. It takes WidgetContent's `balance`. */
export default function BalancePreview({ title, amount, unit, message }) {
  const { gradients, shadows } = useTheme();

  return (
    <LinearGradient
      colors={gradients.hero}
      style={[styles.widget, { boxShadow: shadows.floating }]}
    >
      <PreviewText variant="bodyStrong" tone="onHero" numberOfLines={1}>
        {title}
      </PreviewText>
      {amount !== '' && (
        <View>
          <PreviewText variant="display" tone="onHero" numberOfLines={1} adjustsFontSizeToFit>
            {amount}
          </PreviewText>
          <PreviewText variant="label" tone="onHero">
            {unit}
          </PreviewText>
        </View>
      )}
      <PreviewText variant="caption" tone="onHero">
        {message}
      </PreviewText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  widget: {
    width: 158,
    minHeight: 158,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.card,
  },
});
