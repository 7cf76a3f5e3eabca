import { PIN_LENGTH, normalizePin } from '@plumjar/core';
import Delete from 'lucide-react-native/icons/delete';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AlertText, AppText, IconButton, Touchable } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useTheme } from '../../../hooks';
import PinDots from './PinDots';

const DIGIT_ROWS = ['123', '456', '789'];

/**
 * A keypad that submits on the last digit, and then clears itself.
 *
 * @param {object} props
 * @param {(pin: string) => Promise<void>} props.onSubmit Must not reject.
 * @param {string | null} props.error
 * @param {boolean} [props.isDisabled]
 * @param {{ icon: React.ElementType, label: string, onPress: Function }} [props.extraKey] Left of 0.
 */
export default function PinPad({ onSubmit, error, isDisabled = false, extraKey }) {
  const { t } = useTranslation();
  const { colors, typography } = useTheme();
  const [pin, setPin] = useState('');

  async function handleChange(text) {
    const isSubmitting = pin.length === PIN_LENGTH;
    if (isDisabled || isSubmitting) return;
    const nextPin = normalizePin(text);
    setPin(nextPin);
    if (nextPin.length < PIN_LENGTH) return;
    await onSubmit(nextPin);
    setPin('');
  }

  const renderDigitKey = (digit) => (
    <Touchable
      key={digit}
      haptic="selection"
      isDisabled={isDisabled}
      onPress={() => handleChange(pin + digit)}
      style={[styles.key, { backgroundColor: colors.inset }, isDisabled && styles.disabled]}
    >
      <AppText variant="title">{digit}</AppText>
    </Touchable>
  );

  return (
    <View style={styles.pad}>
      <View style={styles.status}>
        <PinDots value={pin} onChange={handleChange} />
        <View style={{ minHeight: typography.detail.lineHeight }}>
          {error && pin === '' ? <AlertText message={error} isCentered /> : null}
        </View>
      </View>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {Array.from(digits, renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? (
          <IconButton {...extraKey} variant="plain" tone="primary" style={styles.key} />
        ) : (
          <View style={styles.key} />
        )}
        {renderDigitKey('0')}
        <IconButton
          icon={Delete}
          label={t('parentLock.backspace')}
          variant="plain"
          onPress={() => handleChange(pin.slice(0, -1))}
          style={styles.key}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 350, alignSelf: 'center', gap: SPACING.sm },
  status: { alignItems: 'center' },
  row: { flexDirection: 'row', gap: SPACING.sm },
  key: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 0,
    borderRadius: RADII.tile,
  },
  disabled: { opacity: 0.35 },
});
