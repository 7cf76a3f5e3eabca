import { getPlanRef, getUpcomingReminders, indexBy, isReminderDelayed } from '@plumjar/core';
import isEqual from 'fast-deep-equal';

const getNotificationKey = ({ time, content }) => `${content.planRef.id} ${time}`;

function createContent({ member, plan }, { isLastBeforeLimit, t }) {
  const sentences = [
    plan.time ? t('reminders.bodyTimed', { time: plan.time }) : t('reminders.bodyUntimed'),
    plan.points > 0 && t('reminders.bodyPoints', { count: plan.points }),
    isLastBeforeLimit && t('reminders.bodyLast'),
  ];
  return {
    title: t('reminders.notificationTitle', { name: member.name, title: plan.title }),
    body: sentences.filter(Boolean).join(' '),
    planRef: getPlanRef(plan),
  };
}

function createNotifications({ reminders, hasMore }, t) {
  return reminders.map((reminder) => {
    const isLastBeforeLimit = hasMore && reminder === reminders.at(-1);
    return { time: reminder.time, content: createContent(reminder, { isLastBeforeLimit, t }) };
  });
}

/** The `notifications` that have no equal in `otherNotifications`. */
function subtractNotifications(notifications, otherNotifications) {
  const othersByKey = indexBy(otherNotifications, getNotificationKey);
  return notifications.filter((notification) => {
    const other = othersByKey.get(getNotificationKey(notification));
    return !isEqual(notification.content, other?.content);
  });
}

/** Attempts every call even if one fails, then rejects with the first failure. */
async function applyDifference(notifier, { obsoleteIds, missingNotifications }) {
  // Cancelling comes first, so that the system's limit is not exceeded in between.
  const cancelResults = await Promise.allSettled([notifier.cancel(obsoleteIds)]);
  const scheduleResults = await Promise.allSettled(
    missingNotifications.map(({ time, content }) =>
      notifier.schedule(content.planRef.id, time, content),
    ),
  );
  const failure = [...cancelResults, ...scheduleResults].find(
    ({ status }) => status === 'rejected',
  );
  if (failure) throw failure.reason;
}

/**
 * Makes the pending notifications match the records, and touches only those that differ.
 *
 * @param {object} dependencies
 * @param {import('../../../services/notifier.js').Notifier} dependencies.notifier
 * @param {object} dependencies.familyStore
 * @param {Function} dependencies.t Translates a key.
 * @param {import('@plumjar/core').ReminderOptions} options
 * @returns {Promise<{ permission: string, hasReminders: boolean }>}
 */
export async function reconcileReminders({ notifier, familyStore, t }, options) {
  const permission = await notifier.getPermission();
  const pendingNotifications = await notifier.listPending();
  const { upcoming, delayedNotifications } = await familyStore.runQuery((snapshot) => ({
    upcoming: getUpcomingReminders(snapshot, options),
    delayedNotifications: pendingNotifications.filter(({ time, content: { planRef } }) =>
      isReminderDelayed(snapshot, { planRef, time }, options),
    ),
  }));

  const expectedNotifications = [...delayedNotifications, ...createNotifications(upcoming, t)];
  const obsoleteNotifications = subtractNotifications(pendingNotifications, expectedNotifications);
  const missingNotifications = subtractNotifications(expectedNotifications, pendingNotifications);
  await applyDifference(notifier, {
    obsoleteIds: obsoleteNotifications.map(({ id }) => id),
    missingNotifications: permission === 'granted' ? missingNotifications : [],
  });
  return { permission, hasReminders: upcoming.reminders.length > 0 };
}
