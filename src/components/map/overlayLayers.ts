import type { ColorSpecification, ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { OverlayLayer } from '../../interfaces/MapRenderer';
import type { MapColors } from '../../styles/colors';
import { LABEL_FONT } from '../../styles/map/labelFont';
import { assignTier } from '../../styles/map/overlayTiers';

interface LayerOptions {
  /** Unique on the map. Builders of several layers use it as a prefix. */
  id: string;
  colors: MapColors;
  filter?: ExpressionSpecification;
}

type LayerNumber = number | ExpressionSpecification;
type LayerColor = ColorSpecification | ExpressionSpecification;

interface LineOptions extends LayerOptions {
  color: LayerColor;
  widthPx?: number;
  pattern?: 'solid' | 'dashed' | 'dotted';
}

interface DiscOptions extends LayerOptions {
  color: LayerColor;
  radiusPx: LayerNumber;
}

type LabelAnchor = 'center' | 'top' | 'bottom' | 'left' | 'right' | 'top-left' | 'top-right';

interface LabelOptions extends LayerOptions {
  /** From the feature to the nearest edge of the text. */
  offsetEm?: LayerNumber;
  /** The sides of the text that may face the feature. The first that causes no collision is used. */
  anchors?: LabelAnchor[];
  /** Draws the label at its first anchor when all of them collide, instead of hiding it. */
  allowOverlap?: boolean;
}

const SIDE_ANCHORS: LabelAnchor[] = ['top', 'bottom', 'left', 'right'];
const COLLISION_BOX_IMAGE_SIZE_PX = 10;

/** In line widths. */
const DASH_ARRAYS = { dashed: [2, 1.5], dotted: [0.01, 2] };

/** maplibre-gl rejects a `filter` key whose value is undefined. */
function identifyLayer(
  id: string,
  filter?: ExpressionSpecification,
): { id: string; filter?: ExpressionSpecification } {
  return filter ? { id, filter } : { id };
}

/** A line with a dark casing, which reads on imagery and on topo. */
export function createCasedLineLayers({
  id,
  color,
  colors,
  widthPx = 4,
  pattern = 'solid',
  filter,
}: LineOptions): OverlayLayer[] {
  return [
    {
      ...identifyLayer(`${id}-casing`, filter),
      type: 'line',
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint: { 'line-color': colors.casing, 'line-width': widthPx + 3 },
    },
    {
      ...identifyLayer(`${id}-line`, filter),
      type: 'line',
      layout: { 'line-join': 'round', 'line-cap': pattern === 'dashed' ? 'butt' : 'round' },
      paint: {
        'line-color': color,
        'line-width': widthPx,
        ...(pattern !== 'solid' && { 'line-dasharray': DASH_ARRAYS[pattern] }),
      },
    },
  ];
}

/** A disc inside a light band and a dark casing, which labels avoid. Overlapping discs share one outline. */
export function createDiscLayers({
  id,
  color,
  colors,
  radiusPx,
  filter,
}: DiscOptions): OverlayLayer[] {
  const createCircleLayer = (suffix: string, fill: LayerColor, outsetPx: number): OverlayLayer => ({
    ...identifyLayer(`${id}-${suffix}`, filter),
    type: 'circle',
    paint: { 'circle-color': fill, 'circle-radius': ['+', radiusPx, outsetPx] },
  });
  return [
    assignTier('obstacle', {
      ...identifyLayer(`${id}-collision-box`, filter),
      type: 'symbol',
      layout: {
        'icon-image': 'collision-box',
        'icon-size': ['*', radiusPx, 2 / COLLISION_BOX_IMAGE_SIZE_PX],
        'icon-allow-overlap': true,
      },
    }),
    createCircleLayer('casing', colors.casing, 3.5),
    createCircleLayer('band', colors.band, 2.25),
    createCircleLayer('disc', color, 0),
  ];
}

/** Each feature's `label` property on a dark pill. */
export function createLabelLayer({
  id,
  colors,
  offsetEm = 0,
  anchors = SIDE_ANCHORS,
  allowOverlap = false,
  filter,
}: LabelOptions): OverlayLayer {
  return assignTier('label', {
    ...identifyLayer(id, filter),
    type: 'symbol',
    layout: {
      'text-field': ['get', 'label'],
      'text-font': [LABEL_FONT],
      'text-size': 12.5,
      'text-variable-anchor': anchors,
      'text-radial-offset': offsetEm,
      'text-max-width': 14,
      'text-allow-overlap': allowOverlap,
      'icon-image': 'label',
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [2, 7, 3, 7],
      'icon-allow-overlap': allowOverlap,
    },
    // A halo in the text's color stands in for a bold face.
    paint: { 'text-color': colors.label, 'text-halo-color': colors.label, 'text-halo-width': 0.2 },
  });
}

/** The label of a line or an area. It moves aside when a marker occupies its position. */
export function createCenteredLabelLayer(options: LayerOptions): OverlayLayer {
  return createLabelLayer({ ...options, anchors: ['center', ...SIDE_ANCHORS], offsetEm: 2.2 });
}
