import { findMember } from '@plumjar/core';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ListRow, Points } from '../../../components';
import { SPACING } from '../../../constants';
import { useDateFormat, useFamilyQuery, useLayout, useToday } from '../../../hooks';
import { MemberAvatar } from '../../members';

export default function ApprovalRow({ plan, onApprove, onDecline }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { isCompact } = useLayout();
  const member = useFamilyQuery(findMember, plan.memberId);
  const isToday = useToday() === plan.date;

  // A sync can delete the member while the closing sheet still shows this row.
  if (!member) return null;

  const labelParams = { title: plan.title, name: member.name };
  return (
    <View>
      <ListRow
        leading={<MemberAvatar member={member} size={40} />}
        title={[plan.emoji, plan.title].filter(Boolean).join(' ')}
        subtitle={`${member.name} · ${isToday ? t('common.today') : formatDate(plan.date)}`}
        accessory={<Points value={plan.points} />}
      />
      <View style={styles.buttons}>
        <Button
          variant="neutral"
          icon={isCompact ? undefined : Undo2}
          label={t('today.decline')}
          aria-label={t('today.declineNamed', labelParams)}
          onPress={onDecline}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={isCompact ? undefined : Check}
          haptic="success"
          label={t('today.approve')}
          aria-label={t('today.approveNamed', labelParams)}
          onPress={onApprove}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
