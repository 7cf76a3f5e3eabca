import { compareStrings } from '@plumjar/core';
import { getNotificationId } from '@plumjar/mobile-app/services/notifier.js';

/**
 * A Notifier that keeps a list in memory, and delivers when its fake clock passes a reminder's time.
 *
 * @param {object} options
 * @param {Date} options.startTime
 * @param {string} [options.permission]
 * @param {string} [options.promptResult] The permission after requestPermission().
 */
export function createMemoryNotifier({
  startTime,
  permission = 'granted',
  promptResult = 'granted',
}) {
  const pendingById = new Map();
  const deliveredNotifications = [];
  const tapListeners = new Set();
  let currentTime = startTime;
  let currentPermission = permission;

  const sortPending = () =>
    [...pendingById.values()].sort((left, right) => compareStrings(left.time, right.time));

  return {
    async schedule(planId, time, content) {
      const id = getNotificationId(planId, time);
      pendingById.set(id, { id, time, content });
      return id;
    },
    async cancel(ids) {
      ids.forEach((id) => pendingById.delete(id));
    },
    listPending: async () => sortPending(),
    getPermission: async () => currentPermission,
    async requestPermission() {
      currentPermission = promptResult;
      return currentPermission;
    },
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },

    // The rest is for tests, and is no part of the interface.
    deliveredNotifications,
    getCurrentTime: () => currentTime,
    advanceClockTo(time) {
      currentTime = time;
      const dueNotifications = sortPending().filter((pending) => new Date(pending.time) <= time);
      dueNotifications.forEach(({ id }) => pendingById.delete(id));
      deliveredNotifications.push(...dueNotifications);
    },
    tapNotification({ content }) {
      tapListeners.forEach((onTap) => onTap(content.planRef));
    },
  };
}
