import type { Area } from '../domain/area';
import { createFramingTarget } from '../domain/mapCamera';
import { useStores } from './useAppStore';
import { useOpenMap } from './useOpenMap';

/** Returns a function that frames an area on the main map and opens its card. */
export function useShowArea(): (area: Area) => void {
  const { map } = useStores();
  const openMap = useOpenMap();
  return area => {
    map.getState().setSelection({ kind: 'area', id: area.id });
    map.getState().moveCamera(createFramingTarget(area.rings.flatMap(ring => ring.vertices)));
    openMap();
  };
}
