import { useMemo, type ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { createFeatureCollection, createLineFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createCasedLineLayers } from '../map/overlayLayers';

/** The dashed line from the user to a direct target, or to a path that he is not on. */
export function SteeringLineOverlay(): ReactElement {
  const colors = useTheme().mapColors;
  const fix = useAppStore('location', state => state.fix);
  const target = useAppStore('navigation', ({ guidance, session }) => {
    const isOnPath =
      session?.plan?.kind !== 'direct' &&
      session?.progress.hasJoined &&
      guidance?.offRouteDistanceM === null;
    return isOnPath ? undefined : guidance?.steeringTarget;
  });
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
