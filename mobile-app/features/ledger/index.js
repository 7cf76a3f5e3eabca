export { default as LedgerEntryRow } from './components/LedgerEntryRow';
