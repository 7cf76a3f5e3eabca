// react-native-web does not implement announceForAccessibility, so this uses a live region.

const MESSAGE_LIFETIME_MS = 1000;

// Screen readers only report changes to a region that already exists.
const liveRegion = document.createElement('div');
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(liveRegion);

/** Makes the screen reader speak `text` after its current utterance. */
export function announce(text) {
  const message = document.createElement('div');
  message.textContent = text;
  liveRegion.append(message);
  setTimeout(() => message.remove(), MESSAGE_LIFETIME_MS);
}
