export { default as StatisticsScreen } from './screens/StatisticsScreen';
