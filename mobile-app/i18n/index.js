import { createDateFormat } from './dateFormat';
import { i18n } from './instance';

export { changeLanguage, i18n } from './instance';
export { formatPoints, formatSignedPoints } from './pointsFormat';
export { translateValidationMessage } from './validationMessage';

/** Returns the date formatters of `language`. Components call useDateFormat() instead. */
export function getDateFormat(language = i18n.language) {
  return createDateFormat(language);
}
