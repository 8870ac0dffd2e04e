import { clampBox, scaleBox } from '../utils/boundingBox';
import { getBoundingBox } from '../utils/geodesy';
import { useStores } from './useAppStore';
import { useOpenMap } from './useOpenMap';

/** The margin keeps the route's ends clear of the map's controls and scale. */
const VIEW_SCALE = 1.4;

/** The returned function selects a saved route and fits the main map to it. */
export function useShowRoute(): (routeId: string) => void {
  const { map, routes } = useStores();
  const openMap = useOpenMap();
  return id => {
    const route = routes.getState().loadRoute(id);
    if (route) {
      map.getState().setSelection({ kind: 'route', id });
      map
        .getState()
        .moveCamera({ bounds: clampBox(scaleBox(getBoundingBox(route.geometry), VIEW_SCALE)) });
      openMap();
    }
  };
}
