import { addDays, getWeekRange, isFeatureAvailable } from '@plumjar/core';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../../components';
import { SPACING } from '../../../constants';
import {
  useActiveMember,
  useFeatureGate,
  useIsPlus,
  useLayout,
  useSetting,
  useToday,
} from '../../../hooks';
import { BackupNudge } from '../../backup';
import { MemberBar } from '../../members';
import { useAddButtonDate } from '../../plans';
import { SpecialPlanStrip } from '../../specialPlans';
import DayRings from '../components/DayRings';
import WeekCarousel from '../components/WeekCarousel';
import WeekHeader from '../components/WeekHeader';
import WeekPage from '../components/WeekPage';

/** In a shorter window, at text scale 1, the strip would leave too little room for the day cards. */
const MIN_HEIGHT_FOR_STRIP = 720;

export default function WeekScreen({ navigation }) {
  const { height, textScale, isTablet } = useLayout();
  const [weekOffset, setWeekOffset] = useState(0);
  const pageRef = useRef(null);
  const memberId = useActiveMember().id;
  const today = useToday();
  const currentWeek = getWeekRange(today, useSetting('weekStart'));
  const requestFeature = useFeatureGate();
  const isPlus = useIsPlus();

  // Plus can lapse while a distant week is open.
  if (!isFeatureAvailable(isPlus, 'weeks', weekOffset)) setWeekOffset(0);

  const showsStrip = !isTablet && height / textScale >= MIN_HEIGHT_FOR_STRIP;
  const getFirstDate = (offset) => addDays(currentWeek.from, offset * 7);

  useAddButtonDate(weekOffset === 0 ? today : getFirstDate(weekOffset));

  useEffect(() => {
    return navigation.addListener('tabPress', () => {
      if (!navigation.isFocused()) return;
      setWeekOffset(0);
      pageRef.current?.scrollToDate(today);
    });
  }, [navigation, today]);

  /** Returns false if the week needs Plus. */
  function showWeek(offset) {
    const isAvailable = requestFeature('weeks', offset);
    if (isAvailable) setWeekOffset(offset);
    return isAvailable;
  }

  function renderWeek(offset) {
    const firstDate = getFirstDate(offset);
    return (
      <WeekPage
        key={`${memberId} ${firstDate} ${today}`}
        ref={offset === weekOffset ? pageRef : undefined}
        memberId={memberId}
        firstDate={firstDate}
        isActive={offset === weekOffset}
        showsSpecialPlans={!showsStrip}
      />
    );
  }

  const weekHeader = (
    <WeekHeader weekOffset={weekOffset} firstDate={getFirstDate(weekOffset)} onChange={showWeek} />
  );

  return (
    <Screen
      isScrollable={false}
      isPadded={false}
      isWide
      contentStyle={styles.content}
      header={
        isTablet ? (
          <MemberBar trailing={weekHeader} />
        ) : (
          <>
            <MemberBar />
            {weekHeader}
            <DayRings
              memberId={memberId}
              firstDate={getFirstDate(weekOffset)}
              onDatePress={(date) => pageRef.current?.scrollToDate(date)}
            />
            {showsStrip && <SpecialPlanStrip key={memberId} memberId={memberId} />}
          </>
        )
      }
    >
      <BackupNudge style={styles.nudge} />
      <WeekCarousel weekOffset={weekOffset} onChange={showWeek} renderWeek={renderWeek} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 0 },
  nudge: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
