import { AccessibilityInfo } from 'react-native';

/** Makes the screen reader speak `text` after its current utterance. */
export function announce(text) {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
