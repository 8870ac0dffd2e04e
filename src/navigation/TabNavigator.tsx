import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MainMap } from '../components/map/MainMap';
import { useImportPresentation } from '../hooks/useImportPresentation';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { BuddiesScreen } from '../screens/BuddiesScreen';
import { MapScreen } from '../screens/MapScreen';
import { PointsScreen } from '../screens/PointsScreen';
import { RoutesAndTracksScreen } from '../screens/RoutesAndTracksScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SIDE_PANEL_WIDTH } from '../styles/theme';
import type { TabParameters } from './parameters';
import { TAB_RAIL_WIDTH, TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParameters>();

/** In the wide layout, the rail and the open tab stand to the left of the one map. */
function TabLayout({
  isMapTab,
  children,
}: {
  isMapTab: boolean;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const width = insets.left + TAB_RAIL_WIDTH + (isMapTab ? 0 : SIDE_PANEL_WIDTH);
  return (
    <View style={styles.layout}>
      <View style={isWideLayout ? { width } : styles.fill}>{children}</View>
      {isWideLayout && <MainMap insets={{ ...insets, left: 0 }} />}
    </View>
  );
}

export function TabNavigator(): ReactElement {
  useImportPresentation();
  const isWideLayout = useIsWideLayout();
  return (
    <Tabs.Navigator
      layout={({ state, children }) => (
        <TabLayout isMapTab={state.routes[state.index]?.name === 'Map'}>{children}</TabLayout>
      )}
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

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
});
