export { default as TodayScreen } from './screens/TodayScreen';
