import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import IconButton from '../controls/IconButton';
import DateTimeInput from './DateTimeInput';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';
import { useFocusState } from './useFocusState';

/**
 * The shared implementation of DateField and TimeField.
 *
 * @param {object} props
 * @param {'date'|'time'} props.mode
 * @param {string} props.text The formatted value, or the placeholder.
 */
export default function DateTimeField({
  label,
  value,
  onChange,
  onBlur,
  error,
  hint,
  isLabelHidden = false,
  isClearable = false,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { isFocused, handleFocus, handleBlur } = useFocusState(onBlur);

  return (
    <FieldFrame label={isLabelHidden ? undefined : label} hint={hint} error={error} style={style}>
      <InputBox isFocused={isFocused} hasError={Boolean(error)}>
        <DateTimeInput
          label={label}
          value={value}
          isFocused={isFocused}
          onChange={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
        />
        {isClearable && value ? (
          <IconButton
            icon={X}
            label={t('common.clear')}
            accessibilityHint={label}
            variant="plain"
            tone="muted"
            onPress={() => onChange(null)}
          />
        ) : null}
      </InputBox>
    </FieldFrame>
  );
}
