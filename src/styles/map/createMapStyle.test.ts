import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { readdirSync, readFileSync } from 'node:fs';
import { POINT_CATEGORIES } from '../../domain/point';
import { BASE_LAYERS } from '../../domain/settings';
import { createMapStyle, type ChartSource, type MapStyleOptions } from './createMapStyle';
import { LABEL_FONT } from './labelFont';

const CHART: ChartSource = {
  id: 'a',
  urlTemplate: 'file:///{z}/{x}/{y}',
  bbox: [-110.1, 44.9, -110, 45],
  minZoom: 10,
  maxZoom: 16,
  isComplete: true,
};
const OPTIONS: MapStyleOptions = {
  baseLayer: 'topo',
  themeName: 'light',
  tileSources: {
    topo: 'http://t/{z}',
    satellite: 'http://s/{z}',
    hybrid: 'http://h/{z}',
    road: 'http://r',
  },
  chartSources: [CHART],
  isOnline: true,
  isViewDownloaded: false,
};

function getLayerIds(options: Partial<MapStyleOptions>) {
  return createMapStyle({ ...OPTIONS, ...options })
    .layers.filter(layer => layer.layout?.visibility !== 'none')
    .map(layer => layer.id);
}

test.each(BASE_LAYERS)('the %s style is valid by day and by night', baseLayer => {
  expect(validateStyleMin(createMapStyle({ ...OPTIONS, baseLayer }))).toEqual([]);
  expect(validateStyleMin(createMapStyle({ ...OPTIONS, baseLayer, themeName: 'night' }))).toEqual(
    [],
  );
});

test('the network lies over unfinished regions and under complete ones', () => {
  const chartSources = [CHART, { ...CHART, id: 'b', isComplete: false }];
  expect(getLayerIds({ chartSources })).toEqual(['ground', 'chart-b', 'network-topo', 'chart-a']);
});

test('the more detailed of two regions is on top', () => {
  const chartSources = [CHART, { ...CHART, id: 'b', maxZoom: 13 }];
  expect(getLayerIds({ chartSources }).slice(-2)).toEqual(['chart-b', 'chart-a']);
});

test('the night tint covers every tile', () => {
  expect(getLayerIds({ themeName: 'night' }).at(-1)).toBe('night-tint');
});

test('the road map is not tinted at night', () => {
  expect(getLayerIds({ baseLayer: 'road', themeName: 'night' })).not.toContain('night-tint');
});

test('every glyph range is bundled', () => {
  expect(readdirSync(`src/assets/glyphs/${LABEL_FONT}`)).toHaveLength(256);
});

test.each(['day', 'day@2x', 'night', 'night@2x'])(
  'sprite %s has a pin for every category',
  name => {
    const imageNames = Object.keys(
      JSON.parse(readFileSync(`src/assets/sprites/${name}.json`, 'utf8')),
    );
    expect(imageNames).toEqual(
      expect.arrayContaining(POINT_CATEGORIES.map(category => `pin-${category}`)),
    );
  },
);
