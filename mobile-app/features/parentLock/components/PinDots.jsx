import { PIN_LENGTH } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../../constants';
import { useTheme } from '../../../hooks';

/** One dot for each digit, under a transparent field that receives a hardware keyboard's input. */
export default function PinDots({ value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const filledStyle = { backgroundColor: colors.primary, borderColor: colors.primary };

  return (
    <View style={styles.dots}>
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < value.length ? filledStyle : { borderColor: colors.outline }]}
        />
      ))}
      <TextInput
        aria-label={t('parentLock.pin')}
        autoFocus
        autoComplete="off"
        caretHidden
        contextMenuHidden
        secureTextEntry
        inputMode="none"
        value={value}
        onChangeText={onChange}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { height: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: RADII.pill },
  input: { color: 'transparent', outlineStyle: 'solid', outlineWidth: 0 },
});
