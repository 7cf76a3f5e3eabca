import { useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { DURATIONS_MS } from '../../constants';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useIsCovered } from './ScreenCover';
import SheetPanel from './SheetPanel';

/**
 * A modal bottom sheet that fits its content and scrolls. It hides while its screen is not
 * focused. On iOS it would cover a system picker, so close it before opening one.
 *
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {() => void} props.onClose Called by the close button, scrim, drag, back button and Escape.
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {boolean} [props.hasHeader] When false, `title` is only the accessible name.
 * @param {boolean} [props.isLocked] Prevents the user from closing the sheet.
 * @param {boolean} [props.isContentDraggable] Set to false for content with its own drag gestures.
 * @param {boolean} [props.opensAboveCover] Otherwise the sheet waits until no ScreenCover is shown.
 */
export default function Sheet(props) {
  // The closing animation shows the last open content, so owners can clear their state at once.
  const [lastOpenProps, setLastOpenProps] = useState(null);
  const isDeferred = useIsCovered() && !props.opensAboveCover && lastOpenProps === null;
  const isOpen = useIsScreenFocused() && props.isOpen && !isDeferred;
  if (isOpen && lastOpenProps !== props) setLastOpenProps(props);

  useLayoutEffect(() => {
    // The keyboard of a field behind the sheet would cover the sheet.
    if (isOpen && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isOpen]);

  const isClosing = !isOpen && lastOpenProps !== null;
  useEffect(() => {
    if (!isClosing) return undefined;
    const timeoutId = setTimeout(() => setLastOpenProps(null), DURATIONS_MS.sheetClose);
    return () => clearTimeout(timeoutId);
  }, [isClosing]);

  return lastOpenProps && <SheetPanel {...lastOpenProps} isOpen={isOpen} />;
}
