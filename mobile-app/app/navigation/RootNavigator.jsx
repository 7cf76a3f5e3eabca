// A stack of editors over a drawer, whose first screen is the tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useLayout, useTheme } from '../../hooks';
import DrawerMenu from './DrawerMenu';
import FloatingTabBar from './FloatingTabBar';
import RouteGate from './RouteGate';
import { DRAWER_ROUTES, STACK_ROUTES, TAB_ROUTES } from './routes';

const DRAWER_WIDTH = 280;

const Stack = createNativeStackNavigator();
const Drawer = createDrawerNavigator();
const Tabs = createBottomTabNavigator();

function renderScreens(Navigator, routes) {
  return Object.entries(routes).map(([name, route]) => (
    <Navigator.Screen
      key={name}
      name={name}
      component={route.screen}
      layout={({ children }) => <RouteGate route={route}>{children}</RouteGate>}
    />
  ));
}

function TabNavigator() {
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {renderScreens(Tabs, TAB_ROUTES)}
    </Tabs.Navigator>
  );
}

function DrawerNavigator() {
  const { colors } = useTheme();
  const { insets } = useLayout();
  return (
    <Drawer.Navigator
      backBehavior="history"
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: DRAWER_WIDTH + insets.left },
        overlayColor: colors.scrim,
      }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
      {renderScreens(Drawer, DRAWER_ROUTES)}
    </Drawer.Navigator>
  );
}

export default function RootNavigator() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Main" component={DrawerNavigator} />
      {renderScreens(Stack, STACK_ROUTES)}
    </Stack.Navigator>
  );
}
