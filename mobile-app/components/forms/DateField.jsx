import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import DateTimeField from './DateTimeField';

/**
 * Chooses a calendar day with the platform's picker.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string|null} props.value 'YYYY-MM-DD'.
 * @param {(date: string|null) => void} props.onChange A browser reports an incomplete date as null.
 * @param {string} [props.min]
 * @param {string} [props.max]
 * @param {boolean} [props.isClearable]
 */
export default function DateField({ value, placeholder, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const text = value ? formatDate(value) : (placeholder ?? t('components.chooseDate'));

  return <DateTimeField mode="date" value={value} text={text} {...fieldProps} />;
}
