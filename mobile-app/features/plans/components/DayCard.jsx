import { getDayView } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Points, Skeleton } from '../../../components';
import { SPACING } from '../../../constants';
import { useDateFormat, useFamilyQuery, useToday } from '../../../hooks';
import { useDaySummary } from '../hooks/useDaySummary';
import DayCelebration from './DayCelebration';
import FreeDay from './FreeDay';
import PlanList from './PlanList';

const renderPlanList = (planViews) => <PlanList planViews={planViews} />;

/**
 * One member's day: its figures and its plans.
 *
 * @param {object} props
 * @param {string} props.memberId
 * @param {string} props.date
 * @param {string} [props.dateStyle] A style of formatDate().
 * @param {string} [props.note] Shown before the figures, such as a holiday's name.
 * @param {(planViews: object[]) => React.ReactNode} [props.renderPlans]
 */
export default function DayCard({
  memberId,
  date,
  dateStyle = 'weekdayDay',
  note,
  renderPlans = renderPlanList,
  style,
}) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const formatDaySummary = useDaySummary();
  const isToday = useToday() === date;
  const day = useFamilyQuery(getDayView, { memberId, date });

  if (!day) return <Skeleton height={180} />;

  const dateText = formatDate(date, dateStyle);
  const fullDateText = formatDate(date, 'full');
  const excuseText = day.excuse?.reason
    ? t('excuses.noteWithReason', { reason: day.excuse.reason })
    : day.excuse && t('plans.statuses.excused');
  const notes = [note, excuseText].filter(Boolean);
  const showsFigures = day.tally.totalCount > 0 || notes.length === 0;
  const summary = (showsFigures ? [...notes, formatDaySummary(day.tally)] : notes).join(' · ');

  return (
    <Card
      role="group"
      aria-label={fullDateText}
      isHighlighted={isToday}
      style={[styles.card, style]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} variant="heading">
            {isToday ? t('plans.todayTitle', { date: dateText }) : dateText}
          </AppText>
          <AppText variant="detail" tone="muted">
            {summary}
          </AppText>
        </View>
        <Points value={day.tally.points} />
      </View>
      {day.planViews.length > 0 ? renderPlans(day.planViews) : <FreeDay date={date} />}
      <DayCelebration key={`${memberId} ${date}`} tally={day.tally} isToday={isToday} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});
