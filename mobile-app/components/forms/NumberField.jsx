import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import IconButton from '../controls/IconButton';
import { announce } from '../feedback/announce';
import { stepInteger } from './stepInteger';
import TextField from './TextField';

// The number pads of iOS and of mobile browsers have no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});

/**
 * An integer input between − and + buttons. Other props go to TextField.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value The text as typed. The form's schema parses and validates it.
 * @param {(text: string) => void} props.onChange
 * @param {number} [props.min] Limits only the buttons. A negative `min` makes the field signed.
 * @param {number} [props.max] Limits only the buttons.
 * @param {number} [props.step]
 */
export default function NumberField({
  label,
  value,
  onChange,
  min = 0,
  max = Number.MAX_SAFE_INTEGER,
  step = 1,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const text = String(value ?? '');

  function applyStep(signedStep) {
    const steppedText = stepInteger(text, { step: signedStep, min, max });
    onChange(steppedText);
    announce(steppedText);
  }

  return (
    <TextField
      label={label}
      value={text}
      onChange={onChange}
      keyboardType={min < 0 ? SIGNED_KEYBOARD_TYPE : 'number-pad'}
      autoCorrect={false}
      selectTextOnFocus
      inputStyle={styles.input}
      leading={
        <IconButton
          icon={Minus}
          label={t('components.decrease')}
          accessibilityHint={label}
          variant="plain"
          haptic="selection"
          onPress={() => applyStep(-step)}
        />
      }
      trailing={
        <IconButton
          icon={Plus}
          label={t('components.increase')}
          accessibilityHint={label}
          variant="plain"
          haptic="selection"
          onPress={() => applyStep(step)}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, fontWeight: '700', textAlign: 'center' },
});
