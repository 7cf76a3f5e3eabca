import { useBackgroundSync } from '../features/account';
import { useEntitlementRefresh } from '../features/plus';
import { useReminderScheduling, useReminderTaps } from '../features/reminders';
import { useWidgetUpdates } from '../features/widgets';
import { useClockRefresh } from './useClockRefresh';
import { useTimeZoneReload } from './useTimeZoneReload';

/** Runs what follows the stores for as long as the app is open. It renders nothing. */
export default function BackgroundTasks() {
  useBackgroundSync();
  useClockRefresh();
  useEntitlementRefresh();
  useReminderScheduling();
  useReminderTaps();
  useTimeZoneReload();
  useWidgetUpdates();
  return null;
}
