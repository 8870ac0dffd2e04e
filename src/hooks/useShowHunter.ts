import type { Coordinate } from '../utils/geodesy';
import { useStores } from './useAppStore';
import { useOpenMap } from './useOpenMap';

/** Returns a function that opens the map on a buddy or an SOS, with its card. */
export function useShowHunter(): (
  kind: 'buddy' | 'sos',
  userId: string,
  position: Coordinate | null,
) => void {
  const { map } = useStores();
  const openMap = useOpenMap();
  return (kind, userId, position) => {
    map.getState().setSelection({ kind, id: userId });
    if (position) {
      map.getState().centerOn(position);
    }
    openMap();
  };
}
