import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Points } from '../../../components';
import { RADII, SPACING } from '../../../constants';
import { useTheme } from '../../../hooks';

const COUNT_NAMES = ['planCount', 'specialPlanCount', 'giftCount'];

/** @param {{ title: string, family: import('@plumjar/core').FamilyDescription }} props */
export default function FamilySummary({ title, family, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const countTexts = COUNT_NAMES.filter((name) => family[name] > 0).map((name) =>
    t(`account.choice.${name}`, { count: family[name] }),
  );

  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.summary, { backgroundColor: colors.inset }, style]}
    >
      <AppText variant="label" tone="muted">
        {title}
      </AppText>
      {family.members.length === 0 && <AppText>{t('account.choice.empty')}</AppText>}
      {family.members.map(({ member, balance }) => (
        <View key={member.id} style={styles.member}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {member.name}
          </AppText>
          <Points value={balance} />
        </View>
      ))}
      {countTexts.length > 0 && (
        <AppText variant="detail" tone="muted">
          {countTexts.join('\n')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADII.tile },
  member: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
