import { selectCurrentFix } from '../stores/locationStore';
import { useAppStore } from './useAppStore';

type LocationStatus =
  'undetermined' | 'denied' | 'servicesOff' | 'approximate' | 'searching' | 'ready';

export function useLocationStatus(): LocationStatus {
  const statuses = useAppStore('permissions', state => state.statuses);
  const areServicesOff = useAppStore('location', state => state.error === 'servicesOff');
  const hasCurrentFix = useAppStore('location', state => selectCurrentFix(state) !== null);
  if (statuses && statuses.location !== 'granted') {
    return statuses.areLocationServicesOff ? 'servicesOff' : statuses.location;
  }
  if (areServicesOff) {
    return 'servicesOff';
  }
  if (statuses && !statuses.isLocationPrecise) {
    return 'approximate';
  }
  return hasCurrentFix ? 'ready' : 'searching';
}

/** False disables Navigate, Record and sharing. */
export function useHasLocationPermission(): boolean {
  return useAppStore('permissions', state => state.statuses?.location === 'granted');
}
