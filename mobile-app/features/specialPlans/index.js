export { default as SpecialPlanSection } from './components/SpecialPlanSection';
export { default as SpecialPlanStrip } from './components/SpecialPlanStrip';
export { default as SpecialPlanDetailScreen } from './screens/SpecialPlanDetailScreen';
export { default as SpecialPlanEditorScreen } from './screens/SpecialPlanEditorScreen';
export { default as SpecialPlansScreen } from './screens/SpecialPlansScreen';
