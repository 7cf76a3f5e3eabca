import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, IconDisc, ProgressBar } from '../../../components';
import { SPACING } from '../../../constants';

export default function MilestoneCard({ milestone, style }) {
  const { t } = useTranslation();
  const { id, emoji, metric, target, value, isReached } = milestone;
  const title = t(`milestones.titles.${id}`);

  return (
    <Card role="group" aria-label={title} style={[styles.card, style]}>
      <View style={styles.header}>
        <IconDisc
          emoji={emoji}
          size={52}
          tone={isReached ? 'success' : 'muted'}
          style={!isReached && styles.unreached}
        />
        {isReached ? (
          <Badge tone="success" icon={Check} label={t('milestones.reached')} />
        ) : (
          <AppText variant="captionStrong" tone="muted">{`${value}/${target}`}</AppText>
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" tone="muted">
          {t(`milestones.metrics.${metric}`, { count: target })}
        </AppText>
      </View>
      <ProgressBar progress={value / target} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  unreached: { opacity: 0.55 },
  texts: { flexGrow: 1 },
});
