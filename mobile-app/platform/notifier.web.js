// The browser's notifications. A page cannot schedule them, so they fire only while it is open.
import { getNotificationId } from '../services/notifier';

// setTimeout overflows after 24.8 days and pauses while the computer sleeps, so the clock is
// read again at least this often.
const MAX_TIMEOUT_MS = 60_000;

async function getPermission() {
  // Safari on iOS has no Notification outside installed web apps.
  const permission = window.Notification?.permission ?? 'denied';
  return permission === 'default' ? 'undetermined' : permission;
}

/** @returns {import('../services/notifier.js').Notifier} */
export function createNotifier() {
  const pendingById = new Map();
  const tapListeners = new Set();
  let timeoutId;

  function showNotification({ id, content: { title, body, planRef } }) {
    const notification = new Notification(title, { body, tag: id });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      tapListeners.forEach((onTap) => onTap(planRef));
    });
  }

  function showDueNotifications() {
    const dueNotifications = [...pendingById.values()].filter(
      ({ time }) => Date.parse(time) <= Date.now(),
    );
    dueNotifications.forEach(({ id }) => pendingById.delete(id));
    restartTimeout();
    dueNotifications.forEach(showNotification);
  }

  function restartTimeout() {
    clearTimeout(timeoutId);
    if (pendingById.size === 0) return;
    const delaysMs = Array.from(pendingById.values(), ({ time }) => Date.parse(time) - Date.now());
    timeoutId = setTimeout(showDueNotifications, Math.min(MAX_TIMEOUT_MS, ...delaysMs));
  }

  return {
    async schedule(planId, time, content) {
      const id = getNotificationId(planId, time);
      pendingById.set(id, { id, time, content });
      restartTimeout();
      return id;
    },
    async cancel(ids) {
      ids.forEach((id) => pendingById.delete(id));
      restartTimeout();
    },
    listPending: async () => [...pendingById.values()],
    getPermission,
    async requestPermission() {
      await Notification.requestPermission();
      return getPermission();
    },
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
  };
}
