import { useStores } from './useAppStore';
import { useFrameCoordinates } from './useFrameCoordinates';
import { useOpenMap } from './useOpenMap';

/** The returned function selects a saved route and fits the main map to it. */
export function useShowRoute(): (routeId: string) => void {
  const { map, routes } = useStores();
  const openMap = useOpenMap();
  const frameCoordinates = useFrameCoordinates();
  return id => {
    const route = routes.getState().loadRoute(id);
    if (route) {
      map.getState().setSelection({ kind: 'route', id });
      frameCoordinates(route.geometry);
      openMap();
    }
  };
}
