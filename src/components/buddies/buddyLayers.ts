import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { OverlayLayer } from '../../interfaces/MapRenderer';
import type { MapColors } from '../../styles/colors';
import { LABEL_FONT } from '../../styles/map/labelFont';
import { createCasedLineLayers, createDiscLayers, createLabelLayer } from '../map/overlayLayers';

const IS_CLUSTER: ExpressionSpecification = ['has', 'point_count'];
const IS_BUDDY: ExpressionSpecification = ['!', IS_CLUSTER];
const IS_STALE: ExpressionSpecification = ['==', ['get', 'isStale'], true];
const IS_POINT: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];

function createDiscTextLayer(
  id: string,
  text: string | ExpressionSpecification,
  color: string | ExpressionSpecification,
  filter: ExpressionSpecification,
): OverlayLayer {
  return {
    id,
    filter,
    type: 'symbol',
    layout: {
      'text-field': text,
      'text-font': [LABEL_FONT],
      'text-size': 13,
      'text-allow-overlap': true,
    },
    // A halo in the text's color stands in for a bold face.
    paint: { 'text-color': color, 'text-halo-color': color, 'text-halo-width': 0.35 },
  };
}

export function createBuddyLayers(colors: MapColors): OverlayLayer[] {
  const clusterText: ExpressionSpecification = ['concat', '×', ['get', 'point_count']];
  // The hunter's own marker often covers the middle of a cluster, so the count goes below it too.
  const clusterLabel = createLabelLayer({
    id: 'buddies-cluster-label',
    colors,
    offsetEm: 2.2,
    allowOverlap: true,
    filter: IS_CLUSTER,
  });
  return [
    ...createDiscLayers({
      id: 'buddies-cluster',
      colors,
      color: colors.buddy,
      radiusPx: 20,
      filter: IS_CLUSTER,
    }),
    createDiscTextLayer('buddies-count', clusterText, colors.casing, IS_CLUSTER),
    {
      ...clusterLabel,
      layout: { ...clusterLabel.layout, 'text-field': clusterText },
    } as OverlayLayer,
    createLabelLayer({
      id: 'buddies-label',
      colors,
      offsetEm: 1.9,
      allowOverlap: true,
      filter: IS_BUDDY,
    }),
    ...createDiscLayers({
      id: 'buddies',
      colors,
      color: ['case', IS_STALE, colors.staleBuddy, colors.buddy],
      radiusPx: 16,
      filter: IS_BUDDY,
    }),
    createDiscTextLayer(
      'buddies-initials',
      ['get', 'initials'],
      ['case', IS_STALE, colors.band, colors.casing],
      IS_BUDDY,
    ),
  ];
}

export function createSosLayers(colors: MapColors): OverlayLayer[] {
  // At night the disc and the band are the same red.
  const textColor = colors.sos === colors.band ? colors.casing : colors.band;
  return [
    ...createCasedLineLayers({
      id: 'sos-bearing',
      colors,
      color: colors.band,
      widthPx: 3,
      pattern: 'dashed',
      filter: ['!', IS_POINT],
    }),
    {
      id: 'sos-halo',
      type: 'circle',
      filter: IS_POINT,
      paint: { 'circle-color': colors.sos, 'circle-opacity': 0.35, 'circle-radius': 54 },
    },
    ...createDiscLayers({ id: 'sos', colors, color: colors.sos, radiusPx: 21, filter: IS_POINT }),
    createDiscTextLayer('sos-text', ['get', 'title'], textColor, IS_POINT),
    createLabelLayer({
      id: 'sos-label',
      colors,
      offsetEm: 2.3,
      allowOverlap: true,
      filter: IS_POINT,
    }),
  ];
}
