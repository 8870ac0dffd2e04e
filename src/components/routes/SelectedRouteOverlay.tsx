import { useMemo, type ReactElement } from 'react';
import { splitLegs } from '../../domain/routeLegs';
import { useSelectedRoute } from '../../hooks/useSelectedRoute';
import { RouteLegsOverlay } from './RouteLegsOverlay';
import { WaypointOverlay } from './WaypointOverlay';

export function SelectedRouteOverlay(): ReactElement {
  const route = useSelectedRoute();
  const legs = useMemo(() => (route ? splitLegs(route) : []), [route]);
  return (
    <>
      <RouteLegsOverlay id="selected-route" legs={legs} />
      <WaypointOverlay id="selected-route-waypoints" waypoints={route?.waypoints} />
    </>
  );
}
