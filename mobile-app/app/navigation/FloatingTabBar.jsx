import { BlurView } from 'expo-blur';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants';
import { useActiveMember, useLayout, useSetting, useTheme } from '../../hooks';
import { TAB_ROUTES } from './routes';
import TabBarButton from './TabBarButton';

const ADD_BUTTON_INDEX = 2;
const BLUR_INTENSITY = 70;
const MAX_WIDTH = 420;

/** The four tabs in the user's order, around a centre button that adds a plan. */
export default function FloatingTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const { colors, shadows, isDark } = useTheme();
  const { insets } = useLayout();
  const tabOrder = useSetting('tabOrder');
  const member = useActiveMember();
  const focusedRoute = state.routes[state.index];

  function handleTabPress(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== focusedRoute) navigation.navigate(route.name, route.params);
  }

  // A tab that shows days handles the event itself, with useAddButtonDate().
  function handleAddPress() {
    const event = navigation.emit({
      type: 'addPress',
      target: focusedRoute.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) navigation.navigate('NewPlan');
  }

  if (!member) return null;

  const tabButtons = [...state.routes]
    .sort((left, right) => tabOrder.indexOf(left.name) - tabOrder.indexOf(right.name))
    .map((route) => (
      <TabBarButton
        key={route.key}
        icon={TAB_ROUTES[route.name].icon}
        label={t(`routes.${route.name}`)}
        isSelected={route === focusedRoute}
        onPress={() => handleTabPress(route)}
      />
    ));

  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, SPACING.lg) }]}>
      <View
        role="navigation"
        aria-label={t('shell.tabs')}
        style={[styles.bar, { boxShadow: shadows.floating }]}
      >
        <BlurView
          intensity={BLUR_INTENSITY}
          tint={isDark ? 'dark' : 'light'}
          style={styles.surface}
        />
        <View
          style={[
            styles.surface,
            styles.outline,
            { backgroundColor: colors.glass, borderColor: colors.border },
          ]}
        />
        {tabButtons.slice(0, ADD_BUTTON_INDEX)}
        <TabBarButton
          icon={Plus}
          label={t('common.add')}
          haptic="medium"
          onPress={handleAddPress}
        />
        {tabButtons.slice(ADD_BUTTON_INDEX)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    height: SIZES.tabBar,
    flexDirection: 'row',
    padding: 6,
    borderRadius: SIZES.tabBar / 2,
  },
  surface: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: SIZES.tabBar / 2 },
  outline: { borderWidth: 1 },
});
