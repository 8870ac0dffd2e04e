import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { FixName } from '../../domain/trip/outcomes';
import { suggestDownload, type TripCoverage } from '../../domain/trip/tripCoverage';
import { useStores } from '../../hooks/useAppStore';
import { useOpenChartDownload } from '../../hooks/useOpenChartDownload';
import { useRequestCode } from '../../hooks/useRequestCode';
import { useServices } from '../../hooks/useServices';

/** Starting to share has a button of its own, with the safety notice. */
export type Fixes = Record<Exclude<FixName, 'startSharing'>, () => void | Promise<void>>;

export function useFixes(coverage: TripCoverage, checkAgain: () => void): Fixes {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { account, charts, notices, permissions, settings, sharing, trip } = useStores();
  const openChartDownload = useOpenChartDownload();
  const requestCode = useRequestCode();
  const { requestPermission } = permissions.getState();
  const { showNotice } = notices.getState();

  return {
    checkAgain,
    downloadChart: () => openChartDownload(suggestDownload(coverage.uncoveredItems)),
    async resumeChart() {
      const region = coverage.incompleteRegion;
      const result = region && (await charts.getState().resumeDownload(region.id));
      if (result !== 'started') {
        showNotice(t(result === 'lowStorage' ? 'trip.resumeLowStorage' : 'trip.resumeOffline'));
      }
    },
    openCharts: () => navigation.navigate('Charts'),
    subscribe: () => navigation.navigate('Paywall'),
    async scheduleReminder() {
      await requestPermission('notifications');
      if (permissions.getState().statuses?.notifications === 'granted') {
        await trip.getState().scheduleRenewalReminder();
      } else {
        showNotice(t('trip.reminder.notAllowed'));
      }
    },
    openSettings: () => services.permissions.openSystemSettings(),
    requestLocation: () => requestPermission('location'),
    async requestBackgroundLocation() {
      // Both systems grant background access only on top of foreground access.
      if (permissions.getState().statuses?.location !== 'granted') {
        await requestPermission('location');
      }
      await requestPermission('backgroundLocation');
    },
    requestNotifications: () => requestPermission('notifications'),
    enableBackgroundTracking: () =>
      void settings.getState().updateSettings({ backgroundTracking: true }),
    signIn: () => navigation.navigate('SignIn'),
    confirmEmail: () => requestCode(account.getState().user?.email ?? '', 'confirmEmail'),
    unhide: () => sharing.getState().setHidden(false),
    openBuddies: () => navigation.navigate('Tabs', { screen: 'Buddies' }, { pop: true }),
  };
}
