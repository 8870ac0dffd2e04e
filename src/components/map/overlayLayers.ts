import type { ColorSpecification, ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { OverlayLayer } from '../../interfaces/MapRenderer';
import type { MapColors } from '../../styles/colors';
import { LABEL_FONT } from '../../styles/map/labelFont';

interface LayerOptions {
  /** Unique on the map. Builders of several layers use it as a prefix. */
  id: string;
  colors: MapColors;
  filter?: ExpressionSpecification;
}

type LayerColor = ColorSpecification | ExpressionSpecification;

interface LineOptions extends LayerOptions {
  color: LayerColor;
  widthPx?: number;
  pattern?: 'solid' | 'dashed' | 'dotted';
}

interface DiscOptions extends LayerOptions {
  color: LayerColor;
  radiusPx: number;
}

interface LabelOptions extends LayerOptions {
  /** From the feature down to the top of the text. */
  offsetEm?: number;
  /** For labels that must never give way to others. */
  allowOverlap?: boolean;
}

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

/** A disc inside a light band and a dark casing. */
export function createDiscLayers({
  id,
  color,
  colors,
  radiusPx,
  filter,
}: DiscOptions): OverlayLayer[] {
  return [
    {
      ...identifyLayer(`${id}-casing`, filter),
      type: 'circle',
      paint: { 'circle-color': colors.casing, 'circle-radius': radiusPx + 3.5 },
    },
    {
      ...identifyLayer(`${id}-disc`, filter),
      type: 'circle',
      paint: {
        'circle-color': color,
        'circle-radius': radiusPx,
        'circle-stroke-color': colors.band,
        'circle-stroke-width': 2.25,
      },
    },
  ];
}

/** Each feature's `label` property on a dark pill. */
export function createLabelLayer({
  id,
  colors,
  offsetEm = 0.7,
  allowOverlap = false,
  filter,
}: LabelOptions): OverlayLayer {
  return {
    ...identifyLayer(id, filter),
    type: 'symbol',
    layout: {
      'text-field': ['get', 'label'],
      'text-font': [LABEL_FONT],
      'text-size': 12.5,
      'text-anchor': 'top',
      'text-offset': [0, offsetEm],
      'text-max-width': 14,
      'text-allow-overlap': allowOverlap,
      'icon-image': 'label',
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [2, 7, 3, 7],
      'icon-allow-overlap': allowOverlap,
    },
    // A halo in the text's color stands in for a bold face.
    paint: { 'text-color': colors.label, 'text-halo-color': colors.label, 'text-halo-width': 0.2 },
  };
}
