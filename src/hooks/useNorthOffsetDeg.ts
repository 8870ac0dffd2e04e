import { useAppStore } from './useAppStore';

/** A true bearing is the one that the user sees or types plus this. */
export function useNorthOffsetDeg(): number {
  const isMagnetic = useAppStore('settings', state => state.settings.northReference === 'magnetic');
  return useAppStore('compass', state => (isMagnetic ? state.declinationDeg : 0));
}
