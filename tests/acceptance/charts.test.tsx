import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/utils/formatTime';
import type { TestPhone } from '../support/createTestPhone';
import {
  disableNetwork,
  launchAtOrigin,
  launchWithRegion,
  launchWithStalledDownload,
  OUTSIDE,
} from '../support/launchChartApp';
import { addPoint } from '../support/records';
import { pressButton, pressByRole, relaunchApp, runAndSettle } from '../support/renderApp';
import { SMALL_PLAN } from '../support/tileProvider';

/** What the base map draws from the bottom up: a pattern's name, or a tile URL's scheme. */
function getDrawnContent(phone: TestPhone) {
  const { layers, sources } = phone.mapRenderer.getMap().getStyle();
  return layers.flatMap(layer => {
    if (layer.type === 'background') {
      return layer.paint?.['background-pattern'] ?? [];
    }
    const source = sources[layer.source];
    return source?.type === 'raster' ? source.tiles![0]!.split(':')[0] : [];
  });
}

function getDiskSource(phone: TestPhone) {
  return Object.values(phone.mapRenderer.getMap().getStyle().sources)[0];
}

test('acceptance 6: offline, a region is drawn from disk within its bounds, over grey squares', async () => {
  const { phone } = await launchWithRegion();
  await disableNetwork(phone);
  phone.mapRenderer.getMap().pan({ center: { lat: 45.01, lon: -109.99 } });

  expect(getDrawnContent(phone)).toEqual(['not-downloaded', 'file']);
  expect(getDiskSource(phone)).toMatchObject({
    tiles: ['file:///documents/charts/topo/{z}/{x}/{y}.tile'],
    bounds: SMALL_PLAN.bbox,
  });
  expect(phone.state.filesByPath.has('charts/topo/14/3186/5892.tile')).toBe(true);
});

describe('the map', () => {
  test('draws downloaded tiles on a cold start in airplane mode', async () => {
    const { phone } = await launchWithRegion();
    await disableNetwork(phone);
    await relaunchApp(phone);
    expect(getDrawnContent(phone)).toEqual(['not-downloaded', 'file']);
  });

  test('uses the network only while the view reaches outside the regions', async () => {
    const { phone } = await launchWithRegion();
    expect(getDrawnContent(phone)).toEqual(['file']);
    phone.mapRenderer.getMap().pan({ center: { lat: 45.05, lon: -110 } });
    expect(getDrawnContent(phone)).toEqual(['http', 'file']);
  });

  test('enlarges the last downloaded zoom', async () => {
    const { phone } = await launchWithRegion();
    phone.mapRenderer.getMap().pan({ zoom: 17 });
    expect(getDrawnContent(phone)).toEqual(['file']);
    expect(getDiskSource(phone)).toMatchObject({ maxzoom: 14 });
  });

  test('outlines and names a region only when zoomed out', async () => {
    const { phone } = await launchWithRegion();
    const map = phone.mapRenderer.getMap();
    expect(map.getFeatures('charts')).toEqual([]);
    map.pan({ zoom: 7 });
    expect(map.getFeatures('charts')).toMatchObject([
      { geometry: { type: 'Polygon' } },
      { properties: { label: 'Elk basin' } },
    ]);
  });

  test('keeps its points through topo, satellite, topo', async () => {
    const { phone } = await launchAtOrigin();
    await runAndSettle(() => addPoint(phone));
    for (const layer of [/^Satellite/, /^Topo/]) {
      await pressButton('Map layers');
      await pressByRole('radio', layer);
    }
    expect(phone.mapRenderer.getMap().getFeatures('points')).toHaveLength(1);
  });

  test('offers the downloaded layer when offline on another', async () => {
    const { phone } = await launchWithRegion('hybrid');
    await disableNetwork(phone);
    await pressButton('Show Topo');
    expect(getDrawnContent(phone)).toEqual(['not-downloaded', 'file']);
    expect(screen.queryByText('Show Topo')).toBeNull();
  });

  test('says why a downloaded chart is not drawn once the subscription runs out offline', async () => {
    const { phone } = await launchWithRegion();
    await disableNetwork(phone);
    await relaunchApp(phone, 369 * DAY_MS);
    expect(screen.getByText(/is downloaded, but topo needs a subscription/)).toBeOnTheScreen();
  });

  test('moves to the offered region if it is elsewhere', async () => {
    const { phone } = await launchWithRegion('hybrid');
    phone.mapRenderer.getMap().pan({ center: OUTSIDE });
    await disableNetwork(phone);
    await pressButton('Show Topo');
    expect(phone.mapRenderer.getMap().camera.center.lat).toBeCloseTo(45);
  });

  test('shows a download’s progress, and draws what it has once paused offline', async () => {
    const phone = await launchWithStalledDownload();
    expect(screen.getByText(/^Chart \d\d%$/)).toBeOnTheScreen();
    await disableNetwork(phone);
    expect(screen.getByText('Chart paused')).toBeOnTheScreen();
    expect(getDrawnContent(phone)).toEqual(['not-downloaded', 'file']);
  });
});
