import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useBusyHandler } from '../../hooks/useBusyHandler';
import ConfirmButtons from './ConfirmButtons';
import PromptSummary from './PromptSummary';
import Sheet from './Sheet';

/**
 * Asks before an action. It is locked while the promise that `onConfirm` returns is pending.
 *
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {() => void} props.onClose
 * @param {() => (void|Promise<void>)} props.onConfirm The owner closes the sheet afterwards.
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {React.ElementType|null} [props.icon] A Lucide icon, or null for no disc.
 * @param {string} [props.emoji] Shown instead of `icon`.
 * @param {string} [props.confirmLabel]
 * @param {string} [props.cancelLabel]
 * @param {boolean} [props.isDestructive]
 */
export default function ConfirmSheet({
  isOpen,
  onClose,
  onConfirm,
  title,
  message,
  isDestructive = false,
  icon = isDestructive ? TriangleAlert : CircleQuestionMark,
  emoji,
  confirmLabel,
  cancelLabel,
  children,
}) {
  const [handleConfirm, isBusy] = useBusyHandler(onConfirm);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} hasHeader={false} isLocked={isBusy}>
      <PromptSummary
        icon={icon}
        emoji={emoji}
        tone={isDestructive ? 'danger' : 'primary'}
        title={title}
        message={message}
      />
      {children}
      <ConfirmButtons
        confirmLabel={confirmLabel}
        cancelLabel={cancelLabel}
        isBusy={isBusy}
        isDestructive={isDestructive}
        onConfirm={handleConfirm}
        onCancel={onClose}
      />
    </Sheet>
  );
}
