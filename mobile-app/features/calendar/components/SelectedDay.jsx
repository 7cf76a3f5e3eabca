import { holidayOn } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import ListTree from 'lucide-react-native/icons/list-tree';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, IconButton, chooseOption } from '../../../components';
import { SPACING } from '../../../constants';
import { useSetting } from '../../../hooks';
import { DayCard } from '../../plans';
import { useHolidayFormat } from '../hooks/useHolidayFormat';
import GroupedPlanList from './GroupedPlanList';

const GROUPINGS = ['none', 'tag', 'quadrant'];

/** The selected day's card, with controls that group its plans and add one. */
export default function SelectedDay({ memberId, date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      <View style={styles.controls}>
        <Chip
          icon={ListTree}
          label={t(`calendar.groupings.${grouping}`)}
          accessibilityHint={t('calendar.chooseGrouping')}
          onPress={handleGroupingPress}
          style={styles.groupingChip}
        />
        <IconButton
          icon={Plus}
          label={t('calendar.addPlan')}
          variant="tinted"
          tone="primary"
          onPress={() => navigation.navigate('NewPlan', { date })}
        />
      </View>
    </>
  );

  return (
    <DayCard
      memberId={memberId}
      date={date}
      dateStyle="weekdayDayMonth"
      note={holiday && formatHolidayName(holiday)}
      renderPlans={renderPlans}
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  groupingChip: { flexShrink: 1 },
});
