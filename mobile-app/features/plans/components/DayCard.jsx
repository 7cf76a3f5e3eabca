import { getDayView } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton, Points, Skeleton } from '../../../components';
import { SIZES, SPACING } from '../../../constants';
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
function DayCard({
  memberId,
  date,
  dateStyle = 'weekdayDay',
  note,
  renderPlans = renderPlanList,
  style,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
  const hasPlans = day.planViews.length > 0;

  const handleAdd = () => navigation.navigate('NewPlan', { date });

  return (
    <Card
      role="group"
      aria-label={fullDateText}
      isHighlighted={isToday}
      style={[styles.card, style]}
    >
      <View>
        <View style={styles.titleRow}>
          <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
            {isToday ? t('plans.todayTitle', { date: dateText }) : dateText}
          </AppText>
          <Points value={day.tally.points} />
          {hasPlans && (
            <IconButton
              icon={CalendarPlus}
              label={t('plans.addOnDay')}
              variant="plain"
              tone="muted"
              onPress={handleAdd}
              style={styles.addButton}
            />
          )}
        </View>
        <AppText variant="detail" tone="muted" style={styles.summary}>
          {summary}
        </AppText>
      </View>
      {hasPlans ? renderPlans(day.planViews) : <FreeDay onAdd={handleAdd} />}
      <DayCelebration key={`${memberId} ${date}`} tally={day.tally} isToday={isToday} />
    </Card>
  );
}

export default memo(DayCard);

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  titleRow: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
  // The margin aligns the icon, not its larger touch target, with the card's content.
  addButton: { marginRight: -SPACING.md },
  summary: { marginTop: -SPACING.sm, pointerEvents: 'none' },
});
