export { default as HiddenWhileLocked } from './components/HiddenWhileLocked';
export { default as LockButton } from './components/LockButton';
export { default as LockOffer } from './components/LockOffer';
export { default as ParentGate } from './components/ParentGate';
export { default as ParentLockHost } from './components/ParentLockHost';
export { default as PinResetBanner } from './components/PinResetBanner';
export { default as ParentLockScreen } from './screens/ParentLockScreen';
