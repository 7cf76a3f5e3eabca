import { getStreak, listMilestones } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Screen, SectionTitle } from '../../../components';
import { SPACING } from '../../../constants';
import { useActiveMember, useFamilyQuery, useLayout, useToday } from '../../../hooks';
import { MemberBar } from '../../members';
import MilestoneCard from '../components/MilestoneCard';
import StreakCard from '../components/StreakCard';

export default function MilestonesScreen() {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const member = useActiveMember();
  const params = { memberId: member.id, today: useToday() };
  const streak = useFamilyQuery(getStreak, params);
  const milestones = useFamilyQuery(listMilestones, params);
  const reachedCount = milestones.filter(({ isReached }) => isReached).length;

  return (
    <Screen header={<MemberBar />}>
      <StreakCard name={member.name} streak={streak} />
      <SectionTitle
        title={t('routes.Milestones')}
        trailing={
          <AppText variant="small" tone="muted">
            {t('milestones.reachedCount', { reachedCount, totalCount: milestones.length })}
          </AppText>
        }
      />
      <View style={styles.grid}>
        {milestones.map((milestone) => (
          <MilestoneCard
            key={milestone.id}
            milestone={milestone}
            style={isCompact ? styles.fullWidth : styles.halfWidth}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  fullWidth: { width: '100%' },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
});
