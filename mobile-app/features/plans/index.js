export { default as DayCard } from './components/DayCard';
export { default as PlanList } from './components/PlanList';
export { useDaySummary } from './hooks/useDaySummary';
