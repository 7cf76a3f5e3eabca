export { useWidgetUpdates } from './hooks/useWidgetUpdates';
export { default as WidgetsScreen } from './screens/WidgetsScreen';
