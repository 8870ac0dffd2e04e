import { fireEvent, screen } from '@testing-library/react-native';
import type { BaseLayer } from '../../src/domain/settings';
import { DAY_MS } from '../../src/utils/formatTime';
import { getDistanceM } from '../../src/utils/geodesy';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import { addPoint, ORIGIN } from '../support/records';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressByRole,
  pressDialogButton,
  relaunchApp,
  renderApp,
  runAndSettle,
} from '../support/renderApp';
import {
  createTileProvider,
  downloadRegion,
  finishDownloads,
  settleCharts,
  SMALL_PLAN,
} from '../support/tileProvider';

const OUTSIDE = { lat: 46, lon: -112 };

async function launchAtOrigin(baseLayer: BaseLayer = 'topo') {
  const provider = createTileProvider();
  const phone = await createTestPhone({ isSubscriber: true, transport: provider.transport });
  phone.stores.settings.getState().updateSettings({ baseLayer });
  phone.stores.map.getState().stopFollowing();
  phone.stores.map.getState().setCamera({ center: ORIGIN, zoom: 13, bearingDeg: 0 });
  await renderApp(phone);
  return { phone, provider };
}

async function launchWithRegion(baseLayer?: BaseLayer) {
  const context = await launchAtOrigin(baseLayer);
  await runAndSettle(() => downloadRegion(context.phone));
  return context;
}

async function launchWithStalledDownload() {
  const { phone, provider } = await launchAtOrigin();
  provider.respond = (_, requestIndex) => (requestIndex < 20 ? undefined : 'stall');
  await runAndSettle(() => phone.stores.charts.getState().startDownload('Elk basin', SMALL_PLAN));
  await runAndSettle(settleCharts);
  provider.respond = () => undefined;
  return phone;
}

async function openChartList() {
  await pressButton('Map layers');
  await pressButton(/Offline charts/);
}

async function openDownloadScreen() {
  await openChartList();
  await pressButton('Download a chart');
}

function disableNetwork(phone: TestPhone) {
  return runAndSettle(() => phone.services.network.setOnline(false));
}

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

test('acceptance 7: offline, a download is refused and no region is created', async () => {
  const { phone } = await launchAtOrigin();
  await disableNetwork(phone);
  await openDownloadScreen();
  await pressButton('Download');

  expect(screen.getByText('Connect to download charts')).toBeOnTheScreen();
  expect(phone.stores.charts.getState().regions).toEqual([]);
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

describe('the download screen', () => {
  test('is behind the paywall', async () => {
    await launchApp();
    await openTab('Settings');
    await pressButton(/Offline charts/);
    await pressButton('Download a chart');
    expect(await screen.findByText('Restore purchase')).toBeOnTheScreen();
  });

  test('downloads the rectangle under its name, layer and zoom range', async () => {
    const { phone } = await launchAtOrigin();
    await openDownloadScreen();
    await pressButton('Rename');
    await fillField('Name', 'Elk basin');
    await pressDialogButton('Save');
    await pressByRole('radio', 'Satellite');
    fireEvent(screen.getByRole('slider', { name: 'Closest zoom' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await pressButton('Download');
    await runAndSettle(() => finishDownloads(phone));

    expect(screen.getByText('Elk basin')).toBeOnTheScreen();
    expect(screen.getByText(/^Satellite · Zoom 10–15/)).toBeOnTheScreen();
    expect(screen.getByText(/^Ready offline/)).toBeOnTheScreen();
  });

  test('over the limit, offers the zoom that fits', async () => {
    const { phone } = await launchAtOrigin();
    await openDownloadScreen();
    phone.mapRenderer.getMap().pan({ zoom: 9 });
    expect(
      screen.getByText(
        /^Over 20,000 tiles\. Zoom 15 would fit, or an area of [\d.]+ × [\d.]+ mi\.$/,
      ),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
    await pressButton('Use zoom 15');
    expect(screen.getByRole('button', { name: 'Download' })).toBeEnabled();
  });

  test('a corner dragged inward leaves fewer tiles', async () => {
    await launchAtOrigin();
    await openDownloadScreen();
    const getTileCount = () =>
      Number(
        screen
          .getByText(/^[\d,]+$/)
          .children.join('')
          .replace(',', ''),
      );
    const tileCount = getTileCount();
    const handle = screen.getByTestId('handle-top-left');
    fireEvent(handle, 'responderGrant', { nativeEvent: { pageX: 20, pageY: 100 } });
    fireEvent(handle, 'responderMove', { nativeEvent: { pageX: 220, pageY: 300 } });
    expect(getTileCount()).toBeLessThan(tileCount);
  });

  test('keeps the chosen area through a rotation', async () => {
    const { phone } = await launchAtOrigin();
    await openDownloadScreen();
    const map = phone.mapRenderer.getMap();
    map.pan({ center: OUTSIDE });
    fireEvent(screen.getByTestId('map'), 'layout', {
      nativeEvent: { layout: { width: 844, height: 390 } },
    });
    expect(getDistanceM(map.camera.center, OUTSIDE)).toBeLessThan(1000);
  });

  test('says how much storage a chart needs', async () => {
    const { phone } = await launchAtOrigin();
    phone.services.device.setFreeStorageBytes(1e6);
    await openDownloadScreen();
    expect(
      screen.getByText(/^Not enough storage\. This chart needs \d+ MB free\.$/),
    ).toBeOnTheScreen();
  });
});

describe('the chart list', () => {
  test('cancels and resumes a download', async () => {
    const phone = await launchWithStalledDownload();
    await pressButton(/^Chart \d+%$/);
    await pressButton('Cancel');
    expect(screen.getByText(/^Stopped at \d\d%$/)).toBeOnTheScreen();
    await pressButton('Resume');
    await runAndSettle(() => finishDownloads(phone));
    expect(screen.getByText(/^Ready offline/)).toBeOnTheScreen();
  });

  test('finds a tile file that disappeared, and repairs it', async () => {
    const { phone } = await launchWithRegion();
    phone.state.filesByPath.delete('charts/topo/14/3186/5892.tile');
    await openChartList();
    await pressButton('Check');
    expect(screen.getByText(/1 tile is missing/)).toBeOnTheScreen();
    await pressButton('Repair');
    await runAndSettle(() => finishDownloads(phone));
    expect(screen.getByText(/^Ready offline/)).toBeOnTheScreen();
  });

  test('reports a gap in the coverage', async () => {
    const { phone, provider } = await launchAtOrigin();
    provider.respond = (_, requestIndex) =>
      requestIndex === 9 ? new Response('', { status: 404 }) : undefined;
    await runAndSettle(() => downloadRegion(phone));
    await openChartList();
    expect(screen.getByText(/USGS has no chart for 1 tile here/)).toBeOnTheScreen();
  });

  test('deletes a chart after confirmation', async () => {
    const { phone } = await launchWithRegion();
    await openChartList();
    await pressButton('Delete Elk basin');
    await pressDialogButton('Delete');
    expect(screen.getByText('No charts yet')).toBeOnTheScreen();
    expect(phone.state.filesByPath.size).toBe(0);
  });
});
