import { isPlanOutstanding, isPlanOverdue } from '@plumjar/core';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card } from '../../../components';
import { SPACING } from '../../../constants';
import { useIsLocked } from '../../../hooks';
import { DayCelebration, PlanList } from '../../plans';
import { useStickyFilter } from '../hooks/useStickyFilter';
import CollapsiblePlans from './CollapsiblePlans';
import MemberDayHeader from './MemberDayHeader';

// Done tiles stay visible, because a child who cannot read would not find them collapsed.
const isTileVisible = ({ isExcused }) => !isExcused;

/** @param {{ day: object }} props An item of listMemberDays(). */
function MemberDayCard({ day }) {
  const { t } = useTranslation();
  const isLocked = useIsLocked();
  const { member, planViews } = day;
  const isVisible = member.usesPictureTiles ? isTileVisible : isPlanOutstanding;
  const visibleViews = useStickyFilter(planViews, isVisible);
  const overdueViews = useStickyFilter(day.yesterdayPlanViews, isPlanOverdue);
  const doneViews = planViews.filter(
    (view) => view.status === 'done' && !visibleViews.includes(view),
  );

  return (
    <Card role="group" aria-label={member.name} style={styles.card}>
      <MemberDayHeader day={day} />
      {planViews.length === 0 && !day.excuse && (
        <AppText variant="small" tone="muted" style={styles.note}>
          {t('today.noPlans')}
        </AppText>
      )}
      <PlanList planViews={visibleViews} />
      {!day.excuse && <DayCelebration tally={day.tally} isToday style={styles.note} />}
      <CollapsiblePlans
        label={t('today.doneCount', { count: doneViews.length })}
        planViews={doneViews}
      />
      <CollapsiblePlans
        label={t('today.overdue')}
        planViews={overdueViews}
        isInitiallyExpanded={!isLocked}
      />
    </Card>
  );
}

// A tick then renders only the card of its own member.
export default memo(MemberDayCard, isEqual);

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.sm },
  note: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
