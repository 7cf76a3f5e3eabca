// On-device notifications, as features see them.

/**
 * @typedef {object} NotificationContent
 * @property {string} title
 * @property {string} body
 * @property {import('@plumjar/core').PlanRef} planRef The plan that a tap opens.
 */

/** @typedef {{ id: string, time: string, content: NotificationContent }} PendingNotification */

/** @typedef {'granted' | 'undetermined' | 'denied'} Permission Only 'undetermined' can prompt. */

/**
 * @typedef {object} Notifier A `time` is an ISO timestamp.
 * @property {(planId: string, time: string, content: NotificationContent) => Promise<string>} schedule
 *   Resolves to the notification's id. It replaces one with the same `planId` and `time`.
 * @property {(ids: string[]) => Promise<void>} cancel
 * @property {() => Promise<PendingNotification[]>} listPending
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {(onTap: (planRef: object) => void) => () => void} subscribeToTaps Also reports, once,
 *   the tap that launched the app. Returns the function that unsubscribes.
 * @property {() => Promise<void>} [openSettings] Absent in a browser.
 * @property {() => Promise<void>} [openExactAlarmSettings] Present where punctual delivery needs a
 *   second permission: Android 12 and later.
 */

export const getNotificationId = (planId, time) => `${planId}_${Date.parse(time)}`;
