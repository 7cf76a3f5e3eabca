import { findMember } from '@plumjar/core';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants';
import { useFamilyQuery } from '../../../hooks';
import PlanRow from './PlanRow';
import PlanTile from './PlanTile';

/** One member's plans, as rows or as picture tiles, according to the member's preference. */
export default function PlanList({ planViews }) {
  const member = useFamilyQuery(findMember, planViews[0]?.plan.memberId);
  if (!member) return null;

  const PlanItem = member.usesPictureTiles ? PlanTile : PlanRow;
  return (
    <View style={member.usesPictureTiles && styles.tiles}>
      {planViews.map((planView) => (
        <PlanItem key={planView.plan.id} planView={planView} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    paddingTop: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
});
