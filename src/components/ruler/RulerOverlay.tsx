import { useMemo, type ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import {
  createFeatureCollection,
  createLineFeature,
  createPointFeature,
} from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createCasedLineLayers, createDiscLayers } from '../map/overlayLayers';

export function RulerOverlay(): ReactElement {
  const colors = useTheme().mapColors;
  const vertices = useAppStore('ruler', state => state.vertices);
  const data = useMemo(
    () =>
      createFeatureCollection([
        ...(vertices.length > 1 ? [createLineFeature(vertices)] : []),
        ...vertices.map(vertex => createPointFeature(vertex)),
      ]),
    [vertices],
  );
  const layers = useMemo(
    () => [
      ...createCasedLineLayers({
        id: 'ruler',
        colors,
        color: colors.ruler,
        widthPx: 3,
        pattern: 'dashed',
      }),
      ...createDiscLayers({
        id: 'ruler-vertex',
        colors,
        color: colors.casing,
        radiusPx: 2.5,
        filter: ['==', ['geometry-type'], 'Point'],
      }),
    ],
    [colors],
  );
  return <MapOverlay id="ruler" data={data} layers={layers} />;
}
