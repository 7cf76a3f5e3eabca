import { Modal, StyleSheet, View } from 'react-native';

const activeOverlays = [];

function updateBackgroundVisibility() {
  const topOverlay = activeOverlays.at(-1);
  for (const layer of document.querySelectorAll('body > div:not([aria-live])')) {
    if (topOverlay && !layer.contains(topOverlay)) layer.setAttribute('aria-hidden', 'true');
    else layer.removeAttribute('aria-hidden');
  }
}

function registerOverlay(element) {
  activeOverlays.push(element);
  updateBackgroundVisibility();
  return () => {
    activeOverlays.splice(activeOverlays.indexOf(element), 1);
    updateBackgroundVisibility();
  };
}

/**
 * The browser's Overlay. Modal supplies the dialog role, the focus trap and the Escape key.
 *
 * @param {object} props
 * @param {string} props.label The accessible name of the dialog.
 * @param {boolean} props.isActive False during the closing animation.
 * @param {() => void} props.onRequestClose
 */
export default function Overlay({ label, isActive, onRequestClose, children }) {
  return (
    <Modal transparent aria-label={label} aria-hidden={!isActive} onRequestClose={onRequestClose}>
      {isActive && <div ref={registerOverlay} />}
      <View inert={!isActive} style={styles.content}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
