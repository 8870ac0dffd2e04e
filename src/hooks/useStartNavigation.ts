import { FIELD_ZOOM } from '../domain/mapCamera';
import type { NavigationTarget } from '../domain/navigationSession';
import { useStores } from './useAppStore';
import { useHasLocationPermission } from './useLocationStatus';
import { useOpenMap } from './useOpenMap';
import { useSubscriberGate } from './useSubscriberGate';

interface NavigationStarter {
  /** False without the location permission: disable the control. */
  canNavigate: boolean;
  /** Opens the paywall first for a free user, except for an SOS or an overdue buddy. */
  startNavigation(target: NavigationTarget): void;
}

export function useStartNavigation(): NavigationStarter {
  const { map, navigation, overdue } = useStores();
  const canNavigate = useHasLocationPermission();
  const runAsSubscriber = useSubscriberGate();
  const openMap = useOpenMap();

  function showNavigation(target: NavigationTarget): void {
    navigation.getState().startNavigation(target);
    map.getState().setSelection(null);
    map.getState().startFollowing(FIELD_ZOOM);
    openMap();
  }

  return {
    canNavigate,
    startNavigation(target) {
      const isOverdue = overdue.getState().hunters.some(({ userId }) => userId === target.id);
      if (target.type === 'sos' || isOverdue) {
        showNavigation(target);
      } else {
        runAsSubscriber(() => showNavigation(target));
      }
    },
  };
}
