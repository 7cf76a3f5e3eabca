import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADII, SIZES, SPACING } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import AlertText from '../text/AlertText';
import { presentActiveToast } from './toast';

const APPEARANCE_BY_TONE = {
  success: { Icon: CircleCheck, colorName: 'success' },
  error: { Icon: CircleAlert, colorName: 'danger' },
  warning: { Icon: TriangleAlert, colorName: 'warning' },
  info: { Icon: Info, colorName: 'primary' },
};

function ToastCard({ tone = 'success', message, actionLabel, onAction, onHide }) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const { Icon, colorName } = APPEARANCE_BY_TONE[tone];

  function handleAction() {
    onHide();
    onAction();
  }

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border, boxShadow: shadows.floating },
      ]}
    >
      <View style={[styles.edge, { backgroundColor: colors[colorName] }]} />
      <Icon size={SIZES.icon} color={colors[colorName]} />
      <AlertText message={message} variant="small" tone="default" style={styles.message} />
      {onAction && (
        <Button variant="text" label={actionLabel} onPress={handleAction} style={styles.action} />
      )}
      <IconButton
        icon={X}
        label={t('components.hideMessage')}
        variant="plain"
        tone="muted"
        onPress={onHide}
        style={styles.hideButton}
      />
    </View>
  );
}

const TOAST_CONFIG = {
  // The library only moves a hidden toast off screen, where its action could still get focus.
  card: ({ isVisible, hide, props }) => isVisible && <ToastCard {...props} onHide={hide} />,
};

/** Displays the toasts of showToast(). Mount one after the navigator; each Sheet has its own. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();

  // When a sheet closes, its toast moves to the host below.
  useEffect(() => presentActiveToast, []);

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: SIZES.sheetMaxWidth,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  edge: { width: 4, alignSelf: 'stretch' },
  hideButton: { marginLeft: -SPACING.md },
  action: { paddingHorizontal: SPACING.xs },
  message: { flex: 1, paddingVertical: SPACING.md },
});
