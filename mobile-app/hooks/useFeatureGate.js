import { isFeatureAvailable } from '@plumjar/core';
import { useNavigation } from '@react-navigation/native';
import { useIsPlus } from './useAppStatus';

/**
 * For Plus features that change no record, such as a distant week.
 * @returns {(feature: string, usage?: *) => boolean} Whether the tier covers it; if not, it opens
 *   the paywall.
 */
export function useFeatureGate() {
  const navigation = useNavigation();
  const isPlus = useIsPlus();

  return function requestFeature(feature, usage) {
    const isAvailable = isFeatureAvailable(isPlus, feature, usage);
    if (!isAvailable) navigation.navigate('Plus', { feature });
    return isAvailable;
  };
}
