import type { Feature } from 'geojson';
import { type ReactElement, useMemo } from 'react';
import type { Item } from '../../domain/item';
import { useTheme } from '../../hooks/useTheme';
import {
  createFeatureCollection,
  createLineFeature,
  createPointFeature,
} from '../../utils/geoJson';
import { closeRing } from '../../utils/polygon';
import { MapOverlay } from '../map/MapOverlay';
import { createCasedLineLayers, createDiscLayers, createLabelLayer } from '../map/overlayLayers';

function createFeatures({ kind, record }: Item): Feature[] {
  switch (kind) {
    case 'point':
      return [createPointFeature(record, { kind, label: record.name })];
    case 'route':
      return [createLineFeature(record.geometry, { kind })];
    case 'area':
      return record.rings.map(({ vertices }) => createLineFeature(closeRing(vertices), { kind }));
    case 'track':
      return [];
  }
}

export function PlanOverlay({ items }: { items: Item[] }): ReactElement {
  const { mapColors: colors } = useTheme();
  const data = useMemo(() => createFeatureCollection(items.flatMap(createFeatures)), [items]);
  const layers = useMemo(() => {
    const getOptions = (kind: Item['kind']): Parameters<typeof createLabelLayer>[0] => ({
      id: `plan-${kind}`,
      colors,
      filter: ['==', ['get', 'kind'], kind],
    });
    return [
      ...createCasedLineLayers({
        ...getOptions('area'),
        color: colors.band,
        widthPx: 2,
        pattern: 'dashed',
      }),
      ...createCasedLineLayers({ ...getOptions('route'), color: colors.route }),
      ...createDiscLayers({ ...getOptions('point'), color: colors.route, radiusPx: 6 }),
      createLabelLayer({ ...getOptions('point'), offsetEm: 1.1 }),
    ];
  }, [colors]);
  return <MapOverlay id="plan" data={data} layers={layers} />;
}
