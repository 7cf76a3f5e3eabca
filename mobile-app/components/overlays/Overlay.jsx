import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Draws its children above the whole app, as a modal for assistive technology. The children stay in
 * the React tree, so they keep the screen's contexts. Later overlays cover earlier ones.
 *
 * @param {object} props
 * @param {() => void} props.onRequestClose Called by Android's back button.
 */
export default function Overlay({ onRequestClose, children }) {
  // On iOS, a Modal cannot open while a sibling Modal is open or closing.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
