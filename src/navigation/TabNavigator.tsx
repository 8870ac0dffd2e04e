import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useImportPresentation } from '../hooks/useImportPresentation';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { BuddiesScreen } from '../screens/BuddiesScreen';
import { MapScreen } from '../screens/MapScreen';
import { PointsScreen } from '../screens/PointsScreen';
import { RoutesAndTracksScreen } from '../screens/RoutesAndTracksScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabParameters } from './parameters';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParameters>();

export function TabNavigator(): ReactElement {
  useImportPresentation();
  const isWideLayout = useIsWideLayout();
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWideLayout ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Points" component={PointsScreen} />
      <Tabs.Screen name="RoutesAndTracks" component={RoutesAndTracksScreen} />
      <Tabs.Screen name="Buddies" component={BuddiesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
