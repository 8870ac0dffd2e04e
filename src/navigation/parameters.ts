import type { NavigatorScreenParams } from '@react-navigation/native';
import type { VerificationPurpose } from '../hooks/useRequestCode';
import type { Point } from '../domain/point';
import type { BoundingBox, Coordinate } from '../utils/geodesy';

export type TabParameters = {
  Map: undefined;
  Points: undefined;
  RoutesAndTracks: undefined;
  Buddies: undefined;
  Settings: undefined;
};

export type RootStackParameters = {
  Introduction: undefined;
  Tabs: NavigatorScreenParams<TabParameters> | undefined;
  AreaEditor: { areaId?: string };
  ChartDownload: { bbox: BoundingBox; name?: string } | undefined;
  Charts: undefined;
  Export: undefined;
  Import: undefined;
  GpsSource: undefined;
  About: undefined;
  Licenses: undefined;
  Paywall: undefined;
  Search: undefined;
  SignIn: undefined;
  Register: undefined;
  Verification: { email: string; purpose: VerificationPurpose };
  NewPassword: undefined;
  Account: undefined;
  Groups: undefined;
  Sos: undefined;
  Plans: { groupId: string };
  Plan: { groupId: string; planId: string };
  PlanMap: undefined;
  SharePlan: { groupId: string; name?: string };
  TripCheck: undefined;
  TripDestination: undefined;
  ProjectPoint: undefined;
  SunAndMoon: undefined;
  TrackDetail: { trackId: string };
  RouteBuilder: { routeId?: string };
  PointForm:
    { point: Point } | { coordinate: Coordinate; name?: string; elevationM?: number | null };
};

declare global {
  // React Navigation types `useNavigation` from this namespace, which lower layers can read without an import.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParameters {}
  }
}
