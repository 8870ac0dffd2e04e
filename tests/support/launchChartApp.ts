import type { BaseLayer } from '../../src/domain/settings';
import { createTestPhone, type TestPhone } from './createTestPhone';
import { ORIGIN } from './records';
import { pressButton, renderApp, runAndSettle } from './renderApp';
import { createTileProvider, downloadRegion, settleCharts, SMALL_PLAN } from './tileProvider';

/** Far from the downloaded region. */
export const OUTSIDE = { lat: 46, lon: -112 };

export async function launchAtOrigin(baseLayer: BaseLayer = 'topo') {
  const provider = createTileProvider();
  const phone = await createTestPhone({ isSubscriber: true, transport: provider.transport });
  phone.stores.settings.getState().updateSettings({ baseLayer });
  phone.stores.map.getState().stopFollowing();
  phone.stores.map.getState().setCamera({ center: ORIGIN, zoom: 13, bearingDeg: 0 });
  await renderApp(phone);
  return { phone, provider };
}

export async function launchWithRegion(baseLayer?: BaseLayer) {
  const context = await launchAtOrigin(baseLayer);
  await runAndSettle(() => downloadRegion(context.phone));
  return context;
}

export async function launchWithStalledDownload() {
  const { phone, provider } = await launchAtOrigin();
  provider.respond = (_, requestIndex) => (requestIndex < 20 ? undefined : 'stall');
  await runAndSettle(() => phone.stores.charts.getState().startDownload('Elk basin', SMALL_PLAN));
  await runAndSettle(settleCharts);
  provider.respond = () => undefined;
  return phone;
}

export async function openChartList() {
  await pressButton('Map layers');
  await pressButton(/Offline charts/);
}

export async function openDownloadScreen() {
  await openChartList();
  await pressButton('Download a chart');
}

export function disableNetwork(phone: TestPhone) {
  return runAndSettle(() => phone.services.network.setOnline(false));
}
