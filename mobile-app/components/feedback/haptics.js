import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** @param {'selection'|'light'|'medium'|'success'|'warning'|'error'} effect */
export async function playHaptic(effect) {
  const playback = HAPTIC_EFFECTS[effect]();
  try {
    await playback;
  } catch {
    // A device without a vibration motor must not fail the action that asked for feedback.
  }
}
