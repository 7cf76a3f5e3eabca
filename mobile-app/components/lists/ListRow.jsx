import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import Touchable from '../controls/Touchable';
import AppText from '../text/AppText';

/**
 * A row for `<Card isList>` or a Sheet. With `onPress`, other props go to Touchable.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.summary] The current value, at the end of the row.
 * @param {React.ElementType} [props.icon] A Lucide icon.
 * @param {React.ReactNode} [props.leading] For example an Avatar.
 * @param {React.ReactNode} [props.accessory] Replaces the chevron of a pressable row; null hides it.
 * @param {React.ReactNode} [props.trailing] Outside the pressable area, so it can hold buttons.
 * @param {string} [props.tone] The tone of the icon and the title.
 * @param {() => void} [props.onPress]
 */
export default function ListRow({
  title,
  subtitle,
  summary,
  icon: Icon,
  leading,
  accessory,
  trailing,
  tone,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors, tones } = useTheme();
  const { isCompact } = useLayout();

  const summaryText = summary ? (
    <AppText variant="detail" tone="muted" numberOfLines={1} style={!isCompact && styles.summary}>
      {summary}
    </AppText>
  ) : null;

  const content = (
    <>
      {Icon && <Icon size={SIZES.icon} color={tones[tone ?? 'primary'].foreground} />}
      {leading}
      <View style={styles.texts}>
        <AppText tone={tone}>{title}</AppText>
        {subtitle ? (
          <AppText variant="detail" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
        {isCompact && summaryText}
      </View>
      {!isCompact && summaryText}
      {accessory}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content} {...touchableProps}>
          {content}
          {accessory === undefined && <ChevronRight size={SIZES.icon} color={colors.textMuted} />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  content: {
    flex: 1,
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.cell,
  },
  texts: { flex: 1 },
  summary: { maxWidth: '40%' },
});
