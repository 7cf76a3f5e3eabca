export { default as LimitBanner } from './components/LimitBanner';
export { default as PlusCard } from './components/PlusCard';
export { default as PlusHero } from './components/PlusHero';
export { useEntitlementRefresh } from './hooks/useEntitlementRefresh';
export { default as PlusScreen } from './screens/PlusScreen';
