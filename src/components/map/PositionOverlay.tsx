import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo, type ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useHeadingDeg } from '../../hooks/useHeadingDeg';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { useTheme } from '../../hooks/useTheme';
import type { OverlayLayer } from '../../interfaces/MapRenderer';
import type { MapColors } from '../../styles/colors';
import { createCircleFeature } from '../../utils/circleFeature';
import { createFeatureCollection, createPointFeature } from '../../utils/geoJson';
import { MapOverlay } from './MapOverlay';
import { createDiscLayers } from './overlayLayers';

const IS_CIRCLE: ExpressionSpecification = ['==', ['geometry-type'], 'Polygon'];
const IS_DOT: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];

function createPositionLayers(colors: MapColors, isCurrent: boolean): OverlayLayer[] {
  const color = isCurrent ? colors.position : colors.staleBuddy;
  return [
    {
      id: 'position-accuracy',
      type: 'fill',
      filter: IS_CIRCLE,
      paint: { 'fill-color': color, 'fill-opacity': 0.2 },
    },
    {
      id: 'position-accuracy-edge',
      type: 'line',
      filter: IS_CIRCLE,
      paint: { 'line-color': color, 'line-opacity': 0.6 },
    },
    {
      id: 'position-heading',
      type: 'symbol',
      filter: ['has', 'headingDeg'],
      layout: {
        'icon-image': isCurrent ? 'heading' : 'heading-stale',
        'icon-rotate': ['get', 'headingDeg'],
        'icon-rotation-alignment': 'map',
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
    ...createDiscLayers({ id: 'position', color, colors, radiusPx: 7.5, filter: IS_DOT }),
  ];
}

export function PositionOverlay(): ReactElement {
  const fix = useAppStore('location', state => state.fix);
  const headingDeg = useHeadingDeg();
  const isCurrent = useLocationStatus() === 'ready';
  const { mapColors } = useTheme();
  const layers = useMemo(() => createPositionLayers(mapColors, isCurrent), [mapColors, isCurrent]);
  const circles = useMemo(
    () => (fix?.accuracyM ? [createCircleFeature(fix, fix.accuracyM)] : []),
    [fix],
  );
  const data = useMemo(() => {
    const properties = headingDeg === null ? {} : { headingDeg };
    return createFeatureCollection(fix ? [createPointFeature(fix, properties), ...circles] : []);
  }, [circles, fix, headingDeg]);
  return <MapOverlay id="position" data={data} layers={layers} />;
}
