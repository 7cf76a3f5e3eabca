export { default as AccountRow } from './components/AccountRow';
export { default as SignInPromptHost } from './components/SignInPromptHost';
export { default as SyncAlertBanner } from './components/SyncAlertBanner';
export { useBackgroundSync } from './hooks/useBackgroundSync';
export { useRequireSignIn } from './hooks/useSignIn';
export { useSyncState } from './hooks/useSyncState';
export { default as AccountScreen } from './screens/AccountScreen';
export { discardReplacedCopy, readReplacedCopy } from './services/replacedCopy';
export { createSyncEngine } from './services/syncEngine';
