import type { MapSelection } from '../domain/mapSelection';
import type { Coordinate } from '../utils/geodesy';
import { useStores } from './useAppStore';
import { useOpenMap } from './useOpenMap';

/** Returns a function that centers the main map on `coordinate` and opens the card of `selection`. */
export function useShowOnMap(): (selection: MapSelection, coordinate: Coordinate | null) => void {
  const { map } = useStores();
  const openMap = useOpenMap();
  return (selection, coordinate) => {
    map.getState().setSelection(selection);
    if (coordinate) {
      map.getState().centerOn(coordinate);
    }
    openMap();
  };
}
