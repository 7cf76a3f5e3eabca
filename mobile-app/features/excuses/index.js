export { default as ExcuseEditorScreen } from './screens/ExcuseEditorScreen';
export { default as ExcusesScreen } from './screens/ExcusesScreen';
