import type {
  LayerSpecification,
  RasterSourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { BaseLayer } from '../../domain/settings';
import type { TileSources } from '../../interfaces/AppConfig';
import type { BoundingBox } from '../../utils/geodesy';
import { createAnchorLayer } from './overlayTiers';
import { createRoadLayers, ROAD_PALETTES } from './roadLayers';

/** One region's tiles on disk. */
export interface ChartSource {
  id: string;
  urlTemplate: string;
  bbox: BoundingBox;
  minZoom: number;
  maxZoom: number;
  isComplete: boolean;
}

export interface MapStyleOptions {
  baseLayer: BaseLayer;
  themeName: 'light' | 'dark' | 'night';
  tileSources: TileSources;
  chartSources: ChartSource[];
  isOnline: boolean;
  /** Whether downloaded tiles fill the view. MapLibre would load the network's even beneath them. */
  isViewDownloaded: boolean;
}

const LAST_NETWORK_ZOOM = 16;

/** Dimming and tinting would wash out thin lines. More contrast would turn dark canopy black. */
const NIGHT_TOPO_PAINT = {
  'raster-saturation': -1,
  'raster-brightness-max': 0.4,
  'raster-contrast': 0.3,
};
/** Imagery is darker than topo, so it is dimmed less. */
const NIGHT_IMAGERY_PAINT = { ...NIGHT_TOPO_PAINT, 'raster-brightness-max': 0.5 };
export const NIGHT_TINT = { color: '#600000', opacity: 0.5 };
const NIGHT_TINT_LAYER: LayerSpecification = {
  id: 'night-tint',
  type: 'background',
  paint: { 'background-color': NIGHT_TINT.color, 'background-opacity': NIGHT_TINT.opacity },
};
const NOT_DOWNLOADED_LAYER: LayerSpecification = {
  id: 'not-downloaded',
  type: 'background',
  paint: { 'background-pattern': 'not-downloaded' },
};

function createRasterSource(urlTemplate: string, maxzoom: number): RasterSourceSpecification {
  return { type: 'raster', tiles: [urlTemplate], tileSize: 256, maxzoom };
}

/** From the bottom: ground, unfinished regions, network, complete regions, night tint, overlays. */
export function createMapStyle(options: MapStyleOptions): StyleSpecification {
  const { baseLayer, themeName, tileSources, isOnline, isViewDownloaded } = options;
  const isNight = themeName === 'night';
  const palette = ROAD_PALETTES[themeName];
  // The road map, which is drawn only online, has night colors of its own.
  const isTinted = isNight && !(baseLayer === 'road' && isOnline);
  const sources: StyleSpecification['sources'] = {};
  const layers: LayerSpecification[] = [
    { id: 'ground', type: 'background', paint: { 'background-color': palette.land } },
    ...(isOnline ? [] : [NOT_DOWNLOADED_LAYER]),
    createAnchorLayer('underlay'),
  ];

  function addRaster(id: string, source: RasterSourceSpecification): void {
    const nightPaint = baseLayer === 'topo' ? NIGHT_TOPO_PAINT : NIGHT_IMAGERY_PAINT;
    sources[id] = source;
    layers.push({ id, type: 'raster', source: id, paint: isNight ? nightPaint : {} });
  }

  function addChart({ id, urlTemplate, bbox, minZoom, maxZoom }: ChartSource): void {
    const source = createRasterSource(urlTemplate, maxZoom);
    addRaster(`chart-${id}`, { ...source, bounds: bbox, minzoom: minZoom });
  }

  function addNetwork(): void {
    if (baseLayer === 'road') {
      sources['network-road'] = { type: 'vector', url: tileSources.road };
      layers.push(...createRoadLayers('network-road', palette));
    } else {
      // An ID for each layer, so that no tile of the previous layer lingers.
      const source = createRasterSource(tileSources[baseLayer], LAST_NETWORK_ZOOM);
      addRaster(`network-${baseLayer}`, source);
    }
  }

  // Where regions overlap, the more detailed one is on top.
  const charts = [...options.chartSources].sort((a, b) => a.maxZoom - b.maxZoom);
  charts.filter(chart => !chart.isComplete).forEach(addChart);
  if (isOnline && !isViewDownloaded) {
    addNetwork();
  }
  charts.filter(chart => chart.isComplete).forEach(addChart);

  return {
    version: 8,
    glyphs: 'asset://glyphs/{fontstack}/{range}.pbf',
    sprite: `asset://sprites/${isNight ? 'night' : 'day'}`,
    sources,
    layers: [
      ...layers,
      ...(isTinted ? [NIGHT_TINT_LAYER] : []),
      ...(['shape', 'label', 'obstacle', 'marker'] as const).map(createAnchorLayer),
    ],
  };
}
