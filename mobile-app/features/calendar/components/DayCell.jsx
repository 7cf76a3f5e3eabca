import { getLunarLabel, lunarDate } from '@plumjar/core';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ColorDot, Touchable, getCurrentItemProps } from '../../../components';
import { SPACING } from '../../../constants';
import { useDateFormat, useLayout, useTheme } from '../../../hooks';
import { useHolidayFormat } from '../hooks/useHolidayFormat';
import CellLabel from './CellLabel';

const CELL_RADIUS = 12;
const DOT_SIZE = 5;
const MAX_SYSTEM_FONT_SCALE = 1.4;

function getTones({ holiday, isSelected, isInPeriod }) {
  if (isSelected) return { day: 'onPrimary', lunar: 'onPrimary', holiday: 'onPrimary' };
  if (!isInPeriod) return { day: 'muted', lunar: 'muted', holiday: 'muted' };
  const day = holiday?.kind === 'holiday' ? 'danger' : 'default';
  return { day, lunar: 'muted', holiday: 'danger' };
}

/**
 * @param {object} props
 * @param {object} [props.holiday] The result of holidayOn().
 * @param {object} [props.marker] An entry of getPlanMarkers(); undefined while plans are loading.
 */
function DayCell({
  date,
  holiday,
  marker,
  showsLunarDate,
  isInPeriod,
  isSelected,
  isToday,
  onSelect,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const { formatDate } = useDateFormat();
  const { formatHolidayLabel, formatHolidayName } = useHolidayFormat();
  const tones = getTones({ holiday, isSelected, isInPeriod });
  const dayText = formatDate(date, 'day');

  const nameParts = [
    formatDate(date, 'fullWithYear'),
    isToday && t('common.today'),
    holiday && formatHolidayName(holiday),
    marker && t('calendar.planCount', { count: marker.planCount }),
  ];

  function formatLunarHint() {
    const { month, day, isLeap } = lunarDate(date);
    return t(isLeap ? 'calendar.leapLunarDate' : 'calendar.lunarDate', { month, day });
  }

  return (
    <Touchable
      aria-label={nameParts.filter(Boolean).join(', ')}
      accessibilityHint={showsLunarDate ? formatLunarHint() : undefined}
      haptic="selection"
      onPress={() => onSelect(date)}
      style={[styles.cell, isTablet && styles.tabletCell]}
      {...getCurrentItemProps(isSelected)}
    >
      <View
        style={[
          styles.background,
          isInPeriod && holiday?.kind === 'holiday' && { backgroundColor: colors.dangerTint },
          isSelected && [styles.selectedBackground, { backgroundColor: colors.primary }],
          isToday && { borderColor: colors.primary },
        ]}
      />
      <AppText
        variant={isInPeriod ? 'smallStrong' : 'small'}
        tone={tones.day}
        maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      >
        {dayText}
      </AppText>
      {showsLunarDate && <CellLabel kind="lunar" tone={tones.lunar} text={getLunarLabel(date)} />}
      <CellLabel
        kind={holiday?.kind}
        tone={tones.holiday}
        text={holiday && formatHolidayLabel(holiday)}
      />
      <View style={styles.dots}>
        {marker?.dotColors.map((color, index) => (
          <ColorDot
            key={index}
            size={DOT_SIZE}
            color={isSelected ? colors.onPrimary : (color ?? colors.outline)}
          />
        ))}
      </View>
    </Touchable>
  );
}

// Any change to a plan creates new markers for all dates, so they are compared by value.
export default memo(DayCell, isEqual);

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingTop: 3,
    paddingBottom: 5,
    borderRadius: CELL_RADIUS,
  },
  tabletCell: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.md },
  background: {
    position: 'absolute',
    inset: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: CELL_RADIUS,
  },
  // A holiday label can be as wide as the cell, and is unreadable outside the selection's fill.
  selectedBackground: { inset: 0 },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: SPACING.xxs, marginTop: 1 },
});
