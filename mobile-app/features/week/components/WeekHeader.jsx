import { addDays } from '@plumjar/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, PeriodHeader } from '../../../components';
import { SPACING } from '../../../constants';
import { useDateFormat, useLayout } from '../../../hooks';

export default function WeekHeader({ weekOffset, firstDate, onChange }) {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormat();
  const { isTablet } = useLayout();

  function getTitle() {
    if (weekOffset === 0) return t('week.thisWeek');
    if (weekOffset === 1) return t('week.nextWeek');
    if (weekOffset === -1) return t('week.lastWeek');
    return weekOffset > 0
      ? t('week.weeksAhead', { weekCount: weekOffset })
      : t('week.weeksAgo', { weekCount: -weekOffset });
  }

  return (
    <PeriodHeader
      title={getTitle()}
      subtitle={formatDateRange(firstDate, addDays(firstDate, 6))}
      previousLabel={t('week.previousWeek')}
      nextLabel={t('week.nextWeek')}
      onPrevious={() => onChange(weekOffset - 1)}
      onNext={() => onChange(weekOffset + 1)}
      trailing={
        weekOffset !== 0 && (
          <IconButton
            icon={CalendarCheck}
            label={t('week.backToToday')}
            variant="tinted"
            tone="primary"
            onPress={() => onChange(0)}
          />
        )
      }
      isTitleBesideArrows={isTablet}
      style={isTablet && styles.besideMembers}
    />
  );
}

const styles = StyleSheet.create({
  besideMembers: { marginLeft: SPACING.sm },
});
