import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsCompactLandscape } from '../hooks/useIsCompactLandscape';
import { AdapterScreen } from '../screens/adapter/AdapterScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { HudScreen } from '../screens/hud/HudScreen';
import { LimiterScreen } from '../screens/limiter/LimiterScreen';
import { OdometerScreen } from '../screens/odometer/OdometerScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TripDetailScreen } from '../screens/trips/TripDetailScreen';
import { TripEditScreen } from '../screens/trips/TripEditScreen';
import { TripLogScreen } from '../screens/trips/TripLogScreen';
import { VehicleFormScreen } from '../screens/vehicles/VehicleFormScreen';
import type { AppTheme } from '../theme/themes';
import { useAppTheme } from '../theme/useAppTheme';

import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Stack = createStackNavigator<StackRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

export function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: styles.card, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Hud" component={HudScreen} options={{ animation: 'fade', gestureEnabled: false }} />
        <Stack.Screen name="Limiter" component={LimiterScreen} />
        <Stack.Screen name="Adapter" component={AdapterScreen} />
        <Stack.Screen name="TripDetail" component={TripDetailScreen} />
        <Stack.Screen name="TripEdit" component={TripEditScreen} />
        <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function TabNavigator(): ReactElement {
  // A rail on the left would reorder the navigator's children on rotation, which resets their scroll positions.
  const tabBarPosition = useIsCompactLandscape() ? 'right' : 'bottom';
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false, tabBarPosition }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Trips" component={TripLogScreen} />
      <Tabs.Screen name="Odometer" component={OdometerScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

function createNavigationTheme({ colors, isDark }: AppTheme): Theme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
