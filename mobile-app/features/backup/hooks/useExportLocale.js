import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../../hooks';

/** What the CSV and HTML renderers need of the current language. */
export function useExportLocale() {
  const { t, i18n } = useTranslation();
  return { language: i18n.language, t, dateFormat: useDateFormat() };
}
