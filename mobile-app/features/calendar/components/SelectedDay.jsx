import { holidayOn } from '@plumjar/core';
import ListTree from 'lucide-react-native/icons/list-tree';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, chooseOption } from '../../../components';
import { useLayout, useSetting } from '../../../hooks';
import { DayCard } from '../../plans';
import { useHolidayFormat } from '../hooks/useHolidayFormat';
import GroupedPlanList from './GroupedPlanList';

const GROUPINGS = ['none', 'tag', 'quadrant'];

/** The selected day's card, with a control that groups its plans. */
export default function SelectedDay({ memberId, date }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { formatHolidayName } = useHolidayFormat();
  const [grouping, setGrouping] = useState('none');
  const holiday = holidayOn(date, useSetting('holidayRegion'));

  async function handleGroupingPress() {
    const chosenGrouping = await chooseOption({
      title: t('calendar.chooseGrouping'),
      icon: ListTree,
      options: GROUPINGS.map((value) => ({ value, label: t(`calendar.groupings.${value}`) })),
    });
    if (chosenGrouping) setGrouping(chosenGrouping);
  }

  const renderPlans = (planViews) => (
    <>
      <GroupedPlanList planViews={planViews} grouping={grouping} />
      {(planViews.length > 1 || grouping !== 'none') && (
        <Chip
          icon={ListTree}
          label={t(`calendar.groupings.${grouping}`)}
          accessibilityHint={t('calendar.chooseGrouping')}
          onPress={handleGroupingPress}
          style={styles.groupingChip}
        />
      )}
    </>
  );

  return (
    <DayCard
      memberId={memberId}
      date={date}
      dateStyle={isCompact ? 'weekdayDay' : 'weekdayDayMonth'}
      note={holiday && formatHolidayName(holiday)}
      renderPlans={renderPlans}
    />
  );
}

const styles = StyleSheet.create({
  groupingChip: { alignSelf: 'flex-start' },
});
