import { useTranslation } from 'react-i18next';
import DateTimeField from './DateTimeField';

/**
 * Chooses a time of day with the platform's picker.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string|null} props.value 'HH:mm'.
 * @param {(time: string|null) => void} props.onChange A browser reports an incomplete time as null.
 * @param {boolean} [props.isClearable]
 */
export default function TimeField({ value, placeholder, ...fieldProps }) {
  const { t } = useTranslation();
  const text = value || (placeholder ?? t('components.chooseTime'));

  return <DateTimeField mode="time" value={value} text={text} {...fieldProps} />;
}
