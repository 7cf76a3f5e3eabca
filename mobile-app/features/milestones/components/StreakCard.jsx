import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconDisc } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useLayout, useTheme } from '../../../hooks';

export default function StreakCard({ name, streak: { currentLength, longestLength } }) {
  const { t } = useTranslation();
  const { gradients } = useTheme();
  const { isCompact } = useLayout();
  const hasStreak = currentLength > 0;

  return (
    <LinearGradient colors={gradients.hero} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="small" tone="onHero">
            {t('milestones.streakTitle', { name })}
          </AppText>
          <AppText variant={hasStreak && !isCompact ? 'display' : 'title'} tone="onHero">
            {hasStreak ? t('milestones.days', { count: currentLength }) : t('milestones.noStreak')}
          </AppText>
          {longestLength > 0 && (
            <AppText variant="smallStrong" tone="onHero">
              {t('milestones.longest', { count: longestLength })}
            </AppText>
          )}
        </View>
        <IconDisc emoji={hasStreak ? '🔥' : '🌱'} size={isCompact ? 56 : 80} />
      </View>
      <AppText variant="detail" tone="onHero">
        {t('milestones.streakHint')}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
