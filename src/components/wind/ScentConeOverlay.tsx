import { useMemo, type ReactElement } from 'react';
import { createScentCone } from '../../domain/wind';
import { useAppStore } from '../../hooks/useAppStore';
import { useStandOrPosition } from '../../hooks/useStandOrPosition';
import { useTheme } from '../../hooks/useTheme';
import type { OverlayLayer } from '../../interfaces/MapRenderer';
import { createFeatureCollection, createPolygonFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createCasedLineLayers } from '../map/overlayLayers';

export function ScentConeOverlay(): ReactElement {
  const { mapColors: colors } = useTheme();
  const direction = useAppStore('wind', state => state.wind?.direction);
  const origin = useStandOrPosition(direction !== undefined);
  const data = useMemo(
    () =>
      createFeatureCollection(
        origin && direction ? [createPolygonFeature(createScentCone(origin, direction))] : [],
      ),
    [direction, origin],
  );
  const layers = useMemo<OverlayLayer[]>(
    () => [
      {
        id: 'scent-cone-fill',
        type: 'fill',
        paint: { 'fill-color': colors.scent, 'fill-opacity': 0.35 },
      },
      ...createCasedLineLayers({ id: 'scent-cone', colors, color: colors.scent, widthPx: 1.5 }),
    ],
    [colors],
  );
  return <MapOverlay id="scent-cone" data={data} layers={layers} />;
}
