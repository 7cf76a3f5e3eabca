// When this device last finished a sync. It has a key of its own, so that an idle poll does not
// rewrite the records' index.

const LAST_SYNC_KEY = 'lastSync';

const truncateToMinute = (timestamp) => timestamp.slice(0, 'YYYY-MM-DDTHH:mm'.length);

/** @param {import('../../../services/interfaces.js').KeyValueStorage} storage */
export function createLastSyncStore(storage) {
  let lastSync = { accountId: null, syncedAt: null };

  /** Never rejects, since sync works without the time. */
  async function loadSyncTime() {
    try {
      lastSync = JSON.parse(await storage.getItem(LAST_SYNC_KEY)) ?? lastSync;
    } catch (error) {
      console.warn(`Failed to read ${LAST_SYNC_KEY} from storage`, error);
    }
  }

  /** Screens show minutes, so a second sync within a minute is neither written nor published. */
  async function saveSyncTime(accountId, time) {
    const syncedAt = time.toISOString();
    const isUnchanged =
      accountId === lastSync.accountId &&
      truncateToMinute(syncedAt) === truncateToMinute(lastSync.syncedAt);
    if (isUnchanged) return;
    await storage.setItem(LAST_SYNC_KEY, JSON.stringify({ accountId, syncedAt }));
    lastSync = { accountId, syncedAt };
  }

  return { getState: () => lastSync, loadSyncTime, saveSyncTime };
}
