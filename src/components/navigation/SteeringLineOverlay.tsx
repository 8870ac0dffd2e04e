import { useMemo, type ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import type { NavigationState } from '../../stores/navigationStore';
import { createFeatureCollection, createLineFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createCasedLineLayers } from '../map/overlayLayers';

function isOnPath({ guidance, session }: NavigationState): boolean {
  if (!session?.plan) {
    return false;
  }
  const { alongM, hasJoined } = session.progress;
  return hasJoined && alongM < session.plan.lengthM && guidance?.offRouteDistanceM === null;
}

/** The dashed line from the user to the target, while there is no path underfoot to follow. */
export function SteeringLineOverlay(): ReactElement {
  const colors = useTheme().mapColors;
  const fix = useAppStore('location', state => state.fix);
  const target = useAppStore('navigation', state =>
    isOnPath(state) ? undefined : state.guidance?.steeringTarget,
  );
  const start = target && fix;
  const data = useMemo(
    () => createFeatureCollection(start && target ? [createLineFeature([start, target])] : []),
    [start, target],
  );
  const layers = useMemo(
    () =>
      createCasedLineLayers({
        id: 'navigation-steering',
        colors,
        color: colors.route,
        widthPx: 3,
        pattern: 'dashed',
      }),
    [colors],
  );
  return <MapOverlay id="navigation-steering" data={data} layers={layers} />;
}
