import { useMemo, type ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import type { OverlayLayer } from '../../interfaces/MapRenderer';
import type { MapColors } from '../../styles/colors';
import { assignTier } from '../../styles/map/overlayTiers';
import { createFeatureCollection, createPointFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';

/** From a pin's tip to the center of its head. */
const PIN_HEAD_OFFSET_PX = 24;

function createLayers(colors: MapColors): OverlayLayer[] {
  return [
    assignTier('shape', {
      id: 'selected-point-halo',
      type: 'circle',
      paint: {
        'circle-radius': 26,
        'circle-translate': [0, -PIN_HEAD_OFFSET_PX],
        'circle-translate-anchor': 'viewport',
        'circle-color': colors.route,
        'circle-opacity': 0.6,
        'circle-stroke-color': colors.casing,
        'circle-stroke-width': 1.5,
      },
    }),
  ];
}

/** A halo behind the pin whose card is open. */
export function SelectedPointOverlay(): ReactElement {
  const colors = useTheme().mapColors;
  const points = useAppStore('points', state => state.points);
  const selectedId = useAppStore('map', ({ selection }) =>
    selection?.kind === 'point' ? selection.id : null,
  );
  const layers = useMemo(() => createLayers(colors), [colors]);
  const data = useMemo(() => {
    const point = points.find(({ id }) => id === selectedId);
    return createFeatureCollection(point ? [createPointFeature(point, { id: point.id })] : []);
  }, [points, selectedId]);
  return <MapOverlay id="selected-point" data={data} layers={layers} />;
}
