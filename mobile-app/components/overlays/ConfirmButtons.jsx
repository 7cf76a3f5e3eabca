import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { useLayout } from '../../hooks/useLayout';
import Button from '../controls/Button';

/** The Cancel and Confirm buttons at the end of a sheet. They stack in a compact layout. */
export default function ConfirmButtons({
  onConfirm,
  onCancel,
  confirmLabel,
  cancelLabel,
  isBusy = false,
  isDestructive = false,
}) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const buttonStyle = !isCompact && styles.equalWidth;

  return (
    <View style={[styles.buttons, !isCompact && styles.row]}>
      <Button
        variant="neutral"
        size="large"
        label={cancelLabel ?? t('common.cancel')}
        isDisabled={isBusy}
        onPress={onCancel}
        style={buttonStyle}
      />
      <Button
        variant={isDestructive ? 'dangerSolid' : 'primary'}
        size="large"
        label={confirmLabel ?? t('common.confirm')}
        haptic={isDestructive ? 'warning' : 'medium'}
        isBusy={isBusy}
        onPress={onConfirm}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.md, marginTop: SPACING.xs },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
});
