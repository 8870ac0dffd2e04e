import { NavigationContext } from '@react-navigation/native';
import { useMemo, type ContextType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { MainMap } from '../components/map/MainMap';
import { useIsLandscapePhone } from '../hooks/useIsShortLayout';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { createThemedStyles } from '../hooks/useTheme';
import { getPanelWidth, getScreenPlacement, type RootRoute } from './screenPlacement';

interface Props {
  /** The root stack, bottom first. */
  routes: RootRoute[];
  getNavigation(route: RootRoute): ContextType<typeof NavigationContext>;
  children: ReactNode;
}

/** In the wide layout, the root stack is a panel to the left of the one main map. */
export function SplitLayout({ routes, getNavigation, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panelInsets = useMemo(() => ({ ...insets, right: 0 }), [insets]);
  const mapInsets = useMemo(() => ({ ...insets, left: 0 }), [insets]);
  const placements = routes.map(getScreenPlacement);
  const hasMap = useIsWideLayout() && routes[0]?.name === 'Tabs';
  const isLandscapePhone = useIsLandscapePhone();
  // A landscape phone needs its whole width for a form and its buttons.
  const isPanel =
    hasMap &&
    (placements.at(-1) === 'panel' || (placements.at(-1) === 'modalPanel' && !isLandscapePhone));
  const isMapEnabled = placements.every(placement => placement === 'panel');
  // The map shares the focus of the top route only while it takes input.
  const mapRoute = routes.at(isMapEnabled ? -1 : 0);
  const panelWidth = insets.left + getPanelWidth(routes);
  const frame = useSafeAreaFrame();
  const panelFrame = useMemo(() => ({ ...frame, width: panelWidth }), [frame, panelWidth]);
  return (
    <View style={styles.layout}>
      <View style={[styles.stack, isPanel && { width: panelWidth }]}>
        <SafeAreaFrameContext value={isPanel ? panelFrame : frame}>
          <SafeAreaInsetsContext value={isPanel ? panelInsets : insets}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
      {hasMap && (
        <View
          aria-hidden={!isMapEnabled}
          style={[StyleSheet.absoluteFill, styles.map, { left: panelWidth }]}
        >
          <NavigationContext value={mapRoute && getNavigation(mapRoute)}>
            <MainMap insets={mapInsets} />
          </NavigationContext>
          {!isMapEnabled && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layout: { flex: 1 },
  stack: { flex: 1, zIndex: 1, backgroundColor: colors.background },
  map: { borderLeftWidth: 1, borderColor: colors.divider },
  scrim: { backgroundColor: colors.scrim },
}));
