export { default as CalendarOptions } from './components/CalendarOptions';
export { default as PeriodNavigator } from './components/PeriodNavigator';
export { default as PeriodToolbar } from './components/PeriodToolbar';
export { useDateParam } from './hooks/useDateParam';
export { default as CalendarScreen } from './screens/CalendarScreen';
