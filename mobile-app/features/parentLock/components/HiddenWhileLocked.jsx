import { useIsLocked } from '../../../hooks';

/** Guards a parent-only sheet that is mounted outside every route, and so has no ParentGate. */
export default function HiddenWhileLocked({ children }) {
  return useIsLocked() ? null : children;
}
