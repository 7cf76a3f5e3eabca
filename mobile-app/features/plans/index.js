export { default as DayCard } from './components/DayCard';
export { default as DayCelebration } from './components/DayCelebration';
export { default as EndingSeriesBanner } from './components/EndingSeriesBanner';
export { default as PlanList } from './components/PlanList';
export { useDaySummary } from './hooks/useDaySummary';
export { default as EditPlanScreen } from './screens/EditPlanScreen';
export { default as NewPlanScreen } from './screens/NewPlanScreen';
export { default as PlanDetailScreen } from './screens/PlanDetailScreen';
