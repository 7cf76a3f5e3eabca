import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../controls/IconButton';
import { announce } from '../feedback/announce';
import { stepInteger } from './stepInteger';
import TextField from './TextField';

/**
 * An integer input between − and + buttons. Other props go to TextField.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value The text as typed. The form's schema parses and validates it.
 * @param {(text: string) => void} props.onChange
 * @param {number} [props.min] Limits only the buttons.
 * @param {number} [props.max] Limits only the buttons.
 */
export default function NumberField({
  label,
  value,
  onChange,
  min = 0,
  max = Number.MAX_SAFE_INTEGER,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const text = String(value ?? '');

  function applyStep(step) {
    const steppedText = stepInteger(text, { step, min, max });
    onChange(steppedText);
    announce(steppedText);
  }

  return (
    <TextField
      label={label}
      value={text}
      onChange={onChange}
      keyboardType="number-pad"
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
          onPress={() => applyStep(-1)}
        />
      }
      trailing={
        <IconButton
          icon={Plus}
          label={t('components.increase')}
          accessibilityHint={label}
          variant="plain"
          haptic="selection"
          onPress={() => applyStep(1)}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, fontWeight: '700', textAlign: 'center' },
});
