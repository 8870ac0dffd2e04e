import { createFramingTarget } from '../domain/mapCamera';
import type { Coordinate } from '../utils/geodesy';
import { useStores } from './useAppStore';

/** Returns a function that fits the main map to `coordinates`. */
export function useFrameCoordinates(): (coordinates: Coordinate[]) => void {
  const { map } = useStores();
  return coordinates => map.getState().moveCamera(createFramingTarget(coordinates));
}
