import { useMemo, type ReactElement } from 'react';
import type { RouteLeg } from '../../domain/routeLegs';
import { useTheme } from '../../hooks/useTheme';
import { createFeatureCollection, createLineFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createRouteLineLayers } from './routeLayers';

export function RouteLegsOverlay({
  id,
  legs,
}: {
  id: string;
  legs: readonly RouteLeg[];
}): ReactElement {
  const colors = useTheme().mapColors;
  const data = useMemo(
    () =>
      createFeatureCollection(
        legs.map(leg => createLineFeature(leg.geometry, { isDashed: leg.isFallback })),
      ),
    [legs],
  );
  const layers = useMemo(() => createRouteLineLayers(id, colors), [colors, id]);
  return <MapOverlay id={id} data={data} layers={layers} />;
}
