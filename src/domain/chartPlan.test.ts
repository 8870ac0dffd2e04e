import { countTiles } from '../utils/tileMath';
import { findFittingBox, findFittingMaxZoom, findRefusal } from './chartPlan';
import type { ChartPlan } from './chartRegion';

const DEVICE = { isOnline: true, freeBytes: 32e9 };
const LARGE_PLAN: ChartPlan = {
  layer: 'topo',
  bbox: [-111, 44.5, -110, 45.5],
  minZoom: 10,
  maxZoom: 16,
};

test('a plan of over 20,000 tiles is refused', () => {
  expect(findRefusal(LARGE_PLAN, DEVICE)).toBe('tooManyTiles');
});

test('the suggested zoom is the highest that fits', () => {
  const maxZoom = findFittingMaxZoom(LARGE_PLAN)!;
  expect(findRefusal({ ...LARGE_PLAN, maxZoom }, DEVICE)).toBeNull();
  expect(findRefusal({ ...LARGE_PLAN, maxZoom: maxZoom + 1 }, DEVICE)).toBe('tooManyTiles');
});

test('no zoom fits the whole country, but the suggested area nearly fills the limit', () => {
  const plan: ChartPlan = { ...LARGE_PLAN, bbox: [-125, 20, -60, 55] };
  const tileCount = countTiles({ ...plan, bbox: findFittingBox(plan) });
  expect(findFittingMaxZoom(plan)).toBeUndefined();
  expect(tileCount).toBeGreaterThan(18_000);
  expect(tileCount).toBeLessThanOrEqual(20_000);
});

test.each([
  ['satellite', 'Anchorage', 61.2, -149.9, 'alaskaImagery'],
  ['satellite', 'Hyder', 55.92, -130.03, 'alaskaImagery'],
  ['satellite', 'Attu', 52.9, 172.9, 'alaskaImagery'],
  ['satellite', 'Hilo', 19.7, -155.1, null],
  ['topo', 'Anchorage', 61.2, -149.9, null],
] as const)('%s at %s (%p, %p) has the refusal %p', (layer, _, lat, lon, expected) => {
  expect(
    findRefusal({ ...LARGE_PLAN, layer, bbox: [lon, lat, lon + 0.01, lat + 0.01] }, DEVICE),
  ).toBe(expected);
});
