import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { LABEL_FONT } from './labelFont';

export const ROAD_PALETTES = {
  light: {
    land: '#F1F0E8',
    wood: '#D7E6CB',
    water: '#A5CDE6',
    building: '#DAD6CC',
    casing: '#B3AE9F',
    minorRoad: '#FFFFFF',
    majorRoad: '#FCE7A6',
    trail: '#86684A',
    boundary: '#9A8FAE',
    text: '#2F3B3B',
  },
  dark: {
    land: '#2B3638',
    wood: '#27402F',
    water: '#23536F',
    building: '#3A4648',
    casing: '#1A2224',
    minorRoad: '#5A6B6E',
    majorRoad: '#9A8F63',
    trail: '#A8927A',
    boundary: '#6F6885',
    text: '#C9D5D6',
  },
  night: {
    land: '#330504',
    wood: '#420806',
    water: '#000000',
    building: '#520C09',
    casing: '#000000',
    minorRoad: '#70130D',
    majorRoad: '#A31D15',
    trail: '#C4231A',
    boundary: '#70130D',
    text: '#FF5A48',
  },
};

const MINOR_CLASSES = ['minor', 'service', 'tertiary'];
const MAJOR_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'];

function matchClass(classes: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

/** `widthPx` is the width at zoom 14. */
function scaleWidth(widthPx: number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 6, widthPx / 6, 14, widthPx, 18, widthPx * 3];
}

/** Our style for vector tiles in the OpenMapTiles schema. */
export function createRoadLayers(
  source: string,
  palette: typeof ROAD_PALETTES.light,
): LayerSpecification[] {
  const createFill = (sourceLayer: string, color: string): FillLayerSpecification => ({
    id: `road-${sourceLayer}`,
    type: 'fill',
    source,
    'source-layer': sourceLayer,
    paint: { 'fill-color': color },
  });
  const createLine = (
    name: string,
    sourceLayer: string,
    filter: ExpressionSpecification,
    paint: LineLayerSpecification['paint'],
  ): LineLayerSpecification => ({
    id: `road-${name}`,
    type: 'line',
    source,
    'source-layer': sourceLayer,
    filter,
    layout: { 'line-join': 'round' },
    paint,
  });
  const createRoad = (
    name: string,
    classes: string[],
    color: string,
    widthPx: number,
  ): LineLayerSpecification =>
    createLine(name, 'transportation', matchClass(classes), {
      'line-color': color,
      'line-width': scaleWidth(widthPx),
    });
  const createLabel = (
    sourceLayer: string,
    layout: SymbolLayerSpecification['layout'],
  ): SymbolLayerSpecification => ({
    id: `road-${sourceLayer}`,
    type: 'symbol',
    source,
    'source-layer': sourceLayer,
    layout: {
      'text-field': ['coalesce', ['get', 'name:latin'], ['get', 'name'], ['get', 'ref'], ''],
      'text-font': [LABEL_FONT],
      'text-size': 12,
      ...layout,
    },
    paint: { 'text-color': palette.text, 'text-halo-color': palette.land, 'text-halo-width': 1.5 },
  });

  return [
    { ...createFill('landcover', palette.wood), filter: matchClass(['wood', 'grass', 'wetland']) },
    createFill('water', palette.water),
    createFill('building', palette.building),
    createLine('waterway', 'waterway', matchClass(['river', 'stream', 'canal']), {
      'line-color': palette.water,
      'line-width': scaleWidth(1.6),
    }),
    createLine('boundary', 'boundary', ['<=', ['get', 'admin_level'], 4], {
      'line-color': palette.boundary,
      'line-dasharray': [4, 2],
    }),
    createLine('trail', 'transportation', matchClass(['path', 'track']), {
      'line-color': palette.trail,
      'line-width': scaleWidth(1.3),
      'line-dasharray': [3, 2],
    }),
    createRoad('minor-casing', MINOR_CLASSES, palette.casing, 5),
    createRoad('major-casing', MAJOR_CLASSES, palette.casing, 8),
    createRoad('minor', MINOR_CLASSES, palette.minorRoad, 3.5),
    createRoad('major', MAJOR_CLASSES, palette.majorRoad, 6),
    createLabel('transportation_name', { 'symbol-placement': 'line' }),
    createLabel('water_name', {}),
    { ...createLabel('mountain_peak', {}), minzoom: 10 },
    createLabel('place', { 'text-size': 14 }),
  ];
}
