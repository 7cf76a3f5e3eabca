import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Touchable } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useLayout, useTheme } from '../../../hooks';

function SchemeOption({ scheme: { id, color }, isSelected, isLocked, onPress, style }) {
  const { t } = useTranslation();
  const name = t(`schemes.${id}`);
  const iconColor = useTheme().colors.onHero;

  return (
    <Touchable
      role="radio"
      aria-label={isLocked ? t('settings.lockedScheme', { name }) : name}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.option, style]}
    >
      <View style={[styles.swatch, { backgroundColor: color }]}>
        {isSelected && <Check size={22} color={iconColor} strokeWidth={3} />}
        {isLocked && <Lock size={15} color={iconColor} />}
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        tone={isSelected ? 'primary' : 'muted'}
        isCentered
      >
        {name}
      </AppText>
    </Touchable>
  );
}

/** Named swatches. `value` is a scheme's id, and `isLocked` marks all of them as needing Plus. */
export default function SchemeGrid({ label, schemes, value, onChange, isLocked = false }) {
  const width = useLayout().isTablet ? '16.66%' : '33.33%';

  return (
    <Card role="radiogroup" aria-label={label} style={styles.grid}>
      {schemes.map((scheme) => (
        <SchemeOption
          key={scheme.id}
          scheme={scheme}
          isSelected={scheme.id === value}
          isLocked={isLocked}
          onPress={() => onChange(scheme.id)}
          style={{ width }}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.sm },
  option: { gap: SPACING.xs, padding: 6, borderRadius: RADII.control },
  swatch: {
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control - 2,
  },
});
