import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import { SIDE_PANEL_WIDTH } from '../styles/theme';
import type { RootStackParameters } from './parameters';
import { TAB_RAIL_WIDTH } from './TabBar';

/**
 * Where a screen stands in the wide layout. The main map takes input beside a `panel`, is dimmed
 * beside a `modalPanel`, and is covered by a `fullScreen`.
 */
type ScreenPlacement = 'panel' | 'modalPanel' | 'fullScreen';

const SCREEN_PLACEMENTS: Record<keyof RootStackParameters, ScreenPlacement> = {
  About: 'panel',
  Account: 'panel',
  Charts: 'panel',
  GpsSource: 'panel',
  Groups: 'panel',
  Licenses: 'panel',
  Plan: 'panel',
  Plans: 'panel',
  Search: 'panel',
  SunAndMoon: 'panel',
  Tabs: 'panel',
  TripCheck: 'panel',
  TripDestination: 'panel',
  // A map action would close these screens, or replace their parameters, in the middle of a task.
  Export: 'modalPanel',
  Import: 'modalPanel',
  NewPassword: 'modalPanel',
  Paywall: 'modalPanel',
  PointForm: 'modalPanel',
  ProjectPoint: 'modalPanel',
  Register: 'modalPanel',
  SharePlan: 'modalPanel',
  SignIn: 'modalPanel',
  Sos: 'modalPanel',
  Verification: 'modalPanel',
  AreaEditor: 'fullScreen',
  ChartDownload: 'fullScreen',
  Introduction: 'fullScreen',
  PlanMap: 'fullScreen',
  RouteBuilder: 'fullScreen',
  TrackDetail: 'fullScreen',
};

export type RootRoute = Route<keyof RootStackParameters>;

export function getScreenPlacement({ name }: RootRoute): ScreenPlacement {
  return SCREEN_PLACEMENTS[name];
}

/** Follows the topmost panel, so that a `fullScreen` route does not resize the map below it. */
export function getPanelWidth(routes: RootRoute[]): number {
  const route = routes.filter(candidate => getScreenPlacement(candidate) !== 'fullScreen').at(-1);
  const isMapTab =
    route?.name === 'Tabs' && (getFocusedRouteNameFromRoute(route) ?? 'Map') === 'Map';
  return TAB_RAIL_WIDTH + (isMapTab ? 0 : SIDE_PANEL_WIDTH);
}
