import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getDateFormat } from '../i18n';

/** Returns the date formatters of the current language; see i18n/dateFormat.js. */
export function useDateFormat() {
  const { language } = useTranslation().i18n;
  return useMemo(() => getDateFormat(language), [language]);
}
