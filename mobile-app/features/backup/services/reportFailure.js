import { playHaptic, showToast } from '../../../components';

/** Logs `error` and shows the translated `message`. */
export function reportFailure(error, message) {
  console.warn('Export failed', error);
  playHaptic('error');
  showToast({ tone: 'error', message });
}
