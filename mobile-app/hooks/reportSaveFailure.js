import { playHaptic } from '../components/feedback/haptics';
import { showToast } from '../components/feedback/toast';
import { i18n } from '../i18n';

export function reportSaveFailure(error) {
  console.warn('Failed to save', error);
  playHaptic('error');
  showToast({ tone: 'error', message: i18n.t('shell.saveFailed') });
}
