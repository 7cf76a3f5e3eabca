import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import Button from '../controls/Button';
import IconDisc from '../display/IconDisc';
import AppText from '../text/AppText';

/**
 * Says why there is no content, and offers the next step.
 *
 * @param {object} props
 * @param {React.ElementType} [props.icon] A Lucide icon.
 * @param {string} [props.emoji] Shown instead of `icon`.
 * @param {string} [props.tone] The tone of the disc.
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.actionLabel]
 * @param {() => void} [props.onAction]
 * @param {React.ReactNode} [props.children] Further actions.
 */
export default function EmptyState({
  icon,
  emoji,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  style,
  children,
}) {
  return (
    <View style={[styles.container, style]}>
      {icon || emoji ? <IconDisc icon={icon} emoji={emoji} tone={tone} size={80} /> : null}
      <View style={styles.texts}>
        <AppText role="heading" aria-level={2} variant="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" tone="muted" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  texts: { maxWidth: 320, gap: SPACING.xs },
  action: { paddingHorizontal: SPACING.xl },
});
