import { readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import { createDateFormat } from '../../../i18n/dateFormat.js';

const FEATURE_NAMES = ['backup', 'common', 'ledger', 'plans', 'tags'];

/** What useExportLocale returns, in plain Node. */
export function createExportLocale(language) {
  const readMessages = (name) =>
    JSON.parse(
      readFileSync(new URL(`../../../i18n/locales/${language}/${name}.json`, import.meta.url)),
    );
  const translation = Object.fromEntries(FEATURE_NAMES.map((name) => [name, readMessages(name)]));
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
  return { language, t: i18n.t, dateFormat: createDateFormat(language) };
}
