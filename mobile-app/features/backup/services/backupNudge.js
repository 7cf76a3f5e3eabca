// The `backupNudge` setting is null until the device has a family, then `{ dueDate, isDismissed }`.
import { addMonths } from '@plumjar/core';

/** Starts the month again. Called on first use, after a backup and after a restore. */
export const scheduleNudge = (today) => ({ dueDate: addMonths(today, 1), isDismissed: false });

export function isNudgeDue(nudge, { today, isSignedOut, isLocked }) {
  return nudge !== null && !nudge.isDismissed && today >= nudge.dueDate && isSignedOut && !isLocked;
}
