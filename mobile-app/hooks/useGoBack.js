import { useLinkBuilder, useNavigation } from '@react-navigation/native';

const HOME_PATH = '/week';

/** Returns a function that goes back, or to the week board if a link opened the first screen. */
export function useGoBack() {
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();

  return function goBack() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(buildAction(HOME_PATH));
  };
}
