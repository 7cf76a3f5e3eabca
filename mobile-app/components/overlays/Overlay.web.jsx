import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

const DIALOG_CSS = { position: 'fixed', inset: 0, zIndex: 1000, display: 'flex', outline: 0 };

const activeDialogs = [];

/** Hides every layer but the top dialog from the keyboard and from assistive technology. */
function updateBackgroundLayers() {
  const topDialog = activeDialogs.at(-1);
  for (const layer of document.querySelectorAll('body > div:not([aria-live])')) {
    const isCovered = topDialog !== undefined && !layer.contains(topDialog);
    layer.inert = isCovered;
    layer.ariaHidden = isCovered ? 'true' : null;
  }
}

/**
 * The browser's Overlay. It does not use Modal, which keeps trapping focus during the closing
 * animation and then takes focus from a field that the user has moved to.
 *
 * @param {object} props
 * @param {string} props.label The accessible name of the dialog.
 * @param {boolean} props.isActive False during the closing animation.
 * @param {() => void} props.onRequestClose Called by the Escape key.
 */
export default function Overlay({ label, isActive, onRequestClose, children }) {
  const dialogRef = useRef(null);
  // Read during the first render, because a child with autoFocus takes focus before effects run.
  const [initiallyFocusedElement] = useState(() => document.activeElement);

  const handleKeyDown = useEffectEvent((event) => {
    if (event.key !== 'Escape' || event.isComposing) return;
    if (activeDialogs.at(-1) === dialogRef.current) onRequestClose();
  });

  useLayoutEffect(() => {
    if (!isActive) return undefined;
    const dialog = dialogRef.current;
    const hasFocus = dialog.contains(document.activeElement);
    const opener = hasFocus ? initiallyFocusedElement : document.activeElement;
    const keyListener = (event) => handleKeyDown(event);

    activeDialogs.push(dialog);
    if (!hasFocus) dialog.focus();
    updateBackgroundLayers();
    // The capture phase is needed because TextInput stops the propagation of key events.
    document.addEventListener('keydown', keyListener, { capture: true });

    return () => {
      document.removeEventListener('keydown', keyListener, { capture: true });
      activeDialogs.splice(activeDialogs.indexOf(dialog), 1);
      updateBackgroundLayers();
      opener.focus({ preventScroll: true });
    };
  }, [isActive, initiallyFocusedElement]);

  return createPortal(
    // Clicks pass through an inert dialog, so this layer absorbs them while it closes.
    <div style={DIALOG_CSS}>
      <div
        ref={dialogRef}
        role="dialog"
        aria-modal
        aria-label={label}
        aria-hidden={!isActive}
        inert={!isActive}
        tabIndex={-1}
        style={DIALOG_CSS}
      >
        {children}
      </div>
    </div>,
    document.body,
  );
}
