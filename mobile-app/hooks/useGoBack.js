import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back or, without history, to the navigator's first screen. */
export function useGoBack() {
  const navigation = useNavigation();

  return function goBack() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
  };
}
