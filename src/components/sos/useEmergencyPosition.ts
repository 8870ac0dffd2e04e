import type { SharedPosition } from '../../domain/buddies/member';
import { useAppStore } from '../../hooks/useAppStore';

/** The latest fix, or else the position of the hunter's own alert. */
export function useEmergencyPosition(): SharedPosition | null {
  const alertPosition = useAppStore('sos', state => state.ownAlert?.position ?? null);
  return useAppStore('location', state => state.fix) ?? alertPosition;
}
