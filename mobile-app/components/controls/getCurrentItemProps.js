import { Platform } from 'react-native';

/** Marks the current one of a set of buttons. Browsers do not allow aria-selected on a button. */
export function getCurrentItemProps(isCurrent) {
  return Platform.OS === 'web' ? { 'aria-current': isCurrent } : { 'aria-selected': isCurrent };
}
