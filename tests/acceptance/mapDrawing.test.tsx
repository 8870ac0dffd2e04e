import { validateStyleMin, type StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { screen } from '@testing-library/react-native';
import type { Polygon } from 'geojson';
import type { FakeMap } from '../../dev/map/FakeMap';
import { insertOverlayLayers } from '../../src/styles/map/overlayTiers';
import { getDistanceM } from '../../src/utils/geodesy';
import { fromLonLat } from '../../src/utils/geoJson';
import { ORIGIN } from '../support/records';
import { launchApp, pressButton, pressByRole, runAndSettle } from '../support/renderApp';

async function launchWithFix() {
  const phone = await launchApp();
  await runAndSettle(() => phone.emitFix({ ...ORIGIN, accuracyM: 40, speedMps: 2, courseDeg: 90 }));
  return { phone, map: phone.mapRenderer.getMap() };
}

test('the accuracy circle has the radius that the receiver reports', async () => {
  const { map } = await launchWithFix();
  const ring = (map.getFeatures('position')[1]!.geometry as Polygon).coordinates[0] as [
    number,
    number,
  ][];
  expect(ring.map(vertex => getDistanceM(ORIGIN, fromLonLat(vertex)))).toEqual(
    ring.map(() => expect.closeTo(40, 2)),
  );
});

test('the position carries the heading', async () => {
  const { map } = await launchWithFix();
  expect(map.getFeatures('position')[0]!.properties).toEqual({ headingDeg: 90 });
});

test('the position turns grey when fixes stop', async () => {
  const { phone, map } = await launchWithFix();
  await runAndSettle(() => phone.clock.advanceTime(31_000));
  expect(map.overlays.get('position')!.layers.at(-1)!.paint).toMatchObject({
    'circle-color': '#5F6B6C',
  });
});

test('a fix leaves the style and the points as they were', async () => {
  const { phone, map } = await launchWithFix();
  const [style, points] = [map.getStyle(), map.overlays.get('points')];
  await runAndSettle(() => phone.emitFix({ lat: 45.0001, lon: -110 }));
  expect(map.getStyle()).toBe(style);
  expect(map.overlays.get('points')!.data).toBe(points!.data);
});

test('the overlays of the main map form a valid style', async () => {
  const { map } = await launchWithFix();
  const overlays = [...map.overlays.values()];
  const style = {
    ...map.getStyle(),
    sources: Object.fromEntries(overlays.map(({ id, data }) => [id, { type: 'geojson', data }])),
    layers: overlays.flatMap(({ id, layers }) => layers.map(layer => ({ ...layer, source: id }))),
  };
  expect(validateStyleMin(style as StyleSpecification)).toEqual([]);
});

test('the scale credits the provider of the visible layer', async () => {
  await launchWithFix();
  expect(screen.getByText(/ yd · USGS$/)).toBeOnTheScreen();
  await pressButton('Map layers');
  await pressByRole('radio', /^Road/);
  await pressButton(/map scale and credits/);
  expect(screen.getByText(/OpenFreeMap.*OpenMapTiles.*OpenStreetMap/)).toBeOnTheScreen();
});

function listDrawnLayers(map: FakeMap) {
  const overlayLayers = [...map.overlays.values()].flatMap(({ layers }) => layers);
  return insertOverlayLayers(map.getStyle().layers, overlayLayers);
}

test('every line is below every label', async () => {
  const layers = listDrawnLayers((await launchWithFix()).map);
  expect(layers.findLastIndex(({ type }) => type === 'line')).toBeLessThan(
    layers.findIndex(({ layout }) => layout && 'icon-text-fit' in layout),
  );
});

test('the position dot is above every other marker', async () => {
  const layers = listDrawnLayers((await launchWithFix()).map);
  expect(layers.findLast(({ type }) => type !== 'background')!.id).toBe('position-disc');
});

test('the text of a missing tile is below the tiles', async () => {
  const layers = listDrawnLayers((await launchWithFix()).map);
  expect(layers.find(({ type }) => type !== 'background')!.id).toBe('not-downloaded-text');
});
