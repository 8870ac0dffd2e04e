import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { OverlayLayer } from '../../interfaces/MapRenderer';
import type { MapColors } from '../../styles/colors';
import { LABEL_FONT } from '../../styles/map/labelFont';
import { assignTier } from '../../styles/map/overlayTiers';
import { createCasedLineLayers, createDiscLayers, createLabelLayer } from '../map/overlayLayers';

/** A disc under the position dot grows, so that its text fits above or below the dot. */
const HAS_TEXT_SHIFT: ExpressionSpecification = ['has', 'textShift'];
const BUDDY_RADIUS_PX: ExpressionSpecification = ['case', HAS_TEXT_SHIFT, 28, 16];
const SOS_RADIUS_PX: ExpressionSpecification = ['case', HAS_TEXT_SHIFT, 32, 21];
const TEXT_SHIFT_EM = 1.45;
const HAS_DISC: ExpressionSpecification = ['any', ['has', 'hasDisc'], HAS_TEXT_SHIFT];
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
      'text-offset': [
        'match',
        ['to-string', ['get', 'textShift']],
        'up',
        ['literal', [0, -TEXT_SHIFT_EM]],
        'down',
        ['literal', [0, TEXT_SHIFT_EM]],
        ['literal', [0, 0]],
      ],
      'text-allow-overlap': true,
    },
    // A halo in the text's color stands in for a bold face.
    paint: { 'text-color': color, 'text-halo-color': color, 'text-halo-width': 0.35 },
  };
}

/** Draws the features of `createBuddyFeatures`. */
export function createBuddyLayers(colors: MapColors): OverlayLayer[] {
  const contentColor: ExpressionSpecification = ['case', IS_STALE, colors.band, colors.casing];
  return [
    createLabelLayer({
      id: 'buddies-label',
      colors,
      offsetEm: ['case', ['has', 'hasLargeDisc'], 3.2, 2.2],
      allowOverlap: true,
      filter: ['has', 'label'],
    }),
    ...createDiscLayers({
      id: 'buddies',
      colors,
      color: colors.staleBuddy,
      radiusPx: BUDDY_RADIUS_PX,
      filter: HAS_DISC,
    }),
    // Within a cluster, a stale disc never covers a current one.
    {
      id: 'buddies-current-disc',
      type: 'circle',
      filter: ['all', HAS_DISC, ['!', IS_STALE]],
      paint: { 'circle-color': colors.buddy, 'circle-radius': BUDDY_RADIUS_PX },
    },
    {
      id: 'buddies-dot',
      type: 'circle',
      filter: ['==', ['get', 'hasDot'], true],
      paint: { 'circle-color': contentColor, 'circle-radius': 2.5 },
    },
    createDiscTextLayer('buddies-initials', ['get', 'initials'], contentColor, ['has', 'initials']),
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
    assignTier('shape', {
      id: 'sos-halo',
      type: 'circle',
      filter: IS_POINT,
      paint: { 'circle-color': colors.sos, 'circle-opacity': 0.35, 'circle-radius': 54 },
    }),
    ...createDiscLayers({
      id: 'sos',
      colors,
      color: colors.sos,
      radiusPx: SOS_RADIUS_PX,
      filter: IS_POINT,
    }),
    createDiscTextLayer('sos-text', ['get', 'title'], textColor, IS_POINT),
    createLabelLayer({
      id: 'sos-label',
      colors,
      offsetEm: ['case', HAS_TEXT_SHIFT, 3.5, 2.6],
      allowOverlap: true,
      filter: IS_POINT,
    }),
  ];
}
