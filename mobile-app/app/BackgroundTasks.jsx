import { useEntitlementRefresh } from '../features/plus';
import { useClockRefresh } from './useClockRefresh';

/** Runs what follows the stores for as long as the app is open. It renders nothing. */
export default function BackgroundTasks() {
  useClockRefresh();
  useEntitlementRefresh();
  return null;
}
