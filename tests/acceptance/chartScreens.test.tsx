import { fireEvent, screen } from '@testing-library/react-native';
import { getDistanceM } from '../../src/utils/geodesy';
import {
  disableNetwork,
  launchAtOrigin,
  launchWithRegion,
  launchWithStalledDownload,
  openChartList,
  openDownloadScreen,
  OUTSIDE,
} from '../support/launchChartApp';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressByRole,
  pressDialogButton,
  runAndSettle,
} from '../support/renderApp';
import { downloadRegion, finishDownloads } from '../support/tileProvider';

test('acceptance 7: offline, a download is refused and no region is created', async () => {
  const { phone } = await launchAtOrigin();
  await disableNetwork(phone);
  await openDownloadScreen();
  await pressButton('Download');

  expect(screen.getByText('Connect to download charts')).toBeOnTheScreen();
  expect(phone.stores.charts.getState().regions).toEqual([]);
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
      screen.getByText(/^Over 20,000 tiles\. Shrink the area to [\d.]+\s×\s[\d.]+\smi\.$/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Download' })).toBeNull();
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

  test('keeps the size of the chosen area through a rotation', async () => {
    await launchAtOrigin();
    await openDownloadScreen();
    await pressButton('Larger area');
    const sizeLabel = screen.getByText(/ × /).children.join('');
    fireEvent(screen.getByTestId('map'), 'layout', {
      nativeEvent: { layout: { width: 844, height: 390 } },
    });
    expect(screen.getByText(/ × /)).toHaveTextContent(sizeLabel);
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

test('a topo chart that is locked leads to the paywall', async () => {
  const { phone } = await launchWithRegion();
  await runAndSettle(() => phone.services.billing.expireSubscription());
  await openChartList();

  await pressButton('Unlock');

  expect(await screen.findByText('Restore purchase')).toBeOnTheScreen();
});
