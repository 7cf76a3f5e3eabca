export { useDateFormat } from './useDateFormat';
export { useLayout } from './useLayout';
export { useTheme } from './useTheme';
