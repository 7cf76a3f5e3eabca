import { View } from 'react-native';
import PlanRow from './PlanRow';

export default function PlanList({ planViews }) {
  return (
    <View>
      {planViews.map((planView) => (
        <PlanRow key={planView.plan.id} planView={planView} />
      ))}
    </View>
  );
}
