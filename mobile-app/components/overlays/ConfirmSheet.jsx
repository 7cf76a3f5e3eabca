import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { useLayout } from '../../hooks/useLayout';
import Button from '../controls/Button';
import { useBusyHandler } from '../../hooks/useBusyHandler';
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
 * @param {boolean} [props.isConfirmDisabled]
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
  isConfirmDisabled = false,
  children,
}) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const [handleConfirm, isBusy] = useBusyHandler(onConfirm);
  const buttonStyle = !isCompact && styles.equalWidth;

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
      <View style={[styles.buttons, !isCompact && styles.row]}>
        <Button
          variant="neutral"
          size="large"
          label={cancelLabel ?? t('common.cancel')}
          isDisabled={isBusy}
          onPress={onClose}
          style={buttonStyle}
        />
        <Button
          variant={isDestructive ? 'dangerSolid' : 'primary'}
          size="large"
          label={confirmLabel ?? t('common.confirm')}
          haptic={isDestructive ? 'warning' : 'medium'}
          isBusy={isBusy}
          isDisabled={isConfirmDisabled}
          onPress={handleConfirm}
          style={buttonStyle}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.md, marginTop: SPACING.xs },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
});
