import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

/** The Notifier's last known permission (null at first), and whether any reminder is upcoming. */
export const reminderStatusStore = createStore(() => ({ permission: null, hasReminders: false }));

/** Notifies only on a real change, because the scheduling job both writes and follows the store. */
export function updateReminderStatus(patch) {
  const status = reminderStatusStore.getState();
  if (!shallow(status, { ...status, ...patch })) reminderStatusStore.setState(patch);
}
