import { groupPlansByQuadrant, groupPlansByTag, listTagNodes } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ColorDot } from '../../../components';
import { SPACING } from '../../../constants';
import { useFamilyQuery, useTheme } from '../../../hooks';
import { PlanList } from '../../plans';

/** @param {{ planViews: object[], grouping: 'none' | 'tag' | 'quadrant' }} props */
export default function GroupedPlanList({ planViews, grouping }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tagNodes = useFamilyQuery(listTagNodes);

  if (grouping === 'none') return <PlanList planViews={planViews} />;

  function createTagSection(group) {
    const tag = group.tagPath.at(-1);
    if (!tag) return { ...group, id: 'untagged', title: t('tags.noTag') };
    const title = group.tagPath.map(({ name }) => name).join(' › ');
    return { ...group, id: tag.id, title, color: tag.color };
  }

  function createQuadrantSection(group) {
    return { ...group, id: group.quadrant, title: t(`tags.quadrants.${group.quadrant}`) };
  }

  const sections =
    grouping === 'tag'
      ? groupPlansByTag(planViews, tagNodes).map(createTagSection)
      : groupPlansByQuadrant(planViews).map(createQuadrantSection);

  return sections.map((section) => (
    <View key={section.id} role="group" aria-label={section.title}>
      <View style={styles.header}>
        {section.color && <ColorDot color={section.color} />}
        <AppText role="heading" aria-level={3} variant="label" tone="muted" style={styles.title}>
          {section.title}
        </AppText>
        <View style={[styles.divider, { backgroundColor: colors.track }]} />
      </View>
      <PlanList planViews={section.planViews} />
    </View>
  ));
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
  title: { flexShrink: 1 },
  divider: { flexGrow: 1, height: 1 },
});
