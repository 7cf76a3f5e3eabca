export { useBusyHandler } from './useBusyHandler';
export { useDateFormat } from './useDateFormat';
export { useDiscardGuard } from './useDiscardGuard';
export { useEditorForm } from './useEditorForm';
export { useGoBack } from './useGoBack';
export { useLayout } from './useLayout';
export { useTheme } from './useTheme';
