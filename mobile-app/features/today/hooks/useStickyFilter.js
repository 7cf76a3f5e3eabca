import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Filters `planViews`, but keeps a plan that has matched `predicate` until the screen is refocused.
 * A ticked row therefore stays visible, and the next row does not move under the user's finger.
 */
export function useStickyFilter(planViews, predicate) {
  const navigation = useNavigation();
  const [retainedIds, setRetainedIds] = useState([]);
  useEffect(() => navigation.addListener('focus', () => setRetainedIds([])), [navigation]);

  const isRetained = ({ plan }) => retainedIds.includes(plan.id);
  const visibleViews = planViews.filter((view) => predicate(view) || isRetained(view));
  if (!visibleViews.every(isRetained)) setRetainedIds(visibleViews.map(({ plan }) => plan.id));
  return visibleViews;
}
