import type { Feature } from 'geojson';
import { type ReactElement, useMemo } from 'react';
import { type Area, MIN_RING_VERTEX_COUNT } from '../../domain/area';
import { useTheme } from '../../hooks/useTheme';
import type { MapOverlayProps, OverlayLayer } from '../../interfaces/MapRenderer';
import {
  createFeatureCollection,
  createLineFeature,
  createPolygonFeature,
} from '../../utils/geoJson';
import { closeRing, type Ring } from '../../utils/polygon';
import { MapOverlay } from '../map/MapOverlay';
import { createCasedLineLayers } from '../map/overlayLayers';

type AreaShape = Pick<Area, 'id' | 'rings'>;

function createFillFeatures({ rings }: AreaShape): Feature[] {
  const polygons: { boundary: Ring; holes: Ring[] }[] = [];
  for (const { vertices, isHole } of rings.filter(
    ring => ring.vertices.length >= MIN_RING_VERTEX_COUNT,
  )) {
    if (isHole) {
      polygons.at(-1)?.holes.push(vertices);
    } else {
      polygons.push({ boundary: vertices, holes: [] });
    }
  }
  return polygons.map(({ boundary, holes }) => createPolygonFeature(boundary, {}, holes));
}

function createOutlineFeatures({ id, rings }: AreaShape): Feature[] {
  return rings
    .filter(ring => ring.vertices.length > 1)
    .map(ring => createLineFeature(closeRing(ring.vertices), { id }));
}

interface Props {
  areas: AreaShape[];
  /** Only the outline takes presses: a lease can fill the screen, where a press closes the open card. */
  onOutlinePress?: MapOverlayProps['onFeaturePress'];
}

export function AreaShapes({ areas, onOutlinePress }: Props): ReactElement {
  const colors = useTheme().mapColors;
  const fills = useMemo(() => createFeatureCollection(areas.flatMap(createFillFeatures)), [areas]);
  const outlines = useMemo(
    () => createFeatureCollection(areas.flatMap(createOutlineFeatures)),
    [areas],
  );
  const fillLayers = useMemo<OverlayLayer[]>(
    () => [
      {
        id: 'area-fills',
        type: 'fill',
        paint: { 'fill-color': colors.area, 'fill-opacity': 0.18 },
      },
    ],
    [colors],
  );
  const outlineLayers = useMemo(
    () =>
      createCasedLineLayers({
        id: 'area-outlines',
        color: colors.band,
        colors,
        widthPx: 2,
        pattern: 'dashed',
      }),
    [colors],
  );
  return (
    <>
      <MapOverlay id="area-fills" data={fills} layers={fillLayers} />
      <MapOverlay
        id="area-outlines"
        data={outlines}
        layers={outlineLayers}
        onFeaturePress={onOutlinePress}
      />
    </>
  );
}
