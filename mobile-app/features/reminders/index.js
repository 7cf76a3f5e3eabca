export { default as ReminderPermissionBanner } from './components/ReminderPermissionBanner';
export { default as SilentRemindersNotice } from './components/SilentRemindersNotice';
export { useReminderPermission } from './hooks/useReminderPermission';
export { useReminderScheduling } from './hooks/useReminderScheduling';
export { useReminderTaps } from './hooks/useReminderTaps';
export { default as RemindersScreen } from './screens/RemindersScreen';
