import { Screen, Skeleton, TitleBar } from '../../../components';

/** A whole screen, shown while a plan's shard loads. */
export default function PlanSkeleton({ title }) {
  return (
    <Screen header={<TitleBar title={title} leading="close" />}>
      <Skeleton count={2} height={180} />
    </Screen>
  );
}
