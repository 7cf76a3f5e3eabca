export { useActiveScheme } from './hooks/useActiveScheme';
export { default as ColorsScreen } from './screens/ColorsScreen';
export { default as CustomColorScreen } from './screens/CustomColorScreen';
export { default as PrivacyScreen } from './screens/PrivacyScreen';
export { default as SettingsScreen } from './screens/SettingsScreen';
export { default as TabOrderScreen } from './screens/TabOrderScreen';
