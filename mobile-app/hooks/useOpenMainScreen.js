import { StackActions, useNavigation } from '@react-navigation/native';
import { DEFAULT_SETTINGS } from '../store/settingsStore';

/**
 * Returns `openMainScreen(name, params)`, which opens a tab or a drawer screen from anywhere and
 * closes the editors above it. A stack screen needs only navigation.navigate().
 */
export function useOpenMainScreen() {
  const navigation = useNavigation();

  return function openMainScreen(name, params) {
    const target = { screen: name, params };
    const isTab = DEFAULT_SETTINGS.tabOrder.includes(name);
    navigation.dispatch(
      StackActions.popTo('Main', isTab ? { screen: 'Tabs', params: target } : target),
    );
  };
}
