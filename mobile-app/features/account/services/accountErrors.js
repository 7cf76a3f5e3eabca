import { playHaptic, showToast } from '../../../components';
import { i18n } from '../../../i18n';

/** An error without a known `code` comes from the device's storage. */
export const getAccountErrorMessage = (code) =>
  i18n.t([`account.errors.${code}`, 'account.errors.device']);

export function reportAccountError(error) {
  console.warn('Account command failed', error);
  playHaptic('error');
  showToast({ tone: 'error', message: getAccountErrorMessage(error.code) });
}
