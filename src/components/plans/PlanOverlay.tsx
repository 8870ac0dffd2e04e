import type { Feature } from 'geojson';
import { type ReactElement, useMemo } from 'react';
import { getAreaCenter } from '../../domain/area';
import type { Item } from '../../domain/item';
import { splitLegs } from '../../domain/routeLegs';
import { useTheme } from '../../hooks/useTheme';
import { createFeatureCollection, createPointFeature } from '../../utils/geoJson';
import { getVertex, interpolatePath, measurePath } from '../../utils/measuredPath';
import { AreaShapes } from '../areas/AreaShapes';
import { MapOverlay } from '../map/MapOverlay';
import { createCenteredLabelLayer, createLabelLayer } from '../map/overlayLayers';
import { PinsOverlay } from '../map/PinsOverlay';
import { RouteLegsOverlay } from '../routes/RouteLegsOverlay';

function createLabelFeatures({ kind, record }: Item): Feature[] {
  if (kind === 'route') {
    const path = measurePath(record.geometry);
    const midpoint = interpolatePath(path, getVertex(path, path.length - 1).alongM / 2);
    return [createPointFeature(midpoint, { label: record.name, isRoute: true })];
  }
  return kind === 'area' ? [createPointFeature(getAreaCenter(record), { label: record.name })] : [];
}

/** A plan's items, drawn as they will be on the main map, and each with its name. */
export function PlanOverlay({ items }: { items: Item[] }): ReactElement {
  const { mapColors: colors } = useTheme();
  const { areas, legs, points, labels } = useMemo(
    () => ({
      areas: items.flatMap(({ kind, record }) => (kind === 'area' ? [record] : [])),
      legs: items.flatMap(({ kind, record }) => (kind === 'route' ? splitLegs(record) : [])),
      points: items.flatMap(({ kind, record }) => (kind === 'point' ? [record] : [])),
      labels: createFeatureCollection(items.flatMap(createLabelFeatures)),
    }),
    [items],
  );
  const labelLayers = useMemo(
    () => [
      createCenteredLabelLayer({
        id: 'plan-area-labels',
        colors,
        filter: ['!', ['has', 'isRoute']],
      }),
      // Beside the line, so that the label hides no turn.
      createLabelLayer({
        id: 'plan-route-labels',
        colors,
        offsetEm: 1.1,
        anchors: ['bottom', 'top', 'left', 'right'],
        filter: ['has', 'isRoute'],
      }),
    ],
    [colors],
  );
  return (
    <>
      <AreaShapes areas={areas} />
      <RouteLegsOverlay id="plan-routes" legs={legs} />
      <MapOverlay id="plan-labels" data={labels} layers={labelLayers} />
      <PinsOverlay points={points} minLabelZoom={0} />
    </>
  );
}
