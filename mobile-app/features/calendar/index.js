export { default as CalendarOptions } from './components/CalendarOptions';
export { default as PeriodNavigator } from './components/PeriodNavigator';
export { default as PeriodUnitControl } from './components/PeriodUnitControl';
export { useSelectedDate } from './hooks/useSelectedDate';
export { default as CalendarScreen } from './screens/CalendarScreen';
