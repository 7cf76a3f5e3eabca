import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';
import AppText from '../text/AppText';

const MAX_COMPACT_HEADING_LENGTH = 12;

function getTitleVariant(title, isCompact) {
  if (!isCompact) return 'title';
  return title.length > MAX_COMPACT_HEADING_LENGTH ? 'smallStrong' : 'heading';
}

/**
 * Names a week, month or year, with arrows to the previous and the next one.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {() => void} [props.onPrevious] The arrow is disabled without it.
 * @param {() => void} [props.onNext] The arrow is disabled without it.
 * @param {string} [props.previousLabel]
 * @param {string} [props.nextLabel]
 * @param {() => void} [props.onTitlePress]
 * @param {React.ElementType} [props.titleIcon] A Lucide icon that hints at what the press does.
 * @param {React.ReactNode} [props.trailing] Shown before the arrows.
 * @param {boolean} [props.isTitleBesideArrows] Aligns the title with the arrows, not the left edge.
 */
export default function PeriodHeader({
  title,
  subtitle,
  onPrevious,
  onNext,
  previousLabel,
  nextLabel,
  onTitlePress,
  titleIcon: TitleIcon,
  trailing,
  isTitleBesideArrows = false,
  style,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const titlesStyle = [styles.titles, isTitleBesideArrows && styles.titlesBesideArrows];

  const titles = (
    <>
      <View style={styles.titleRow}>
        <AppText role="heading" variant={getTitleVariant(title, isCompact)} style={styles.title}>
          {title}
        </AppText>
        {TitleIcon && <TitleIcon size={SIZES.icon} color={colors.textMuted} />}
      </View>
      {subtitle ? (
        <AppText variant="detail" tone="muted">
          {subtitle}
        </AppText>
      ) : null}
    </>
  );

  return (
    <View style={[styles.header, isCompact && styles.compactHeader, style]}>
      {onTitlePress ? (
        <Touchable onPress={onTitlePress} style={titlesStyle}>
          {titles}
        </Touchable>
      ) : (
        <View style={titlesStyle}>{titles}</View>
      )}
      {trailing}
      <IconButton
        icon={ChevronLeft}
        label={previousLabel ?? t('common.previous')}
        haptic="light"
        isDisabled={!onPrevious}
        onPress={onPrevious}
      />
      <IconButton
        icon={ChevronRight}
        label={nextLabel ?? t('common.next')}
        haptic="light"
        isDisabled={!onNext}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  compactHeader: { gap: SPACING.xs },
  titles: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', borderRadius: RADII.cell },
  titlesBesideArrows: { alignItems: 'flex-end', marginRight: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
