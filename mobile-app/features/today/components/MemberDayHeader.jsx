import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Points, ProgressRing } from '../../../components';
import { SIZES, SPACING } from '../../../constants';
import { MemberAvatar } from '../../members';

const NO_PROGRESS = '—';

export default function MemberDayHeader({ day: { member, balance, streakLength, tally, excuse } }) {
  const { t } = useTranslation();
  const { doneCount, totalCount, percent } = tally;

  function getStatusText() {
    if (excuse?.reason) return t('today.excusedWithReason', { reason: excuse.reason });
    if (excuse) return t('today.excused');
    return streakLength > 0 ? t('today.streak', { count: streakLength }) : null;
  }
  const statusText = getStatusText();

  return (
    <View style={styles.header}>
      <MemberAvatar member={member} size={SIZES.touchTarget} />
      <View style={styles.texts}>
        <AppText role="heading" aria-level={2} variant="heading">
          {member.name}
        </AppText>
        <AppText variant="detail" tone="muted">
          <Points value={balance} variant="detail" tone="muted" isAnimated />
          {statusText && ` · ${statusText}`}
        </AppText>
      </View>
      <ProgressRing
        progress={(percent ?? 0) / 100}
        text={totalCount > 0 ? `${doneCount}/${totalCount}` : NO_PROGRESS}
        label={totalCount > 0 ? t('today.progress', { doneCount, totalCount }) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  texts: { flex: 1 },
});
