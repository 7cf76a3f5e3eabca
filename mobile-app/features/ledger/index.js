export { default as BalancePreview } from './components/BalancePreview';
export { default as LedgerEntryRow } from './components/LedgerEntryRow';
export { default as AdjustPointsScreen } from './screens/AdjustPointsScreen';
export { default as LedgerScreen } from './screens/LedgerScreen';
