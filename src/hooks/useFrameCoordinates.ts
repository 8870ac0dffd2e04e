import { clampBox, scaleBox } from '../utils/boundingBox';
import { type Coordinate, getBoundingBox } from '../utils/geodesy';
import { useStores } from './useAppStore';

/** The margin keeps the outermost coordinates clear of the map's controls and scale. */
const VIEW_SCALE = 1.5;

/** Returns a function that fits the main map to `coordinates`. */
export function useFrameCoordinates(): (coordinates: Coordinate[]) => void {
  const { map } = useStores();
  return coordinates =>
    map
      .getState()
      .moveCamera({ bounds: clampBox(scaleBox(getBoundingBox(coordinates), VIEW_SCALE)) });
}
