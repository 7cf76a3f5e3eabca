export { default as BackupNudge } from './components/BackupNudge';
export { default as RestoreSheet } from './components/RestoreSheet';
export { useLastBackupText } from './hooks/useLastBackupText';
export { useRestore } from './hooks/useRestore';
export { default as BackupScreen } from './screens/BackupScreen';
export { default as PrintWeekScreen } from './screens/PrintWeekScreen';
export { default as SpreadsheetScreen } from './screens/SpreadsheetScreen';
