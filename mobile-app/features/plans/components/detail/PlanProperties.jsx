import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components';
import { SPACING } from '../../../../constants';
import { useDateFormat, useTheme } from '../../../../hooks';
import { usePlanDateFormat } from '../../hooks/usePlanDateFormat';
import { useRepeatFormat } from '../../hooks/useRepeatFormat';

function Property({ icon: Icon, text }) {
  const { colors, typography } = useTheme();

  return (
    <View style={styles.property}>
      <View style={[styles.icon, { height: typography.body.lineHeight }]}>
        <Icon size={18} color={colors.textMuted} />
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

/** One line for each field that the plan sets. */
export default function PlanProperties({ detail: { planView, member, series } }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { formatRule } = useRepeatFormat();
  const formatPlanDate = usePlanDateFormat();
  const { date, time, points, penalty, reminderTimes, needsApproval, notes } = planView.plan;

  const formatRepeat = ({ rule }) =>
    t('plans.detail.repeat', { rule: formatRule(rule), date: formatDate(rule.endDate) });

  return (
    <View style={styles.properties}>
      <Property icon={User} text={member.name} />
      <Property icon={Calendar} text={[formatPlanDate(date), time].filter(Boolean).join(' · ')} />
      {series && <Property icon={Repeat} text={formatRepeat(series)} />}
      <Property icon={Star} text={t('common.points', { count: points })} />
      {penalty > 0 && (
        <Property icon={CircleMinus} text={t('plans.detail.penalty', { count: penalty })} />
      )}
      {reminderTimes.length > 0 && (
        <Property
          icon={Bell}
          text={t('plans.detail.reminders', {
            times: reminderTimes.join(t('plans.listSeparator')),
          })}
        />
      )}
      {needsApproval && <Property icon={BadgeCheck} text={t('plans.fields.needsApproval')} />}
      {notes ? <Property icon={TextAlignStart} text={notes} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  properties: { gap: SPACING.sm },
  property: { flexDirection: 'row', gap: 10 },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
