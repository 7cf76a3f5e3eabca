export { default as MilestonesScreen } from './screens/MilestonesScreen';
