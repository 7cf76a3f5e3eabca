export { default as WeekScreen } from './screens/WeekScreen';
