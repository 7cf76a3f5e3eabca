import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../../services/AppContext';

/** Opens the plan of a tapped reminder. Mount it once, after the root navigator. */
export function useReminderTaps() {
  const { notifier } = useServices();
  const navigation = useNavigation();

  useEffect(
    () => notifier.subscribeToTaps((planRef) => navigation.navigate('PlanDetail', planRef)),
    [notifier, navigation],
  );
}
