import Toast from 'react-native-toast-message';

const DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

let activeToast = null;

/** Shows the active toast, for its remaining time, in the ToastHost that mounted last. */
export function presentActiveToast() {
  const toast = activeToast;
  if (!toast || toast.expiresAt <= Date.now()) return;
  Toast.show({
    type: 'card',
    props: toast.content,
    visibilityTime: toast.expiresAt - Date.now(),
    onHide: () => {
      if (activeToast === toast) activeToast = null;
    },
  });
}

/**
 * Shows a toast at the top of the screen. Errors and toasts with an action stay longer.
 *
 * @param {object} content
 * @param {'success'|'error'|'warning'|'info'} [content.tone]
 * @param {string} content.message
 * @param {string} [content.actionLabel]
 * @param {() => void} [content.onAction]
 */
export function showToast(content) {
  const durationMs = content.onAction || content.tone === 'error' ? LONG_DURATION_MS : DURATION_MS;
  activeToast = { content, expiresAt: Date.now() + durationMs };
  presentActiveToast();
}

export function dismissToast() {
  activeToast = null;
  Toast.hide();
}
