import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { NoticeAnnouncer } from '../components/common/NoticeAnnouncer';
import { SosBannerLayout } from '../components/sos/SosBannerLayout';
import { useAppStore } from '../hooks/useAppStore';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { AboutScreen } from '../screens/AboutScreen';
import { AccountScreen } from '../screens/AccountScreen';
import { AreaEditorScreen } from '../screens/AreaEditorScreen';
import { ChartDownloadScreen } from '../screens/ChartDownloadScreen';
import { ChartsScreen } from '../screens/ChartsScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { GpsSourceScreen } from '../screens/GpsSourceScreen';
import { GroupsScreen } from '../screens/GroupsScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { IntroductionScreen } from '../screens/IntroductionScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { NewPasswordScreen } from '../screens/NewPasswordScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PlanMapScreen } from '../screens/PlanMapScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { PlansScreen } from '../screens/PlansScreen';
import { PointFormScreen } from '../screens/PointFormScreen';
import { ProjectPointScreen } from '../screens/ProjectPointScreen';
import { RegisterScreen } from '../screens/RegisterScreen';
import { RouteBuilderScreen } from '../screens/RouteBuilderScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SharePlanScreen } from '../screens/SharePlanScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SosScreen } from '../screens/SosScreen';
import { SunAndMoonScreen } from '../screens/SunAndMoonScreen';
import { TrackDetailScreen } from '../screens/TrackDetailScreen';
import { TripCheckScreen } from '../screens/TripCheckScreen';
import { TripDestinationScreen } from '../screens/TripDestinationScreen';
import { VerificationScreen } from '../screens/VerificationScreen';
import type { RootStackParameters } from './parameters';
import { SplitLayout } from './SplitLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParameters>();

export function RootStack(): ReactElement {
  const hasSeenIntroduction = useAppStore('settings', state => state.settings.hasSeenIntroduction);
  const isMotionReduced = useReducedMotion();
  const isWideLayout = useIsWideLayout();
  // In the wide layout the stack changes width at once, which a transition would expose.
  const isAnimated = !isMotionReduced && !isWideLayout;
  return (
    <Stack.Navigator
      layout={({ state, descriptors, children }) => (
        <SosBannerLayout isSosScreen={state.routes[state.index]?.name === 'Sos'}>
          <SplitLayout
            routes={state.routes}
            getNavigation={({ key }) => descriptors[key]?.navigation}
          >
            {children}
          </SplitLayout>
          <NoticeAnnouncer />
        </SosBannerLayout>
      )}
      screenOptions={{ headerShown: false, animation: isAnimated ? 'default' : 'none' }}
    >
      {hasSeenIntroduction ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="Introduction" component={IntroductionScreen} />
      )}
      <Stack.Screen name="SunAndMoon" component={SunAndMoonScreen} />
      <Stack.Screen name="ProjectPoint" component={ProjectPointScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="TrackDetail" component={TrackDetailScreen} />
      <Stack.Screen name="AreaEditor" component={AreaEditorScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="Plans" component={PlansScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="PlanMap" component={PlanMapScreen} />
      <Stack.Screen name="SharePlan" component={SharePlanScreen} />
      <Stack.Screen name="TripCheck" component={TripCheckScreen} />
      <Stack.Screen name="TripDestination" component={TripDestinationScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="Verification" component={VerificationScreen} />
      <Stack.Screen name="RouteBuilder" component={RouteBuilderScreen} />
      <Stack.Screen name="Charts" component={ChartsScreen} />
      {/* The back swipe would take drags from the left handles. */}
      <Stack.Screen
        name="ChartDownload"
        component={ChartDownloadScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="GpsSource" component={GpsSourceScreen} />

      {/* Modals are cards that slide up: a native iOS modal would cover the app-wide SOS banner. */}
      <Stack.Group screenOptions={{ animation: isAnimated ? 'slide_from_bottom' : 'none' }}>
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
        <Stack.Screen name="Sos" component={SosScreen} />
        <Stack.Screen name="PointForm" component={PointFormScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
