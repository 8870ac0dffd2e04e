import { useEffect } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { parseCoordinates } from '../domain/coordinateText/parseCoordinates';
import type { PointFormValues } from '../domain/pointForm';
import { getDistanceM, type Coordinate } from '../utils/geodesy';
import { useStores } from './useAppStore';
import { useIsWideLayout } from './useIsWideLayout';

/** A point this near the position is in view of a map that follows it. */
const MAX_FOLLOWED_DISTANCE_M = 25;

/** Shows the typed coordinates on the map beside the form. `initialCoordinate` is null in an edit. */
export function useDraftPointMarker(
  control: Control<PointFormValues>,
  initialCoordinate: Coordinate | null,
): void {
  const { location, map } = useStores();
  const coordinate = useIsWideLayout() ? initialCoordinate : null;
  const text = useWatch({ control, name: 'coordinates' });

  // The form narrows the map. Half-typed text can name any place, so typing does not move the camera.
  useEffect(() => {
    const { fix } = location.getState();
    const { centerOn, isFollowing } = map.getState();
    if (!coordinate) {
      return;
    }
    if (!isFollowing || !fix || getDistanceM(fix, coordinate) > MAX_FOLLOWED_DISTANCE_M) {
      centerOn(coordinate);
    }
  }, [coordinate, location, map]);

  useEffect(() => {
    const { setDraftCoordinate } = map.getState();
    const result = parseCoordinates(text);
    setDraftCoordinate(coordinate && !('error' in result) ? result : null);
    return () => setDraftCoordinate(null);
  }, [coordinate, map, text]);
}
